import { SECOND } from '@earshot/protocol';
import { sql } from 'kysely';
import { prepared, type Database } from '../core/database';
import { intervalOf } from '../core/sqlPieces';
import type { SmsOutcome } from '../sms/smsSender';
import { lockedInOrder, type Attempt } from './claims';

/** What the gateway answered, or what a receipt said later. */
export interface Outcome extends Attempt {
  outcome: SmsOutcome;
}

const RETRY_DELAYS = [5 * SECOND, 30 * SECOND, 120 * SECOND];

// Receipts repeat and overtake each other. "Delivered" is believed of any attempt. The rest count
// only for the newest attempt, and only until that one has failed. No status moves backwards.
const applyOutcomes = prepared<{ ids: string[]; outcomes: string; now: Date }, { id: string }>(
  ({ ids, outcomes, now }) => {
    const retryAt = sql`case when not (n.dropped or n.stopped) then
      ${now}::timestamptz + (array[${sql.join(RETRY_DELAYS.map(intervalOf))}])[n.failures + 1] end`;
    return sql`
      with changed as (
        update notifications n set
          leased = false,
          failures = n.failures + (told.outcome = 'failed')::integer,
          due_at = case when told.outcome = 'failed' then ${retryAt} end,
          status = case
            when told.outcome = 'queued' then n.status
            when told.outcome = 'failed' and ${retryAt} is not null then n.status
            else told.outcome end
        from json_to_recordset(${outcomes}) as told(id bigint, attempts integer, outcome text)
        where n.id = ${lockedInOrder(sql`id = any(${ids})`)} and n.id = told.id
          and n.status <> 'delivered' and (
          told.outcome = 'delivered'
          or (n.attempts = told.attempts and n.status <> 'failed' and (n.leased or n.due_at is null)))
        returning n.id, n.lane, n.due_at
      )
      select id from changed where lane = 'alarm' and due_at is not null`;
  },
);

/** A retried alert must not be the last word, so a closing text that already went goes again. */
const repeatClosingTexts = async (db: Database, alertIds: string[], now: Date): Promise<void> => {
  await sql`
    insert into notifications (owner_id, recipient_id, kind, lane, thread, target, body, created_at, due_at)
    select owner_id, recipient_id, kind, lane, thread, target, body, ${now}, ${now}
    from (
      select distinct on (recipient_id) * from notifications
      where lane = 'notice'
        and recipient_id = any(array(select recipient_id from notifications where id = any(${alertIds})))
      order by recipient_id, id desc
    ) closing
    where attempts > 0`.execute(db);
};

export const recordOutcomes = async (db: Database, told: Outcome[], now: Date): Promise<void> => {
  const retriedAlerts = await applyOutcomes(db, {
    ids: told.map(({ id }) => id),
    outcomes: JSON.stringify(told),
    now,
  });
  if (retriedAlerts.length === 0) return;
  await repeatClosingTexts(
    db,
    retriedAlerts.map(({ id }) => id),
    now,
  );
};

export const recordPushDelivered = (db: Database, id: string, now: Date): Promise<void> =>
  recordOutcomes(db, [{ id, attempts: 0, outcome: 'delivered' }], now);
