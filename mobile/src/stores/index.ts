import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../types/device.types';
import { emptyInbox, type Inbox } from './inboxStore';
import { noOwnAlarms, type OwnAlarms } from './ownAlarmStore';
import { firstPreferences, type Preferences } from './preferenceStore';
import { noPresences, type Presences } from './presenceStore';
import { emptyQueue, type QueueContents } from './queueStore';
import { firstStatus, type Status } from './statusStore';
import { createStoredStore, type StoredStore } from './storedStore';
import { noStrangerButtons, type StrangerButtons } from './strangerButtonStore';

export interface Stores {
  status: StoreApi<Status>;
  preferences: StoredStore<Preferences>;
  queue: StoredStore<QueueContents>;
  ownAlarms: StoredStore<OwnAlarms>;
  presences: StoredStore<Presences>;
  inbox: StoredStore<Inbox>;
  strangerButtons: StoredStore<StrangerButtons>;
}

export const createStores = (device: Device): Stores => ({
  status: createStore(() => firstStatus),
  preferences: createStoredStore(device, 'preferences', firstPreferences),
  queue: createStoredStore(device, 'queue', emptyQueue),
  ownAlarms: createStoredStore(device, 'ownAlarms', noOwnAlarms),
  presences: createStoredStore(device, 'presences', noPresences),
  inbox: createStoredStore(device, 'inbox', emptyInbox),
  strangerButtons: createStoredStore(device, 'strangerButtons', noStrangerButtons),
});

export const loadStores = async ({ status, ...stored }: Stores): Promise<void> => {
  await Promise.all(Object.values(stored).map(async store => store.persist.rehydrate()));
};
