import type { Clock, Stop } from '@earshot/protocol';
import type { PhoneId } from '../world/cast';
import { changeHandset, type Handset, type World } from '../world/worldStore';

/** One run of the app on one simulated phone. */
export interface RunningPhone {
  id: PhoneId;
  world: World;
  clock: Clock;
  handset(): Handset;
  change(change: Partial<Handset>): void;
  isInHand(): boolean;
  /** Calls the listener whenever `read` gives something new. */
  watch<Value>(read: () => Value, listener: (value: Value) => void): Stop;
  isAlive(): boolean;
  /** Ends every timer and subscription, as the death of the process would. */
  kill(): void;
}

export const runPhone = (world: World, id: PhoneId, clock: Clock): RunningPhone => {
  const stops = new Set<Stop>();
  let isAlive = true;

  const own = (stop: Stop): Stop => {
    const end = (): void => {
      stops.delete(end);
      stop();
    };
    if (isAlive) stops.add(end);
    else stop();
    return end;
  };

  return {
    id,
    world,
    clock: {
      now: clock.now,
      after(ms, run) {
        const end = own(clock.after(ms, () => [end(), run()]));
        return end;
      },
    },
    handset: () => world.getState().handsets[id],
    change: change => isAlive && changeHandset(world, id, change),
    isInHand: () => world.getState().inHand === id,
    watch(read, listener) {
      let last = read();
      return own(
        world.subscribe(() => {
          if (read() !== last) listener((last = read()));
        }),
      );
    },
    isAlive: () => isAlive,
    kill() {
      isAlive = false;
      stops.forEach(stop => stop());
    },
  };
};
