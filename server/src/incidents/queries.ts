import { DURATIONS } from '@earshot/protocol';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../core/database';
import { found } from '../core/refusal';
import type { IncidentsTable } from '../core/tables';
import { plus } from '../core/time';

/** Outside a transaction it only checks that the incident is this owner's. */
export const lockIncident = async (
  db: Database,
  ownerId: string,
  id: string,
): Promise<Selectable<IncidentsTable>> =>
  found(
    await db
      .selectFrom('incidents')
      .selectAll()
      .where('id', '=', id)
      .where('ownerId', '=', ownerId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
    'alarm',
  );

export const incidentOfPresses = async (
  db: Database,
  ownerId: string,
  keys: string[],
): Promise<string> => {
  const { rows } = await sql<{ incidentId: string }>`
    select incident_id from presses
    where owner_id = ${ownerId} and key = any(${keys}) and incident_id is not null
    order by first_heard_at desc limit 1`.execute(db);
  return found(rows[0], 'alarm').incidentId;
};

export interface TypedPin {
  at: Date;
  presses: string[];
}

/** Counters recur, so a press long after the PIN is a later one even if the PIN names it. */
export const hasLaterPress = async (
  db: Database,
  id: string,
  { at, presses: keys }: TypedPin,
): Promise<boolean> => {
  const { rows } = await sql`
    select 1 from presses
    where incident_id = ${id} and (first_heard_at > ${plus(at, DURATIONS.press)}
      or key <> all(${keys}) and first_heard_at >= (
        select max(first_heard_at) from presses where incident_id = ${id} and key = any(${keys})))
    limit 1`.execute(db);
  return rows.length > 0;
};
