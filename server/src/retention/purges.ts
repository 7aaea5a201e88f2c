import { HOUR } from '@earshot/protocol';
import { sql } from 'kysely';
import { SIGN_IN_LASTS } from '../auth/signIns';
import type { Context } from '../core/context';
import type { Sql } from '../core/database';
import type { Job } from '../core/loop';
import { intervalOf } from '../core/sqlPieces';
import { plus } from '../core/time';

// All that is erased because time has passed. docs/privacy.md says the same for people.

interface Purge {
  table: string;
  /** A row is due `after` this time of its own. */
  column: string;
  after?: number;
  /** By default the due rows are deleted. */
  statement?: (isDue: Sql) => Sql;
}

const BATCH = 500;

/** When the link dies: who relayed and who helped, the links, and the words of the texts. */
const scrubIncidents = (isDue: Sql): Sql => sql`
  with due as (update incidents set scrub_at = null, opened_by = null where ${isDue} returning id),
  relays as (update fixes set relay_user_id = null where incident_id = any(array(table due))),
  helpers as (delete from help_requests where incident_id = any(array(table due))),
  links as (update recipients set token = null where incident_id = any(array(table due)) returning id),
  texts as (
    update notifications set body = '', dropped = true
    where recipient_id = any(array(table links)) and due_at is null returning id
  )
  delete from push_inbox where message_id = any(array(table texts))`;

const eraseTrails = (isDue: Sql): Sql => sql`
  with due as (
    update incidents set erase_trail_at = null, floor_hint = null where ${isDue} returning id
  ), texts as (
    update notifications set body = '', dropped = true
    where body <> '' and recipient_id = any(array(
      select id from recipients where incident_id = any(array(table due))))
  )
  delete from fixes where incident_id = any(array(table due))`;

/** Inviting a linked number again must not end its link. */
const expireInvitations = (isDue: Sql): Sql => sql`
  with kept as (
    update app_links set code_hash = null, code_expires_at = null
    where user_id is not null and ${isDue}
  )
  delete from app_links where user_id is null and ${isDue}`;

const PURGES: Purge[] = [
  { table: 'incidents', column: 'scrub_at', statement: scrubIncidents },
  { table: 'incidents', column: 'erase_trail_at', statement: eraseTrails },
  { table: 'presses', column: 'forget_from', after: HOUR },
  { table: 'notifications', column: 'erase_at' },
  { table: 'sign_in_codes', column: 'expires_at' },
  { table: 'allowances', column: 'resets_at' },
  { table: 'app_links', column: 'code_expires_at', statement: expireInvitations },
  { table: 'place_shares', column: 'expires_at' },
  { table: 'phones', column: 'last_used_at', after: SIGN_IN_LASTS },
];

export const purgeJob = (context: Context): Job => ({
  name: 'purges',
  isHousekeeping: true,
  // Rounded up to the minute, so that a busy server purges in batches and not row by row.
  deadline: () => sql`
    date_trunc('minute', interval '59.999 seconds' + least(${sql.join(
      PURGES.map(
        ({ table, column, after = 0 }) =>
          sql`(select min(${sql.ref(column)}) + ${intervalOf(after)} from ${sql.table(table)})`,
      ),
    )}))`,
  async run() {
    for (const { table, column, after = 0, statement } of PURGES) {
      const isDue = sql`ctid = any(array(
        select ctid from ${sql.table(table)} where ${sql.ref(column)} <= ${plus(context.now(), -after)}
        limit ${BATCH} for no key update skip locked))`;
      const purge = statement?.(isDue) ?? sql`delete from ${sql.table(table)} where ${isDue}`;
      await purge.execute(context.db);
    }
    return true;
  },
});
