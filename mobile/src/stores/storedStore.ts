import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../types/device.types';

/** Its `setState` gives a promise that settles once the change is on disk. */
export type StoredStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

const FORMAT_VERSION = 1;

/** Changes that come during one write share the next, so that a burst of frames costs two. */
const onDisk = <State>({ storage, reportCrash }: Device): PersistStorage<State> => {
  let unwritten: StorageValue<State> | null = null;
  let writing = Promise.resolve();
  const write = (key: string): Promise<void> => {
    const json = JSON.stringify(unwritten);
    unwritten = null;
    // A full disk must not stop an alarm.
    return storage.setItem(key, json).catch(reportCrash);
  };
  return {
    getItem: async key =>
      JSON.parse((await storage.getItem(key)) ?? 'null') as StorageValue<State> | null,
    removeItem: key => storage.removeItem(key),
    setItem(key, value) {
      if (!unwritten) writing = writing.then(() => write(key));
      unwritten = value;
      return writing;
    },
  };
};

export const createStoredStore = <State>(
  device: Device,
  name: string,
  initial: State,
): StoredStore<State> =>
  createStore<State>()(
    persist(() => initial, {
      name,
      version: FORMAT_VERSION,
      skipHydration: true,
      storage: onDisk<State>(device),
    }),
  );
