import { isHelping } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Database } from '../core/database';
import { pushTo, type Outgoing } from '../notifications/outbox';

/** Erases where the helpers were, and withdraws requests that a phone has not yet fetched. */
export const standHelpersDown = async (
  db: Database,
  { id, ownerId }: { id: string; ownerId: string },
): Promise<Outgoing[]> => {
  await db.deleteFrom('probes').where('incidentId', '=', id).execute();
  const requests = await db
    .updateTable('helpRequests')
    .set({ area: null, distanceM: null, lastLat: null, lastLng: null })
    .where('incidentId', '=', id)
    .returning(['id', 'helperId', 'status'])
    .execute();
  if (requests.length === 0) return [];
  const requestId = sql`case when kind = 'helpRequest' then body::json ->> 'requestId' end`;
  await db
    .deleteFrom('notifications')
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`${requestId} = any(${requests.map(request => request.id)})`)
    .execute();
  return requests.map(request =>
    pushTo(request.helperId, ownerId, {
      type: 'helpEnded',
      requestId: request.id,
      wasHelping: isHelping(request),
    }),
  );
};
