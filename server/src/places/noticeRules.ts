import { DURATIONS, type PlaceEvent } from '@earshot/protocol';
import type { Selectable } from 'kysely';
import type { PlacesTable } from '../core/tables';
import { isDue, plus } from '../core/time';

/** Where the phone is, and what the watchers last heard. */
export type NoticeState = Pick<
  Selectable<PlacesTable>,
  'insideState' | 'lastChangeAt' | 'isNews' | 'toldState' | 'toldAt' | 'notifyAt'
>;

export interface Change {
  type: PlaceEvent['type'];
  at: Date;
}

/** Changes the state at once, and sets the time at which the watchers may be told. */
export const applyChange = (
  state: NoticeState,
  { type, at, noticedAt }: Change & { noticedAt: Date },
  now: Date,
): NoticeState => {
  const insideState = type === 'arrived' ? 'inside' : 'outside';
  if (insideState === state.insideState) return state;
  const isStale = plus(noticedAt, DURATIONS.offlineQueue) < now;
  const neverCameIn = type === 'left' && state.insideState === 'unknown';
  const notBefore = Math.max(
    now.getTime(),
    // An iPhone reports an exit at once, so the five minutes are kept here.
    type === 'left' ? at.getTime() + DURATIONS.absenceUntilLeft : 0,
    state.toldAt ? state.toldAt.getTime() + DURATIONS.betweenPlaceNotices : 0,
  );
  const isNews = !isStale && !neverCameIn;
  return { ...state, insideState, lastChangeAt: at, isNews, notifyAt: new Date(notBefore) };
};

/** What is sent is the state at that time, so a leave and a return in between cancel out. */
export const settleNotice = (
  state: NoticeState,
  wanted: Pick<PlacesTable, 'notifyArrive' | 'notifyLeave'>,
  now: Date,
): { state: NoticeState; notice: Change | null } => {
  if (!isDue(state.notifyAt, now)) return { state, notice: null };
  const isInside = state.insideState === 'inside';
  const sends =
    state.isNews &&
    state.insideState !== state.toldState &&
    (isInside ? wanted.notifyArrive : wanted.notifyLeave);
  const toldAt = sends ? now : state.toldAt;
  return {
    state: { ...state, notifyAt: null, toldState: state.insideState, toldAt },
    notice: sends ? { type: isInside ? 'arrived' : 'left', at: state.lastChangeAt } : null,
  };
};
