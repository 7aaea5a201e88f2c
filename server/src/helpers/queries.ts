import type { HelpRequest } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { prepared, type Database } from '../core/database';
import { found } from '../core/refusal';
import { isoOf } from '../core/sqlPieces';
import { currentFloorHint, newestFix } from '../incidents/sqlPieces';

const selectRequests = prepared<{ helperId: string; now: Date }, HelpRequest>(
  ({ helperId, now }) => sql`
    select request.id, status, area, distance_m, i.closed_at is null as needed,
      ${isoOf('asked_at')} as asked_at, ${isoOf(sql`${now}::timestamptz`)} as server_time,
      case when i.closed_at is null and status in ('accepted', 'arrived') then json_build_object(
        -- An owner who gave no name goes by their phone number, which a helper must not get.
        'firstName', case when i.who like '+%' then 'Someone' else split_part(i.who, ' ', 1) end,
        'fix', ${newestFix}, 'floorHint', ${currentFloorHint})
      end as person
    from help_requests request join incidents i on i.id = request.incident_id
    where helper_id = ${helperId} order by request.asked_at desc`,
);

/** Those of closed incidents too, until they are erased a day later. */
export const listHelpRequests = (context: Context, helperId: string): Promise<HelpRequest[]> =>
  selectRequests(context.db, { helperId, now: context.now() });

export const readHelpRequest = async (
  context: Context,
  helperId: string,
  id: string,
): Promise<HelpRequest> =>
  found(
    (await listHelpRequests(context, helperId)).find(request => request.id === id),
    'help request',
  );

interface LockedRequest {
  status: HelpRequest['status'];
  isNeeded: boolean;
  ownerId: string;
  hiddenAt: Date | null;
}

export const lockHelpRequest = async (
  db: Database,
  helperId: string,
  id: string,
): Promise<LockedRequest> =>
  found(
    await db
      .selectFrom('helpRequests')
      .innerJoin('incidents', 'incidents.id', 'incidentId')
      // Read from the locked row, which a close empties: the incident's row may be a moment old.
      .select(['status', 'ownerId', 'hiddenAt', sql<boolean>`area is not null`.as('isNeeded')])
      .where('helpRequests.id', '=', id)
      .where('helperId', '=', helperId)
      .forNoKeyUpdate('helpRequests')
      .executeTakeFirst(),
    'help request',
  );
