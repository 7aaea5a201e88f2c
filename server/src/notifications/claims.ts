import { SECOND } from '@earshot/protocol';
import { sql } from 'kysely';
import { prepared, type Database, type Sql } from '../core/database';
import { intervalOf } from '../core/sqlPieces';
import type { NotificationsTable } from '../core/tables';
import { isStopped } from './textStops';

export type Lane = NotificationsTable['lane'];

export const LEASE = 5 * SECOND;

/** One try at sending. Whatever is written about it later is fenced on `attempts`. */
export interface Attempt {
  id: string;
  attempts: number;
}

export interface Claimed extends Attempt {
  target: string;
  body: string;
  /** It is out of date, or the number replied STOP. */
  isUnwanted: boolean;
}

/** Statements that change several messages lock them in one order, or they could deadlock. */
export const lockedInOrder = (which: Sql): Sql =>
  sql`any(array(select id from notifications where ${which} order by id for no key update))`;

const waitingIn = (lane: Lane): Sql => {
  const isFirstInThread = sql`n.id = coalesce((
    select min(id) from notifications where thread = n.thread and due_at is not null), n.id)`;
  return sql`
    from notifications n
    where n.lane = ${sql.lit(lane)} and n.due_at is not null
      and ${lane === 'alarm' ? sql`true` : isFirstInThread}`;
};

export const nextDeadlineIn = (lane: Lane, now: Sql): Sql => {
  const next = sql`select n.due_at ${waitingIn(lane)} order by n.due_at limit 1`;
  if (lane !== 'notice') return next;
  // Alarms go before all other texts.
  return sql`case when (${nextDeadlineIn('alarm', now)}) <= ${now} then null else (${next}) end`;
};

// An all-clear that was held up must not reach someone after the same person's next alarm has.
const isOvertaken = sql`kind = 'allClear' and (
  select who from recipients r join incidents i on i.id = r.incident_id
  where r.id = notifications.recipient_id
) in (
  select who from notifications later
    join recipients r on r.id = later.recipient_id join incidents i on i.id = r.incident_id
  where later.owner_id = notifications.owner_id and later.target = notifications.target
    and later.id > notifications.id and later.lane = 'alarm' and later.attempts > 0)`;

export const claimerFor = (
  lane: Lane,
): ((db: Database, params: { now: Date; most: number; heldIds: string[] }) => Promise<Claimed[]>) =>
  prepared(
    ({ now, most, heldIds }) => sql`
      with claimed as (
        update notifications set
          leased = true, attempts = attempts + 1, tried_at = ${now},
          due_at = ${now}::timestamptz + ${intervalOf(LEASE)},
          dropped = dropped or ${lane === 'notice' ? sql`(${isOvertaken}) is true` : sql`false`},
          stopped = ${lane === 'push' ? sql`false` : isStopped}
        where id = any(array(
          select n.id ${waitingIn(lane)} and n.due_at <= ${now} and n.id <> all(${heldIds})
          order by n.due_at, n.id limit ${most} for no key update skip locked))
        returning id, attempts, target, body, dropped or stopped as is_unwanted
      )
      select * from claimed order by id`,
  );

/** Without this, a slow gateway would be handed each text again every five seconds. */
export const renewLeases = async (db: Database, held: Attempt[], now: Date): Promise<void> => {
  const attempts = JSON.stringify(held.map(({ id, attempts: count }) => ({ id, attempts: count })));
  await sql`
    update notifications n set due_at = ${now}::timestamptz + ${intervalOf(LEASE)}
    from json_to_recordset(${attempts}) as held(id bigint, attempts integer)
    where n.id = ${lockedInOrder(sql`id = any(${held.map(({ id }) => id)})`)}
      and n.id = held.id and n.attempts = held.attempts and n.leased`.execute(db);
};
