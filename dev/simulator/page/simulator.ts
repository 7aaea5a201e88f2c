import { DAY, MINUTE, SECOND } from '@earshot/protocol';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CONTROL_PATH, type Control, type ControlState } from '../world/control';
import { createSimulatedClock, type SimulatedClock } from '../world/simulatedClock';
import { createWorld, type World, type WorldState } from '../world/worldStore';

interface Simulator {
  world: World;
  clock: SimulatedClock;
  /** The dev server's side, as last heard. */
  control: StoreApi<ControlState & { isServerDown?: boolean }>;
  steer(control: Control): Promise<void>;
  /** Moves time on in steps, letting the server and the phones act on each. */
  skip(ms: number): Promise<void>;
  /** `fetch`, for the phones. */
  countRequest(url: string, init: RequestInit): Promise<Response>;
}

declare global {
  interface Window {
    simulator: Simulator;
  }
}

const POLL_MS = 400;

const pause = (ms: number): Promise<void> => new Promise(resolve => setTimeout(resolve, ms));

const askServer = async (control: Control): Promise<ControlState> => {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(CONTROL_PATH, {
    method: 'POST',
    headers,
    body: JSON.stringify(control),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.json() as Promise<ControlState>;
};

const stepFor = (skipMs: number): number => {
  if (skipMs >= DAY) return skipMs;
  return skipMs > MINUTE / 2 ? 5 * SECOND : SECOND;
};

export const startSimulator = async (): Promise<Simulator> => {
  const first = await askServer({});
  const control: Simulator['control'] = createStore(() => first);
  const clock = createSimulatedClock();
  clock.set(first.clock);

  const worldKey = `${first.runId}/world`;
  const world = createWorld(
    JSON.parse(localStorage.getItem(worldKey) ?? '{}') as Partial<WorldState>,
  );
  world.subscribe(state => localStorage.setItem(worldKey, JSON.stringify(state)));

  // One at a time, so that an old answer cannot set the clock back.
  let steering = Promise.resolve();
  const steer: Simulator['steer'] = asked =>
    (steering = steering
      .then(() => askServer(asked))
      .then(
        state => {
          if (state.runId !== first.runId) return location.reload();
          if (JSON.stringify(state) !== JSON.stringify(control.getState()))
            control.setState(state, true);
          clock.set(state.clock);
        },
        () => control.setState({ isServerDown: true }),
      ));
  const poll = (): void => void steer({}).then(() => setTimeout(poll, POLL_MS));
  poll();

  let requests = 0;
  const untilQuiet = async (): Promise<void> => {
    for (let quietTurns = 0; quietTurns < 2; quietTurns = requests > 0 ? 0 : quietTurns + 1) {
      await pause(4);
    }
  };

  return {
    world,
    clock,
    control,
    steer,
    async countRequest(url, init) {
      requests += 1;
      try {
        const response = await fetch(url, init);
        await response.clone().arrayBuffer();
        return response;
      } finally {
        requests -= 1;
      }
    },
    async skip(ms) {
      await untilQuiet();
      for (let left = ms; left > 0; left -= stepFor(ms)) {
        await steer({ skipMs: Math.min(left, stepFor(ms)) });
        await untilQuiet();
      }
    },
  };
};

export const useWorld = <Field extends keyof WorldState>(field: Field): WorldState[Field] =>
  useStore(window.simulator.world, state => state[field]);

export const useControl = (): ReturnType<Simulator['control']['getState']> =>
  useStore(window.simulator.control);
