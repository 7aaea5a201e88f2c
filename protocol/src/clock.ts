/** Ends a timer or a subscription. */
export type Stop = () => void;

export const stopAll =
  (stops: Stop[]): Stop =>
  () =>
    stops.forEach(stop => stop());

/** All time comes from here, so that tests and the simulator can move it. */
export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  after(ms: number, run: () => void): Stop;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const repeatEvery = (clock: Clock, ms: number, run: () => void): Stop => {
  const tick = (): void => {
    stop = clock.after(ms, tick);
    run();
  };
  let stop = clock.after(ms, tick);
  return () => stop();
};

/** What `work` gives within `ms`, or else `fallback`. */
export const withDeadline = <Result, Fallback>(
  clock: Clock,
  ms: number,
  work: Promise<Result>,
  fallback: Fallback,
): Promise<Result | Fallback> =>
  new Promise((resolve, reject) => {
    const stop = clock.after(ms, () => resolve(fallback));
    work.finally(stop).then(resolve, reject);
  });

export const toIso = (ms: number): string => new Date(ms).toISOString();
