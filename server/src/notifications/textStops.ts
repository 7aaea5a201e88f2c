import { sql } from 'kysely';
import type { Database } from '../core/database';
import type { Tables } from '../core/tables';

export type TextSubject = Tables['textStops']['subject'];

const subject = sql<TextSubject>`
  case when notifications.kind in ('place', 'drill') then 'notices' else 'alarms' end`;

/** Whether a row of `notifications` goes to a number that has stopped such texts. */
export const isStopped = sql`exists (
  select from text_stops stop
  where stop.phone = notifications.target and stop.owner_id = notifications.owner_id
    and stop.subject = ${subject})`;

export interface LastText {
  ownerId: string | null;
  recipientId: string | null;
  subject: TextSubject;
}

/** The last text that the number got, of those `among`. */
export const lastTextTo = (
  db: Database,
  phone: string,
  among = sql<boolean>`true`,
): Promise<LastText | undefined> =>
  db
    .selectFrom('notifications')
    .select(['ownerId', 'recipientId', subject.as('subject')])
    .where('target', '=', phone)
    .where('lane', '<>', sql.lit('push'))
    .where('triedAt', 'is not', null)
    .where('status', '<>', 'failed')
    .where('stopped', '=', false)
    .where(among)
    .orderBy('triedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();

/** Someone tired of "arrived at school" must still get the alarms, and other people's texts. */
export const stopTextsLike = async (db: Database, phone: string, text: LastText): Promise<void> => {
  if (text.ownerId === null) return;
  await db
    .insertInto('textStops')
    .values({ phone, ownerId: text.ownerId, subject: text.subject })
    .onConflict(conflict => conflict.doNothing())
    .execute();
};

export const startTexts = async (db: Database, phone: string): Promise<void> => {
  await db.deleteFrom('textStops').where('phone', '=', phone).execute();
};
