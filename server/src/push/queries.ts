import type { PushMessage } from '@earshot/protocol';
import { sql } from 'kysely';
import { prepared, type Database } from '../core/database';
import { CHANNEL } from './announcements';

export interface Posting {
  userId: string;
  payload: PushMessage;
}

// The row locks skip a phone that is signing out, and a message that is being withdrawn.
const insertAndAnnounce = prepared<{ postings: string }, unknown>(
  ({ postings }) => sql`
    with posting as (
      select * from json_to_recordset(${postings}) as p("userId" uuid, id bigint, payload json)
    ), stored as (
      insert into push_inbox (phone_id, message_id, message)
      select phone.id, message.id, posting.payload
      from posting,
        lateral (select id from phones where user_id = posting."userId" for key share) phone,
        lateral (select id from notifications where id = posting.id for key share) message
      on conflict do nothing
    )
    select count(pg_notify(
      ${sql.lit(CHANNEL)}, json_build_object('type', 'inbox', 'userId', "userId")::text))
    from posting`,
);

export const addToInboxes = async (db: Database, postings: readonly Posting[]): Promise<void> => {
  await insertAndAnnounce(db, {
    postings: JSON.stringify(postings.map(posting => ({ ...posting, id: posting.payload.id }))),
  });
};

const selectInboxes = prepared<{ phoneIds: readonly string[] }, { messages: PushMessage[] }>(
  ({ phoneIds }) => sql`
    select (
      select coalesce(json_agg(message order by message_id), '[]')
      from push_inbox where phone_id = phone.id
    ) as messages
    from unnest(${phoneIds}::uuid[]) with ordinality as phone(id, place)
    order by place`,
);

export const readInboxes = async (
  db: Database,
  phoneIds: readonly string[],
): Promise<PushMessage[][]> => (await selectInboxes(db, { phoneIds })).map(row => row.messages);

export const removeFromInbox = async (
  db: Database,
  phoneId: string,
  messageId: string,
): Promise<boolean> => {
  // Probes are never stored, and their ids are not numbers.
  if (!/^\d{1,18}$/.test(messageId)) return false;
  const { numDeletedRows } = await db
    .deleteFrom('pushInbox')
    .where('phoneId', '=', phoneId)
    .where('messageId', '=', messageId)
    .executeTakeFirst();
  return numDeletedRows > 0;
};
