import { DAY, type PlaceEvent } from '@earshot/protocol';
import { sql, type Selectable } from 'kysely';
import { spend } from '../core/allowances';
import type { Caller, Context } from '../core/context';
import { prepared, type Sql } from '../core/database';
import { localTime } from '../core/localTime';
import type { Job } from '../core/loop';
import { Refusal, found } from '../core/refusal';
import { jsonRows } from '../core/sqlPieces';
import type { PlacesTable } from '../core/tables';
import { fromPhoneClock } from '../core/time';
import { ownerName } from '../incidents/sqlPieces';
import { fitText } from '../notifications/fitText';
import { enqueue, pushTo, type Outgoing } from '../notifications/outbox';
import { applyChange, settleNotice, type Change, type NoticeState } from './noticeRules';

const REMEMBERED_EVENTS = 50;

interface WatchedPlace extends Selectable<PlacesTable> {
  who: string;
  timeZone: string;
  placesPhoneId: string | null;
  watchers: { phone: string; userId: string | null }[];
}

const selectWatched = (rest: Sql): Sql => sql`
  select places.*, ${ownerName} as who, u.time_zone, u.places_phone_id,
    ${jsonRows(sql`
      select watchers.phone, link.user_id as "userId" from watchers
      left join app_links link on link.owner_id = u.id and link.phone = watchers.phone
      where place_id = places.id order by position`)} as watchers
  from places join users u on u.id = places.owner_id ${rest}`;

const lockPlace = prepared<{ ownerId: string; id: string }, WatchedPlace>(({ ownerId, id }) =>
  selectWatched(sql`where places.id = ${id} and u.id = ${ownerId} for no key update of places`),
);

const lockNextDue = prepared<{ now: Date }, WatchedPlace>(({ now }) =>
  selectWatched(
    sql`where notify_at <= ${now} order by notify_at limit 1 for no key update of places skip locked`,
  ),
);

const updateState = prepared<NoticeState & { id: string; recentEventIds: string[] }, never>(
  p => sql`
    update places set inside_state = ${p.insideState}, last_change_at = ${p.lastChangeAt},
      is_news = ${p.isNews}, told_state = ${p.toldState}, told_at = ${p.toldAt},
      notify_at = ${p.notifyAt}, recent_event_ids = ${p.recentEventIds}
    where id = ${p.id}`,
);

const tellWatchers = async (
  context: Context,
  place: WatchedPlace,
  notice: Change,
): Promise<void> => {
  const { ownerId, who, name: placeName, watchers } = place;
  const now = context.now();
  const time = localTime(notice.at, place.timeZone, now);
  const body = fitText(who, placeName, (person, where) =>
    notice.type === 'arrived'
      ? `Earshot: ${person} arrived at ${where} at ${time}.`
      : `Earshot: ${person} left ${where}, last seen there at ${time}.`,
  );
  const mayText = await spend(
    context,
    { of: ['watcher texts', ownerId], most: context.settings.WATCHER_TEXTS_PER_DAY, per: DAY },
    watchers.length,
  );
  const texts = watchers.map(({ phone }): Outgoing => {
    const thread = `${place.id} ${phone}`;
    return { ownerId, kind: 'place', lane: 'notice', thread, target: phone, body };
  });
  const content = { who, placeName, event: notice.type, at: notice.at.toISOString() };
  const pushes = watchers.flatMap(({ userId }) =>
    userId ? pushTo(userId, ownerId, { type: 'place', ...content }) : [],
  );
  await enqueue(context.db, mayText ? [...texts, ...pushes] : pushes, now);
};

/** Sends the notice that is due, if there is one. */
const settle = async (context: Context, place: WatchedPlace): Promise<WatchedPlace> => {
  const { state, notice } = settleNotice(place, place, context.now());
  if (notice) await tellWatchers(context, place, notice);
  return { ...place, ...state };
};

export const hearPlaceEvent = (
  pooled: Context,
  caller: Caller,
  id: string,
  event: PlaceEvent,
): Promise<void> =>
  pooled.db.transaction().execute(async db => {
    const context = { ...pooled, db };
    const stored = found((await lockPlace(db, { ownerId: caller.userId, id }))[0], 'place');
    if (stored.placesPhoneId !== caller.phoneId) {
      throw new Refusal('conflict', 'Your safe places follow another phone.');
    }
    if (stored.recentEventIds.includes(event.id)) return;

    const now = context.now();
    const at = fromPhoneClock(event.at, event.sentAt, now);
    const noticedAt = fromPhoneClock(event.noticedAt ?? event.at, event.sentAt, now);
    const before = await settle(context, stored);
    const changed = applyChange(before, { type: event.type, at, noticedAt }, now);
    const after = await settle(context, { ...before, ...changed });
    const recentEventIds = [...stored.recentEventIds, event.id].slice(-REMEMBERED_EVENTS);
    await updateState(db, { ...after, recentEventIds });
  });

export const heldNoticesJob = (context: Context): Job => ({
  name: 'place notices',
  deadline: () => sql`select min(notify_at) from places`,
  run: () =>
    context.db.transaction().execute(async db => {
      const [place] = await lockNextDue(db, { now: context.now() });
      if (place) await updateState(db, await settle({ ...context, db }, place));
      return place !== undefined;
    }),
});
