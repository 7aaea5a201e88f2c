import { LIMITS, SECOND } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Sql } from '../core/database';
import { intervalOf, isoOf, jsonRow, jsonRows } from '../core/sqlPieces';

// Pieces for queries that call the incident `i` and its owner `u`.

export const ownerName = sql<string>`coalesce(nullif(u.display_name, ''), u.phone, 'Someone')`;

const fixColumns = sql`lat, lng, accuracy_m as "accuracyM", floor_hint as "floorHint",
  ${isoOf('received_at')} as "receivedAt"`;

// A cover shows the fixes of the incident behind it, but only those of its own time.
const newestFirst = (only: Sql): Sql => sql`
  from fixes where incident_id = coalesce(i.cover_for_id, i.id) and ${only}
    and received_at between case when i.cover_for_id is null then '-infinity' else i.started_at end
    and coalesce(case when i.cover_for_id is not null then i.closed_at end, 'infinity')
  order by received_at desc, seq desc`;

export const newestFix = jsonRow(sql`select ${fixColumns} ${newestFirst(sql`true`)} limit 1`);

/** Oldest first, bounded, and ending in the newest fix. */
export const trail = (only: Sql = sql`true`): Sql =>
  jsonRows(sql`
    select ${fixColumns} from (select * ${newestFirst(only)} limit ${sql.lit(LIMITS.trailFixes)}) newest
    order by received_at, seq`);

// An iPhone sees no Wi-Fi names, so its fix must not wipe out what another relay saw moments before.
const HINT_OUTLASTS_FIX = 10 * SECOND;

export const currentFloorHint = sql`
  case when not exists (
    select from fixes
    where incident_id = i.id and received_at > i.floor_hint_at + ${intervalOf(HINT_OUTLASTS_FIX)}
  ) then i.floor_hint end`;

const countHelpers = (status: string): Sql => sql`(
  select count(*)::integer from help_requests
  where incident_id = i.id and status = ${sql.lit(status)} and i.closed_at is null)`;

export const helperCounts = sql`
  ${countHelpers('accepted')} as helpers_on_the_way, ${countHelpers('arrived')} as helpers_arrived`;
