import type { Contact } from '@earshot/protocol';
import { sql } from 'kysely';
import { prepared, type Database, type Sql } from '../core/database';
import { found } from '../core/refusal';
import { jsonRow } from '../core/sqlPieces';
import type { TextSubject } from '../notifications/textStops';

/** The fields of `Person`, for a row called `person` that has an id, a name and a phone. */
export const personColumns = (ownerId: Sql, subject: TextSubject): Sql => {
  const link = sql`
    from app_links link join users linked on linked.id = link.user_id
    where link.owner_id = ${ownerId} and link.phone = person.phone`;
  return sql`
    person.id, person.name, person.phone as "phoneE164",
    (select linked.id ${link}) as "appUserId",
    ${jsonRow(sql`select link.id, linked.display_name as name ${link}`)} as "appLink",
    exists (
      select from text_stops
      where phone = person.phone and owner_id = ${ownerId} and subject = ${sql.lit(subject)}
    ) as "textsStopped",
    coalesce((
      select status = 'failed' from notifications
      where owner_id = ${ownerId} and target = person.phone and status <> 'queued' and not stopped
        -- A text sent after the duress PIN must leave no trace on a screen.
        and not exists (
          select from recipients join incidents on incidents.id = incident_id
          where recipients.id = recipient_id and hidden_at < notifications.created_at)
      order by notifications.id desc limit 1
    ), false) as "lastTextFailed"`;
};

const selectContacts = prepared<{ ownerId: string }, Contact>(
  ({ ownerId }) => sql`
    select ${personColumns(ownerId, 'alarms')}, owner_id, is_own_number,
      (row_number() over (order by position))::integer as "order"
    from contacts person where owner_id = ${ownerId} order by position`,
);

export const listContacts = (db: Database, ownerId: string): Promise<Contact[]> =>
  selectContacts(db, { ownerId });

export const readContact = async (db: Database, ownerId: string, id: string): Promise<Contact> =>
  found(
    (await listContacts(db, ownerId)).find(contact => contact.id === id),
    'contact',
  );
