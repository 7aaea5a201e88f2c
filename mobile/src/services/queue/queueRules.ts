import { DURATIONS, LIMITS, isTestFrame, pressKey } from '@earshot/protocol';
import type { Queued } from '../../stores/queueStore';

export const MOST_QUEUED = 400;
const DROPPED_WHEN_FULL = 40;

// A PIN goes behind every press, so that the server knows of any that came after it.
const SENDING_ORDER: Queued['kind'][] = ['sos', 'sighting', 'pin', 'position', 'placeEvent'];

/** What goes into the next request. */
export const nextBatch = (items: Queued[]): Queued[] => {
  const kind = SENDING_ORDER.find(first => items.some(item => item.kind === first));
  const waiting = items.filter(item => item.kind === kind);
  if (kind === 'sighting') return waiting.slice(0, LIMITS.sightingsPerPost);
  // Where someone is now matters more than where they were.
  return kind === 'position' ? waiting.slice(-1) : waiting.slice(0, 1);
};

/** An old place event still corrects the place's state, though it tells nobody. */
export const withoutExpired = (items: Queued[], now: number): Queued[] =>
  items.filter(item => item.kind === 'placeEvent' || now - item.queuedAt < DURATIONS.offlineQueue);

/** A full queue gives up detail first, and an alarm only when nothing else is left. */
export const withinBounds = (items: Queued[]): Queued[] => {
  if (items.length <= MOST_QUEUED) return items;
  const firstOfPress = new Map<string, Queued>();
  const lastOfButton = new Map<string, Queued>();
  for (const item of items) {
    if (item.kind !== 'sighting' || isTestFrame(item.sighting)) continue;
    const key = pressKey(item.sighting);
    if (!firstOfPress.has(key)) firstOfPress.set(key, item);
    lastOfButton.set(item.sighting.buttonId, item);
  }
  const worthOf = (item: Queued): number => {
    if (item.kind === 'position') return 2;
    if (item.kind !== 'sighting') return 5;
    if (isTestFrame(item.sighting)) return 0;
    if (lastOfButton.get(item.sighting.buttonId) === item) return item.isOwn ? 5 : 4;
    return firstOfPress.get(pressKey(item.sighting)) === item ? 3 : 1;
  };
  const dropped = items
    .map((item, age) => ({ item, rank: worthOf(item) * items.length + age }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, DROPPED_WHEN_FULL)
    .map(({ item }) => item);
  return items.filter(item => !dropped.includes(item));
};
