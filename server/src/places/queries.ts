import type { Place } from '@earshot/protocol';
import { sql } from 'kysely';
import { personColumns } from '../contacts/queries';
import type { Caller } from '../core/context';
import { prepared, type Database } from '../core/database';
import { found } from '../core/refusal';
import { isoOf, jsonRows } from '../core/sqlPieces';

const selectPlaces = prepared<{ ownerId: string; id: string | null }, Place>(
  ({ ownerId, id }) => sql`
    select places.id, owner_id, name, floor_label, notify_arrive, notify_leave, inside_state,
      ${isoOf('last_change_at')} as last_change_at, matching.*,
      ${jsonRows(sql`
        select ${personColumns(sql`places.owner_id`, 'notices')} from watchers person
        where place_id = places.id order by position`)} as watchers
    from places, jsonb_to_record(match)
      as matching(kind text, ssid text, "beaconUuid" text, major integer, minor integer)
    where owner_id = ${ownerId} and places.id = coalesce(${id}, places.id) order by seq`,
);

export const listPlaces = (db: Database, ownerId: string): Promise<Place[]> =>
  selectPlaces(db, { ownerId, id: null });

export const readPlace = async (db: Database, ownerId: string, id: string): Promise<Place> =>
  found((await selectPlaces(db, { ownerId, id }))[0], 'place');

/** Where the old phone was says nothing of the new one, so each place becomes unknown. */
export const handPlacesTo = async (db: Database, phone: Caller, now: Date): Promise<void> => {
  await sql`
    with handed as (
      update users set places_phone_id = ${phone.phoneId}
      where id = ${phone.userId} and places_phone_id is distinct from ${phone.phoneId} returning id
    )
    update places set inside_state = 'unknown', last_change_at = ${now}, notify_at = null
    where owner_id = (select id from handed)`.execute(db);
};
