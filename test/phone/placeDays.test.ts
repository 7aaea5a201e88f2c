import { MINUTE, SECOND } from '@earshot/protocol';
import fc from 'fast-check';
import { firstPresence, stepPresence } from '../../mobile/src/services/places/presenceRules';
import { applyChange, settleNotice } from '../../server/src/places/noticeRules';

const SCAN_EVERY = 50 * SECOND;
const BOTH = { notifyArrive: true, notifyLeave: true };

const stretch = fc.record({
  isInside: fc.boolean(),
  scans: fc.array(
    fc.oneof(
      { weight: 6, arbitrary: fc.constant('good') },
      { weight: 4, arbitrary: fc.constantFrom('failed', 'flaps', 'restart') },
      fc.integer({ min: 1, max: 480 }),
    ),
    { minLength: 1, maxLength: 60, size: 'max' },
  ),
});

/** Runs the phone's rules into the server's. A number among the scans is minutes asleep. */
const liveThrough = day => {
  let now = 0;
  let presence = firstPresence({ insideState: 'unknown', lastChangeAt: new Date(0).toISOString() });
  let place = { insideState: 'unknown', toldState: 'unknown', toldAt: null, notifyAt: null };
  let justFlapped = false;
  let lastOutsideAt = -1;
  const notices = [];

  const settleUpToNow = () => {
    if (!place.notifyAt || place.notifyAt.getTime() > now) return;
    const { state, notice } = settleNotice(place, BOTH, place.notifyAt);
    if (notice) notices.push({ ...notice, sentAt: place.notifyAt.getTime(), lastOutsideAt });
    place = state;
  };

  const calm = { isInside: day.at(-1).isInside, scans: Array(25).fill('good') };
  for (const { isInside, scans } of [...day, calm]) {
    for (const scan of scans) {
      now += typeof scan === 'number' ? scan * MINUTE : SCAN_EVERY;
      settleUpToNow();
      if (!isInside) lastOutsideAt = now;
      if (scan === 'restart') presence = JSON.parse(JSON.stringify(presence));
      if (scan === 'restart' || typeof scan === 'number') continue;

      // A flapping radio is missed by one good scan, and heard by the next.
      if (scan !== 'failed') justFlapped = scan === 'flaps' && !justFlapped;
      const heard = isInside && !justFlapped ? 'match' : 'miss';
      const step = stepPresence(presence, scan === 'failed' ? 'nothing' : heard, now);
      presence = step.presence;
      if (!step.change) continue;
      const event = {
        type: step.change.type,
        at: new Date(step.change.at),
        noticedAt: new Date(now),
      };
      place = applyChange(place, event, new Date(now));
      settleUpToNow();
    }
  }
  return notices;
};

test('over random days of scans, failures, restarts and sleep, watchers can believe what they read', () => {
  const seen = new Set();
  fc.assert(
    fc.property(fc.array(stretch, { minLength: 1, maxLength: 12 }), day => {
      const notices = liveThrough(day);
      notices.forEach((notice, index) => {
        seen.add(notice.type);
        expect(notice.type).toBe(index % 2 ? 'left' : 'arrived');
        if (notice.type === 'left')
          expect(notice.lastOutsideAt).toBeGreaterThan(notice.at.getTime());
        if (index > 0)
          expect(notice.sentAt - notices[index - 1].sentAt).toBeGreaterThanOrEqual(10 * MINUTE);
      });
      expect(notices.at(-1)?.type === 'arrived').toBe(day.at(-1).isInside);
    }),
    { seed: 26, numRuns: 500 },
  );
  expect(seen).toEqual(new Set(['arrived', 'left']));
});

test('a beacon that falls silent for four minutes is no leave', () => {
  const notices = liveThrough([
    { isInside: true, scans: Array(20).fill('good') },
    { isInside: false, scans: Array(5).fill('good') },
    { isInside: true, scans: ['good'] },
  ]);
  expect(notices.map(({ type }) => type)).toEqual(['arrived']);
});
