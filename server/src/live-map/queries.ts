import { DURATIONS, HOUR, isOpen, type FollowedAlarm } from '@earshot/protocol';
import { sql } from 'kysely';
import { batchedLookUp } from '../core/batching';
import type { Context } from '../core/context';
import { prepared, type Sql } from '../core/database';
import { intervalOf, isoOf, jsonRows } from '../core/sqlPieces';
import type { RecipientsTable } from '../core/tables';
import { liveStatusOf, type StatusFacts } from '../incidents/liveStatus';
import { currentFloorHint, helperCounts, trail } from '../incidents/sqlPieces';

/** An incident through one recipient's eyes. */
export interface Watch {
  recipientId: string;
  view: FollowedAlarm;
}

type Row = Omit<FollowedAlarm, 'status' | 'canAnswer' | 'serverTime'> &
  StatusFacts & { recipientId: string; role: RecipientsTable['role'] };

const selectWatches = (now: Sql, which: Sql, shownFor = DURATIONS.linkAfterClose): Sql => sql`
  select r.id as recipient_id, r.role, r.answered_at is not null as has_answered,
    i.id, i.state, i.source, i.forced, i.pin_at, i.who, u.time_zone,
    ${isoOf('i.started_at')} as started_at, ${isoOf('i.closed_at')} as closed_at,
    ${trail()} as fixes, ${currentFloorHint} as floor_hint, ${helperCounts},
    ${jsonRows(sql`
      select name, ${isoOf('answered_at')} as at from recipients
      where incident_id = i.id and answered_at is not null order by answered_at`)} as answers
  from recipients r join incidents i on i.id = r.incident_id join users u on u.id = i.owner_id
  where ${which} and coalesce(i.closed_at + ${intervalOf(shownFor)} > ${now}, true)
    and not (r.on_owners_phone and i.pin_at is not null)
  order by i.seq desc`;

const toWatch = (row: Row, serverTime: string): Watch => {
  const { recipientId, role, source, forced, pinAt, ...view } = row;
  const canAnswer = role === 'contact' && isOpen(view) && !view.hasAnswered;
  return { recipientId, view: { ...view, status: liveStatusOf(row), canAnswer, serverTime } };
};

const selectByToken = batchedLookUp<{ token: string; now: string }, Row>(
  { token: 'text', now: 'timestamptz' },
  ({ token, now }) => selectWatches(now, sql`r.token = ${token}`),
);

export const watchByToken = async (context: Context, token: string): Promise<Watch | undefined> => {
  if (!/^[A-Za-z0-9]+$/.test(token)) return undefined;
  const now = context.now().toISOString();
  const row = await selectByToken(context.db, { token, now });
  return row && toWatch(row, now);
};

// Read through the link each time, so that unlinking ends access at once.
const linkedRecipients = (userId: Sql, incidents: Sql): Sql => sql`r.id = any(array(
  select distinct on (told.incident_id) told.id
  from app_links link, lateral (select id from incidents where owner_id = link.owner_id ${incidents}) theirs,
    recipients told
  where link.user_id = ${userId} and told.incident_id = theirs.id and told.phone = link.phone))`;

const selectFollowed = prepared<{ userId: string; id: string; now: string }, Row>(p =>
  selectWatches(p.now, linkedRecipients(p.userId, sql`and id = ${p.id}`)),
);

export const watchByLink = async (
  context: Context,
  userId: string,
  id: string,
): Promise<Watch | undefined> => {
  const now = context.now().toISOString();
  const [row] = await selectFollowed(context.db, { userId, id, now });
  return row && toWatch(row, now);
};

const selectAllFollowed = prepared<{ userId: string; now: string }, Row>(p =>
  selectWatches(p.now, linkedRecipients(p.userId, sql`order by seq desc limit 50`), HOUR),
);

/** Those that are open, or that ended within the hour. */
export const listFollowed = async (context: Context, userId: string): Promise<FollowedAlarm[]> => {
  const now = context.now().toISOString();
  return (await selectAllFollowed(context.db, { userId, now })).map(row => toWatch(row, now).view);
};
