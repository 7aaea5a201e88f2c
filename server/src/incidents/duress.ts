import type { IncidentState } from '@earshot/protocol';
import { sql } from 'kysely';
import { inOwnerTurn } from '../account/ownerTurn';
import { identifyPin } from '../account/pin';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import type { IncidentFile } from './incidentFile';
import { ownerPush, tell } from './tell';

// The duress PIN hides an incident: it goes on, while the owner's phones show it as closed. A new
// press joins it, and also opens a cover, an incident that tells nobody and only shows a countdown.

export const hideIncident = (file: IncidentFile, shownAs: IncidentState, pinAt: Date): void => {
  file.forced = true;
  file.hiddenAt = file.now;
  file.shownAs = shownAs;
  file.pinAt = pinAt;
  tell(file, 'forced', file.recipients);
  file.outgoing.push(ownerPush({ ...file, state: shownAs }));
};

/** An open cover must not outlast what it covers, or it would show an alarm that is not there. */
export const foldCoversInto = async (db: Database, hiddenIds: string[]): Promise<void> => {
  const isOpenCover = sql`cover_for_id = any(${hiddenIds}) and closed_at is null`;
  await sql`
    update presses set incident_id = cover_for_id from incidents
    where incidents.id = incident_id and ${isOpenCover}`.execute(db);
  await sql`delete from incidents where ${isOpenCover}`.execute(db);
};

/** Both PINs get the same reply. Only the real one shows hidden incidents again. */
export const checkPinAndReveal = async (
  context: Context,
  ownerId: string,
  pinHash: string,
): Promise<void> => {
  if ((await identifyPin(context, ownerId, pinHash)) === 'duress') return;
  await inOwnerTurn(context.db, ownerId, async db => {
    const revealed = await db
      .updateTable('incidents')
      .set({ hiddenAt: null, shownAs: null, pinAt: null })
      .where('ownerId', '=', ownerId)
      .where('hiddenAt', 'is not', null)
      .returning('id')
      .execute();
    await foldCoversInto(
      db,
      revealed.map(({ id }) => id),
    );
  });
};
