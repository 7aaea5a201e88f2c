import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../types/device.types';

/** Its `setState` gives a promise that settles once the change is on disk. */
export type StoredStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>;

const FORMAT_VERSION = 1;

export const createStoredStore = <State>(
  { storage, reportCrash }: Device,
  name: string,
  initial: State,
): StoredStore<State> =>
  createStore<State>()(
    persist(() => initial, {
      name,
      version: FORMAT_VERSION,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: key => storage.getItem(key),
        removeItem: key => storage.removeItem(key),
        // A full disk must not stop an alarm.
        setItem: (key, value) => storage.setItem(key, value).catch(reportCrash),
      })),
    }),
  );
