import type { Clock } from '@earshot/protocol';

export interface ClockSetting {
  offset: number;
  /** The real time at which it was paused. */
  pausedAt: number | null;
}

/** Real time that can be paused and moved on. The server and the page each hold one, set alike. */
export interface SimulatedClock extends Clock {
  setting(): ClockSetting;
  set(setting: ClockSetting): void;
}

export const createSimulatedClock = (offset = 0): SimulatedClock => {
  let setting: ClockSetting = { offset, pausedAt: null };
  const timers = new Set<{ dueAt: number; run(): void }>();
  let wakeUp: ReturnType<typeof setTimeout> | undefined;

  const now = (): number => (setting.pausedAt ?? Date.now()) + setting.offset;

  const sleepUntilNext = (): void => {
    clearTimeout(wakeUp);
    const wait = Math.min(...[...timers].map(({ dueAt }) => dueAt)) - now();
    const canCome = wait <= 0 || (wait < Infinity && setting.pausedAt === null);
    if (canCome) wakeUp = setTimeout(runDue, Math.max(wait, 0));
  };

  const runDue = (): void => {
    const due = [...timers].filter(({ dueAt }) => dueAt <= now()).sort((a, b) => a.dueAt - b.dueAt);
    for (const timer of due) if (timers.delete(timer)) timer.run();
    sleepUntilNext();
  };

  return {
    now,
    after(ms, run) {
      const timer = { dueAt: now() + ms, run };
      timers.add(timer);
      sleepUntilNext();
      return () => void (timers.delete(timer) && sleepUntilNext());
    },
    setting: () => setting,
    set(next) {
      setting = next;
      runDue();
    },
  };
};
