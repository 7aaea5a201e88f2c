import type { Context } from '../core/context';
import { enqueue, pushTo } from '../notifications/outbox';

/** "I'm on it". It counts once, only from a contact, and only while the incident is open. */
export const recordAnswer = (context: Context, recipientId: string): Promise<void> =>
  context.db.transaction().execute(async db => {
    const now = context.now();
    const incident = await db
      .updateTable('incidents')
      .from('recipients')
      .set({ remindAt: null })
      .whereRef('incidents.id', '=', 'recipients.incidentId')
      .where('recipients.id', '=', recipientId)
      .where('role', '=', 'contact')
      .where('closedAt', 'is', null)
      .returning(['incidents.id', 'ownerId', 'source', 'hiddenAt', 'name'])
      .executeTakeFirst();
    if (!incident) return;
    const { numUpdatedRows } = await db
      .updateTable('recipients')
      .set({ answeredAt: now })
      .where('id', '=', recipientId)
      .where('answeredAt', 'is', null)
      .executeTakeFirst();
    if (!numUpdatedRows) return;

    const { id: incidentId, ownerId, name } = incident;
    const followers = await db
      .selectFrom('recipients')
      .innerJoin('appLinks', 'appLinks.phone', 'recipients.phone')
      .select('userId')
      .where('incidentId', '=', incidentId)
      .where('ownerId', '=', ownerId)
      .execute();
    const pushes = followers.flatMap(({ userId }) =>
      userId ? pushTo(userId, ownerId, { type: 'refresh' }) : [],
    );
    if (incident.hiddenAt === null) {
      const isDrill = incident.source === 'drill';
      pushes.push(pushTo(ownerId, ownerId, { type: 'answer', incidentId, name, isDrill }));
    }
    await enqueue(db, pushes, now);
  });
