import {
  SECOND,
  isInSight,
  matchKey,
  repeatEvery,
  stopAll,
  toIso,
  type Place,
} from '@earshot/protocol';
import { v4 as newId } from 'uuid';
import { myAccount } from '../../api/account';
import { myPlaces, watchPlacesHere } from '../../api/places';
import type { ServerData } from '../../api/serverData';
import { noPresences, type Presences } from '../../stores/presenceStore';
import type { BeaconRegion } from '../../types/device.types';
import type { PhoneBase } from '../../types/phone.types';
import type { SendQueue } from '../queue/queueService';
import { runWhile } from '../runWhile';
import { firstPresence, stepPresence, type Evidence, type Step } from './presenceRules';

// Android allows four Wi-Fi scans in two minutes, and the picker needs one of them.
const SCAN_EVERY = 50 * SECOND;

export interface PlaceWatch {
  /** Makes the places follow this phone. */
  takeOver(): Promise<void>;
}

/** A place that is given another network or beacon starts afresh. */
export const presenceKey = (place: Place): string => `${place.id} ${matchKey(place)}`;

export const watchedPlaces = (server: ServerData): Place[] =>
  (server.read(myAccount)?.watchesPlaces && server.read(myPlaces)) || [];

const regionsOf = (places: Place[]): BeaconRegion[] =>
  places.flatMap(({ id, beaconUuid: uuid, major, minor }) =>
    uuid === null || major === null || minor === null ? [] : { id, uuid, major, minor },
  );

/** Judges on the phone, and posts only changes: never a position or another network's name. */
export const startPlaceWatch = (
  { device, stores: { presences, status }, server, detach }: PhoneBase,
  queue: SendQueue,
): PlaceWatch => {
  const { clock } = device;

  // Only the newest change of a place is true, so it replaces one that is still waiting.
  const post = (placeId: string, { type, at }: NonNullable<Step['change']>): void => {
    const event = { id: newId(), type, at: toIso(at), noticedAt: toIso(clock.now()) };
    queue.drop(item => item.kind === 'placeEvent' && item.placeId === placeId);
    queue.add({ kind: 'placeEvent', placeId, event });
  };

  const weigh = (evidenceFor: (place: Place) => Evidence | false): void => {
    const byPlace: Presences['byPlace'] = {};
    for (const place of watchedPlaces(server)) {
      const before = presences.getState().byPlace[presenceKey(place)] ?? firstPresence(place);
      const evidence = evidenceFor(place);
      const step = evidence ? stepPresence(before, evidence, clock.now()) : null;
      byPlace[presenceKey(place)] = step?.presence ?? before;
      if (step?.change) post(place.id, step.change);
    }
    presences.setState({ byPlace });
  };

  const scanFor = async (kind: Place['kind']): Promise<void> => {
    const places = watchedPlaces(server).filter(place => place.kind === kind);
    if (places.length === 0) return;
    const wifiNames = kind === 'wifi' ? await device.wifi.scan() : [];
    const uuids = regionsOf(places).map(({ uuid }) => uuid);
    const beacons = kind === 'beacon' ? await device.beacons.scan(uuids) : [];
    weigh(place => {
      if (place.kind !== kind) return false;
      if (!wifiNames || !beacons) return 'nothing';
      return isInSight(place, { wifiNames, beacons }) ? 'match' : 'miss';
    });
  };

  // One after another: callers that overlapped would share one scan, and count it twice.
  const lastScan = { wifi: Promise.resolve(), beacon: Promise.resolve() };
  const scan = (): void => {
    for (const kind of ['wifi', 'beacon'] as const) {
      lastScan[kind] = lastScan[kind].then(() => scanFor(kind)).catch(device.reportCrash);
    }
  };

  // The system's "entered" is one sighting. The scan that it wakes us for is the second.
  const onCrossing = (id: string, isInside: boolean): void => {
    weigh(place => place.id === id && (isInside ? 'match' : 'exit'));
    if (isInside) scan();
  };

  runWhile(
    [server, status],
    () => status.getState().token && watchedPlaces(server).map(presenceKey).join(),
    () => {
      const stops = [
        device.beacons.monitor(regionsOf(watchedPlaces(server)), onCrossing),
        repeatEvery(clock, SCAN_EVERY, scan),
      ];
      scan();
      return stopAll(stops);
    },
  );

  queue.onSettled(({ item, refusal }) => {
    if (item.kind !== 'placeEvent' || !refusal) return;
    detach(Promise.all([myAccount, myPlaces].map(server.refresh)));
  });

  return {
    async takeOver() {
      await server.send(watchPlacesHere);
      presences.setState(noPresences);
      await server.refresh(myAccount);
    },
  };
};
