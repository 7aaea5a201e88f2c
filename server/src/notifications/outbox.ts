import { DAY, HOUR, MINUTE, type PushContent } from '@earshot/protocol';
import { sql } from 'kysely';
import { prepared, type Database, type Sql } from '../core/database';
import { intervalOf } from '../core/sqlPieces';
import type { NotificationsTable } from '../core/tables';
import { lockedInOrder } from './claims';

export interface Outgoing extends Pick<
  NotificationsTable,
  'kind' | 'lane' | 'thread' | 'target' | 'body'
> {
  ownerId: string;
  /** Such a message belongs to its incident's history. Any other is erased within a week. */
  recipientId?: string;
  /** Spaces it out from the owner's other paced texts to the same number. */
  paced?: boolean;
}

const KEPT_FOR = 7 * DAY;
const PROBE_KEPT_FOR = HOUR;
const BETWEEN_PACED_TEXTS = 15 * MINUTE;

export const pushTo = (userId: string, ownerId: string, content: PushContent): Outgoing => ({
  ownerId,
  kind: content.type,
  lane: 'push',
  thread: userId,
  target: userId,
  body: JSON.stringify(content),
});

/** For the statement that opens an incident: the same insert, without the pacing. */
export const insertPushes = (rows: Sql, messages: Sql, now: Sql): Sql => sql`
  insert into notifications (owner_id, kind, lane, thread, target, body, created_at, due_at, erase_at)
  select m."ownerId", kind, 'push', target, target, body, ${now}, ${now}, ${now} + ${intervalOf(KEPT_FOR)}
  from ${rows}, json_to_recordset(${messages}) as m("ownerId" uuid, kind text, target text, body text)`;

const insertMessages = prepared<{ messages: string; now: Date }, never>(({ messages, now }) => {
  const gap = intervalOf(BETWEEN_PACED_TEXTS);
  return sql`
    with message as (
      select m.*, case when paced then
        greatest(${now}::timestamptz, (
          select max(paced_at) + ${gap} from notifications
          where owner_id = m."ownerId" and target = m.target
        )) + ${gap} * (row_number() over (partition by paced, "ownerId", target order by place) - 1)
      end as paced_at
      from json_to_recordset(${messages}) as m(place integer, "ownerId" uuid, "recipientId" uuid,
        kind text, lane text, thread text, target text, body text, paced boolean)
    )
    insert into notifications (owner_id, recipient_id, kind, lane, thread, target, body,
      created_at, due_at, paced_at, erase_at)
    select "ownerId", "recipientId", kind, lane, thread, target, body,
      ${now}, coalesce(paced_at, ${now}), paced_at,
      case when kind = 'probe' then ${now} + ${intervalOf(PROBE_KEPT_FOR)}
        when "recipientId" is null then ${now} + ${intervalOf(KEPT_FOR)} end
    from message order by place`;
});

/** Call it in the transaction that makes the change, so that both happen or neither does. */
export const enqueue = async (db: Database, messages: Outgoing[], now: Date): Promise<void> => {
  if (messages.length === 0) return;
  await insertMessages(db, {
    messages: JSON.stringify(messages.map((message, place) => ({ ...message, place }))),
    now,
  });
};

/**
 * Stops what has not gone out to these recipients. A text in flight is left to finish, but is not
 * tried again. Gives the recipients who may have had a text, and those who may have had a push.
 */
export const dropUnsent = async (
  db: Database,
  recipientIds: string[],
): Promise<{ texted: Set<string | null>; pushed: Set<string | null> }> => {
  const theirs = sql<boolean>`id = ${lockedInOrder(sql`recipient_id = any(${recipientIds})`)}`;
  await db.deleteFrom('notifications').where(theirs).where('attempts', '=', 0).execute();
  const tried = await db
    .updateTable('notifications')
    .set({
      dropped: true,
      status: sql`case when due_at is not null and not leased then 'failed' else status end`,
      dueAt: sql`case when leased then due_at end`,
    })
    .where(theirs)
    .returning(['recipientId', 'lane'])
    .execute();
  const reachedBy = (isPush: boolean): Set<string | null> =>
    new Set(tried.filter(({ lane }) => (lane === 'push') === isPush).map(row => row.recipientId));
  return { texted: reachedBy(false), pushed: reachedBy(true) };
};

/** Lets texts that say how an alarm ended outlive the account, so that nobody is left waiting. */
export const detachUnsentTexts = async (
  db: Database,
  ownerId: string,
  now: Date,
): Promise<void> => {
  await db
    .updateTable('notifications')
    .set({
      ownerId: null,
      recipientId: null,
      eraseAt: sql`greatest(due_at, ${now}) + ${intervalOf(BETWEEN_PACED_TEXTS)}`,
    })
    .where('ownerId', '=', ownerId)
    .where('recipientId', 'is not', null)
    .where('lane', '<>', 'push')
    .where('dueAt', 'is not', null)
    .execute();
};
