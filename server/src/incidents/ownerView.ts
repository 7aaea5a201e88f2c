import {
  LIMITS,
  SECOND,
  type Delivery,
  type Incident,
  type IncidentSummary,
} from '@earshot/protocol';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { prepared, type Sql } from '../core/database';
import { found } from '../core/refusal';
import { intervalOf, isoOf, jsonRows } from '../core/sqlPieces';
import { plus } from '../core/time';
import { currentFloorHint, helperCounts, trail } from './sqlPieces';

const PUSH_FAILS_UNACKNOWLEDGED_AFTER = 10 * SECOND;
const MOST_PRESSES = 100;
const MOST_DELIVERIES = 300;

// The owner sees a hidden incident as a true close would have left it, and nothing after `until`.
const incidentsAsShown = sql`(
  select id, seq, owner_id, button_id, source, who, about_owner, started_at, activates_at,
    cover_for_id, floor_hint_at, closed_at as truly_closed_at,
    coalesce(shown_as, state) as state,
    coalesce(hidden_at, closed_at) as closed_at,
    coalesce(hidden_at, 'infinity') as until,
    pin_at is not null as closed_with_pin,
    case when activated_at <= coalesce(hidden_at, 'infinity') then activated_at end as activated_at,
    case when coalesce(hidden_at, closed_at) is null then floor_hint end as floor_hint
  from incidents) i`;

const summaryColumns = (now: Sql): Sql => sql`
  i.id, i.owner_id, i.button_id, i.source, i.who, i.about_owner, i.state, i.closed_with_pin,
  i.source = 'drill' as is_test,
  ${isoOf('i.started_at')} as started_at, ${isoOf('i.activates_at')} as activates_at,
  ${isoOf('i.activated_at')} as activated_at, ${isoOf('i.closed_at')} as closed_at,
  ${isoOf(sql`${now}::timestamptz`)} as server_time,
  ${jsonRows(sql`
    select key, ${isoOf('first_heard_at')} as at from (
      select * from presses where incident_id = i.id and first_heard_at <= i.until
      order by first_heard_at desc limit ${sql.lit(MOST_PRESSES)}
    ) newest order by first_heard_at`)} as presses,
  ${jsonRows(sql`
    select name, phone as "phoneE164", ${isoOf('answered_at')} as at from recipients
    where incident_id = i.id and answered_at <= i.until order by answered_at`)} as answers`;

// A cover borrows the first alerts of the incident that it covers.
const deliveries = (now: Sql): Sql =>
  jsonRows(sql`
    select id::text, kind, channel, target, name, role, status, attempts, stopped, "createdAt" from (
      select n.id, n.attempts, n.stopped, r.phone as target, r.name, r.role,
        case when n.kind = 'forced' and i.until < 'infinity' then 'allClear' else n.kind end as kind,
        case when n.lane = 'push' then 'push' else 'sms' end as channel,
        case when n.lane = 'push' and n.status <> 'delivered' and (n.failures > 0
          or n.created_at + ${intervalOf(PUSH_FAILS_UNACKNOWLEDGED_AFTER)} <= ${now})
          then 'failed' else n.status end as status,
        ${isoOf(sql`greatest(n.created_at, i.activated_at)`)} as "createdAt"
      from recipients r join notifications n on n.recipient_id = r.id
      where r.incident_id = coalesce(i.cover_for_id, i.id) and i.activated_at is not null
        and n.created_at <= i.until and (i.cover_for_id is null or n.kind = 'alert')
      order by n.id desc limit ${sql.lit(MOST_DELIVERIES)}
    ) newest order by newest.id`);

const shownFixes = trail(
  sql`received_at <= i.until and (i.closed_at is null or i.activated_at is not null)`,
);

type Row = Incident & { isCover: boolean };

const selectIncident = prepared<{ ownerId: string; id: string; now: Date }, Row>(
  ({ ownerId, id, now }) => sql`
    select ${summaryColumns(now)}, ${helperCounts}, i.cover_for_id is not null as is_cover,
      ${shownFixes} as fixes, ${currentFloorHint} as floor_hint, ${deliveries(now)} as notifications,
      ${jsonRows(sql`
        select last_lat as lat, last_lng as lng from help_requests
        where incident_id = i.id and last_lat is not null and i.closed_at is null`)} as helper_positions
    from ${incidentsAsShown} where i.id = ${id} and i.owner_id = ${ownerId}`,
);

/** A cover sends no all-clear, and without one on the screen it would give itself away. */
const pretendedAllClears = (incident: Row, now: Date): Delivery[] => {
  const { isCover, closedAt: createdAt, closedWithPin, notifications: alerts } = incident;
  if (!isCover || !createdAt || !closedWithPin) return [];
  const seemsSent = plus(new Date(createdAt), SECOND) <= now;
  return alerts.map(alert => ({
    ...alert,
    ...(!seemsSent && { status: 'queued', attempts: 0 }),
    id: `${alert.id}000`,
    kind: 'allClear',
    createdAt,
  }));
};

export const readIncident = async (
  context: Context,
  ownerId: string,
  id: string,
): Promise<Incident> => {
  const now = context.now();
  const [row] = await selectIncident(context.db, { ownerId, id, now });
  const incident = found(row, 'alarm');
  const policeNotified = incident.notifications.some(
    ({ role, kind, status }) =>
      role === 'police' && kind !== 'allClear' && (status === 'sent' || status === 'delivered'),
  );
  const notifications = [...incident.notifications, ...pretendedAllClears(incident, now)];
  return { ...incident, notifications, policeNotified };
};

interface PageQuery {
  ownerId: string;
  before?: string;
  now: Date;
}

const pageOf = (only: Sql): ReturnType<typeof prepared<PageQuery, IncidentSummary>> =>
  prepared(
    ({ ownerId, before, now }) => sql`
      select ${summaryColumns(now)} from ${incidentsAsShown}
      where i.owner_id = ${ownerId} and ${only} and i.seq < coalesce(
        (select seq from incidents where id = ${before} and owner_id = ${ownerId}),
        ${sql.lit(Number.MAX_SAFE_INTEGER)})
      order by i.seq desc limit ${sql.lit(LIMITS.incidentsPerPage)}`,
  );
const selectPage = pageOf(sql`true`);
const selectOpen = pageOf(sql`i.truly_closed_at is null and i.closed_at is null`);

export const listIncidents = (
  context: Context,
  ownerId: string,
  { before, open }: { before?: string; open?: boolean },
): Promise<IncidentSummary[]> =>
  (open ? selectOpen : selectPage)(context.db, { ownerId, before, now: context.now() });
