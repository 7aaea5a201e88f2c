import { stopAll, type Stop } from '@earshot/protocol';

interface Source {
  subscribe(listener: () => void): Stop;
}

/** Keeps `start` running while `wanted` is truthy, and starts it afresh when that value changes. */
export const runWhile = <Key extends string | boolean>(
  sources: Source[],
  wanted: () => Key | false | null | undefined,
  start: (key: Key) => Stop,
): Stop => {
  let running: Key | false = false;
  let stop: Stop | undefined;
  let isSwitching = false;

  // Starting and stopping may change a source, which calls this again.
  const review = (): void => {
    if (isSwitching) return;
    isSwitching = true;
    try {
      while ((wanted() || false) !== running) {
        running = wanted() || false;
        stop?.();
        stop = running ? start(running) : undefined;
      }
    } finally {
      isSwitching = false;
    }
  };

  const subscriptions = sources.map(source => source.subscribe(review));
  review();
  return stopAll([...subscriptions, () => stop?.()]);
};
