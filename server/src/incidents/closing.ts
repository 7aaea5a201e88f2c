import { DAY, DURATIONS } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Database } from '../core/database';
import { plus } from '../core/time';
import { standHelpersDown } from '../helpers/standDown';
import { dropUnsent } from '../notifications/outbox';
import { foldCoversInto } from './duress';
import type { IncidentFile } from './incidentFile';
import { contactsTold, tell, tellOwner } from './tell';

// A trail is evidence, so it outlives the link.
const TRAIL_KEPT_FOR = 30 * DAY;

export type Ending = 'cancelled' | 'resolved' | 'expired';

/** Drops what has not gone out, and stands down whoever may have had the rest. */
const giveAllClear = async (db: Database, file: IncidentFile): Promise<void> => {
  const { texted, pushed } = await dropUnsent(
    db,
    file.recipients.map(({ id }) => id),
  );
  const reached = file.recipients.filter(({ id }) => texted.has(id) || pushed.has(id));
  tell(file, 'allClear', reached);
};

const eraseWhereabouts = async (db: Database, id: string): Promise<void> => {
  await sql`
    with erased as (delete from fixes where incident_id = ${id})
    update incidents set floor_hint = null where id = ${id}`.execute(db);
};

/** `pinAt` is when the real PIN was typed. Without it, nobody is told that all is well. */
export const closeIncident = async (
  db: Database,
  file: IncidentFile,
  ending: Ending,
  pinAt: Date | null,
): Promise<void> => {
  const { now } = file;
  if (file.state === 'pending') await eraseWhereabouts(db, file.id);
  if (file.hiddenAt) await foldCoversInto(db, [file.id]);
  if (file.repeatAt && !pinAt) tell(file, 'pressedAgain', file.recipients);

  file.state = ending;
  file.closedAt = now;
  file.anchor = null;
  file.scrubAt = plus(now, DURATIONS.linkAfterClose);
  file.eraseTrailAt = plus(now, TRAIL_KEPT_FOR);
  if (pinAt) {
    file.pinAt = pinAt;
    file.forced = false;
  }
  if (file.source === 'drill') return;
  if (pinAt) await giveAllClear(db, file);
  else tell(file, ending === 'expired' ? 'noSignal' : 'unconfirmed', contactsTold(file));
  tellOwner(file);
  if (file.askHelpers) file.outgoing.push(...(await standHelpersDown(db, file)));
};
