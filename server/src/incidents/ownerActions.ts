import { DAY, DURATIONS, LIMITS } from '@earshot/protocol';
import { randomUUID } from 'node:crypto';
import { inOwnerTurn, refuseDuringAlarm } from '../account/ownerTurn';
import { requireRealPin } from '../account/pin';
import { spendOrRefuse } from '../core/allowances';
import type { Context } from '../core/context';
import { Refusal, found, tryLater } from '../core/refusal';
import { newToken } from '../core/secrets';
import { isDue, plus } from '../core/time';
import { liveLink } from './alarmTexts';
import { activate } from './deadlines';
import { loadFiles, saveFiles } from './incidentFile';
import { lockIncident } from './queries';
import { ownerName } from './sqlPieces';

/** A drill is an incident with no cancel window, position, police or helpers. Gives its id. */
export const startDrill = (context: Context, ownerId: string): Promise<string> =>
  inOwnerTurn(context.db, ownerId, async db => {
    await refuseDuringAlarm(db, ownerId);
    await spendOrRefuse(
      { ...context, db },
      { of: ['drills', ownerId], most: LIMITS.drillsPerDay, per: DAY },
      `You can run ${LIMITS.drillsPerDay} drills a day. Try again tomorrow.`,
    );
    const id = randomUUID();
    const now = context.now();
    await db
      .insertInto('incidents')
      .values({
        id,
        ownerId,
        source: 'drill',
        who: db.selectFrom('users as u').select(ownerName.as('name')).where('id', '=', ownerId),
        aboutOwner: true,
        askHelpers: false,
        startedAt: now,
        activatesAt: now,
        lastSignalAt: now,
      })
      .execute();
    const file = found((await loadFiles(context, db, [id]))[0], 'drill');
    if (file.contacts.length === 0) throw new Refusal('conflict', 'Add a contact first.');
    activate(file);
    await saveFiles(db, [file]);
    return id;
  });

/** One link for the owner to pass on. Whoever holds it can watch, but not answer. */
export const shareLiveLink = async (
  context: Context,
  ownerId: string,
  id: string,
): Promise<string> => {
  const incident = await lockIncident(context.db, ownerId, id);
  if (incident.closedAt || incident.hiddenAt) {
    throw new Refusal('conflict', 'This alarm has already ended.');
  }
  const { token } = await context.db
    .insertInto('recipients')
    .values({
      id: randomUUID(),
      incidentId: id,
      role: 'shared',
      name: '',
      phone: '',
      token: newToken(),
      onOwnersPhone: true,
    })
    .onConflict(conflict =>
      conflict.columns(['incidentId', 'phone']).doUpdateSet({ role: 'shared' }),
    )
    .returning('token')
    .executeTakeFirstOrThrow();
  return liveLink(context.settings.PUBLIC_URL, found(token, 'link'));
};

/** The wait keeps whoever has forced the PIN out of someone from also erasing the trail. */
export const deleteIncident = async (
  context: Context,
  ownerId: string,
  id: string,
  pinHash: string,
): Promise<void> => {
  const { closedAt, hiddenAt } = await lockIncident(context.db, ownerId, id);
  const isLongAgo = (time: Date | null): boolean =>
    isDue(time && plus(time, DURATIONS.linkAfterClose), context.now());
  if (!isLongAgo(hiddenAt ?? closedAt)) {
    throw new Refusal('conflict', 'An alarm can be deleted 24 hours after it ended.');
  }
  await requireRealPin(context, ownerId, pinHash);
  if (!isLongAgo(closedAt)) throw tryLater();
  await context.db.deleteFrom('incidents').where('id', '=', id).execute();
};
