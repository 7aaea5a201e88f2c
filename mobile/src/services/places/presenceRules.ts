import { DURATIONS, type Place, type PlaceEvent } from '@earshot/protocol';
import type { Presence } from '../../stores/presenceStore';

const SCANS_TO_BELIEVE = 2;

/**
 * `nothing` is a failed, throttled or cached scan, or a radio that is off: neither a match nor a
 * miss. `exit` is an iPhone's own report, whose five minutes the server keeps.
 */
export type Evidence = 'match' | 'miss' | 'nothing' | 'exit';

export interface Step {
  presence: Presence;
  change: { type: PlaceEvent['type']; at: number } | null;
}

/** Starts from what the server last heard, so that a fresh install repeats nothing. */
export const firstPresence = (place: Pick<Place, 'insideState' | 'lastChangeAt'>): Presence => {
  const since = Date.parse(place.lastChangeAt);
  return {
    state: place.insideState,
    since,
    lastMatchAt: place.insideState === 'inside' ? since : null,
    matchesInARow: 0,
    missesInARow: 0,
    isPaused: false,
  };
};

const count = (before: Presence, evidence: Evidence, now: number): Presence => {
  if (evidence === 'nothing') return { ...before, isPaused: true };
  const isMatch = evidence === 'match';
  return {
    ...before,
    isPaused: false,
    lastMatchAt: isMatch ? now : before.lastMatchAt,
    matchesInARow: isMatch ? Math.min(before.matchesInARow + 1, SCANS_TO_BELIEVE) : 0,
    missesInARow: isMatch ? 0 : Math.min(before.missesInARow + 1, SCANS_TO_BELIEVE),
  };
};

/** The server is still holding that "left", and any match at all must take it back. */
const isJustAfterExit = ({ state, since, lastMatchAt }: Presence, now: number): boolean =>
  state === 'outside' &&
  lastMatchAt !== null &&
  lastMatchAt <= since &&
  now - since < DURATIONS.absenceUntilLeft;

export const stepPresence = (before: Presence, evidence: Evidence, now: number): Step => {
  const presence = count(before, evidence, now);
  const become = (state: 'inside' | 'outside', at: number): Step =>
    state === before.state
      ? { presence, change: null }
      : {
          presence: { ...presence, state, since: at },
          change: { type: state === 'inside' ? 'arrived' : 'left', at },
        };

  const { matchesInARow, missesInARow, lastMatchAt } = presence;
  if (evidence === 'exit' && before.state === 'inside') return become('outside', now);
  if (evidence === 'match' && isJustAfterExit(before, now)) return become('inside', now);
  if (matchesInARow === SCANS_TO_BELIEVE) return become('inside', now);
  const isLongGone = lastMatchAt === null || now - lastMatchAt >= DURATIONS.absenceUntilLeft;
  if (missesInARow === SCANS_TO_BELIEVE && isLongGone) return become('outside', lastMatchAt ?? now);
  return { presence, change: null };
};
