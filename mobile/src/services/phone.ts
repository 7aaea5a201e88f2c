import { createClient } from '../api/client';
import { createServerData } from '../api/serverData';
import { createStores, loadStores } from '../stores';
import type { Device } from '../types/device.types';
import type { PhoneBase } from '../types/phone.types';
import { keepAccountInSync } from './accountSync';
import { createOwnAlarmService, type OwnAlarmService } from './alarms/ownAlarmService';
import { createOwnPosition } from './alarms/ownPosition';
import { listenForDestinations } from './destinations';
import { createHelping, type Helping } from './helpingService';
import { keepOfflineCopy } from './offlineCopy';
import { startPlaceWatch, watchedPlaces, type PlaceWatch } from './places/placeWatchService';
import { startPush } from './push/pushService';
import { createSendQueue } from './queue/queueService';
import { stayAwakeForAlarms } from './queue/stayAwakeForAlarms';
import { watchReadiness, type Readiness } from './readinessService';
import { isRelaying, startRelay } from './relay/relayService';
import { createSession, type Session } from './sessionService';
import { createSurroundings, type Surroundings } from './surroundings';

export interface Phone extends PhoneBase {
  session: Session;
  readiness: Readiness;
  surroundings: Surroundings;
  ownAlarms: OwnAlarmService;
  helping: Helping;
  placeWatch: PlaceWatch;
}

const hasBackgroundWork = ({ stores, server }: PhoneBase): boolean =>
  isRelaying(stores) ||
  watchedPlaces(server).length > 0 ||
  stores.ownAlarms.getState().following !== null ||
  stores.inbox.getState().acceptedRequestIds.length > 0;

/** Starts all that the app does with no screen. It needs only the phone's own storage to begin. */
export const startPhone = async (device: Device): Promise<Phone> => {
  const stores = createStores(device);
  const client = createClient(device, stores, token => session.onTokenRefused(token));
  const base: PhoneBase = {
    device,
    stores,
    client,
    server: createServerData(device, stores, client),
    detach: work => void work.catch(device.reportCrash),
  };
  await Promise.all([loadStores(stores), keepOfflineCopy(base)]);

  const session: Session = createSession(base);
  const queue = createSendQueue(base);
  stayAwakeForAlarms(base);
  const surroundings = createSurroundings(base);
  const ownPosition = createOwnPosition(base, queue, surroundings);
  const ownAlarms = createOwnAlarmService(base, { queue, surroundings, ownPosition });
  startRelay(base, { queue, surroundings, onOwnFrame: ownAlarms.hearButton });

  const helping = createHelping(base);
  const placeWatch = startPlaceWatch(base, queue);
  const readiness = watchReadiness(base, () => hasBackgroundWork(base));
  startPush(base, { session, helping, ownPosition });
  keepAccountInSync(base);
  listenForDestinations(base);
  session.resume();
  return { ...base, session, readiness, surroundings, ownAlarms, helping, placeWatch };
};
