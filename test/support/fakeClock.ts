import { createClock } from '@sinonjs/fake-timers';

/** A Monday noon in winter, when London's clocks show UTC. */
export const START = Date.parse('2027-01-11T12:00:00Z');

export const createFakeClock = (start = START) => {
  const timers = createClock(start, 10_000_000);
  return {
    now: (): number => timers.now,
    after(ms: number, run: () => void) {
      const timer = timers.setTimeout(run, ms);
      return () => timers.clearTimeout(timer);
    },
    /** Fires each timer on the way, letting promises settle in between. */
    advance: async (ms: number): Promise<void> => void (await timers.tickAsync(ms)),
    pendingTimers: (): number => timers.countTimers(),
  };
};
