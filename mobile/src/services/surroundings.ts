import { LIMITS, SECOND, toIso, type Beacon, type Observation } from '@earshot/protocol';
import { v4 as newId } from 'uuid';
import { myPlaces } from '../api/places';
import type { TimedFix } from '../types/device.types';
import type { PhoneBase } from '../types/phone.types';

/** Where the phone is and which radios it sees. It looks only during an alarm. */
export interface Surroundings {
  /** From what is already known, so that nothing waits for a sensor. */
  observe(heardAt: number, fix?: TimedFix): Observation;
  /** Looks again. Resolves with the fix, which may take many seconds. */
  look(): Promise<TimedFix | null>;
}

const USABLE_FOR = 30 * SECOND;
const FRESH_FOR = 2 * SECOND;

export const NOTHING_OBSERVED = { fix: null, wifiNames: [], beacons: [] };

export const createSurroundings = ({ device, server, detach }: PhoneBase): Surroundings => {
  const { clock } = device;
  let lastFix: TimedFix | undefined;
  let wifi = { at: -Infinity, names: [] as string[] };
  let beacons = { at: -Infinity, heard: [] as Beacon[] };

  const isUsable = ({ at }: { at: number }): boolean => Math.abs(clock.now() - at) < USABLE_FOR;

  const lookForWifi = async (): Promise<void> => {
    const names = await device.wifi.cachedNames();
    wifi = { at: clock.now(), names: names.slice(0, LIMITS.wifiNames) };
  };

  const lookForBeacons = async (): Promise<void> => {
    const uuids = server.read(myPlaces)?.flatMap(({ beaconUuid }) => beaconUuid ?? []);
    const heard = await device.beacons.scan(uuids ?? []);
    if (heard) beacons = { at: clock.now(), heard: heard.slice(0, LIMITS.wifiNames) };
  };

  return {
    observe: (heardAt, fix = lastFix) => ({
      id: newId(),
      heardAt: toIso(heardAt),
      fix: fix && isUsable(fix) ? { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM } : null,
      wifiNames: isUsable(wifi) ? wifi.names : [],
      beacons: isUsable(beacons) ? beacons.heard : [],
    }),
    async look() {
      detach(lookForWifi());
      detach(lookForBeacons());
      const fix = await device.locator.locate(FRESH_FOR);
      lastFix = fix ?? lastFix;
      return fix;
    },
  };
};
