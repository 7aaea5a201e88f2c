import { type Beacon, beaconSchema, SECOND, withDeadline } from '@earshot/protocol';
import type BeaconsManager from '@hkpuits/react-native-beacons-manager';
import type { Beacons, Device } from '../types/device.types';
import type { Bluetooth } from './bluetooth';
import type { BuildSettings } from './buildSettings';

const LISTEN_FOR = 6 * SECOND;
// Each period and each listen starts a Bluetooth scan. Android allows the whole app five starts in
// 30 s, and some must be left for the button scan.
const ANDROID_SCAN_PERIOD = 4 * SECOND;
const ANDROID_REST = 6 * SECOND;

interface RangingEvent {
  /** Android names the region here, and iOS in `region`. */
  identifier?: string;
  region?: { identifier: string };
  beacons: { rssi: number }[];
}

type Needs = Pick<Device, 'clock' | 'platform' | 'permissions' | 'background'> &
  Pick<BuildSettings, 'beaconUuid'> & { bluetooth: Bluetooth };

const distinct = (beacons: Beacon[]): Beacon[] => [
  ...new Map(beacons.map(beacon => [JSON.stringify(beacon), beacon])).values(),
];

export const createBeaconScan = (
  manager: typeof BeaconsManager,
  { clock, platform, permissions, background, bluetooth, beaconUuid }: Needs,
): Beacons['scan'] => {
  const events = manager.BeaconsEventEmitter;
  const underWay = new Map<string | undefined, Promise<Beacon[] | null>>();
  let connected: Promise<boolean> | null = null;
  let rested = Promise.resolve();

  const wait = (ms: number): Promise<void> => new Promise(resolve => clock.after(ms, resolve));

  const canHear = async (): Promise<boolean> =>
    !(await bluetooth.findObstacle()) &&
    permissions.isGranted(background.isAppVisible() ? 'location' : 'backgroundLocation');

  // Ranging that is asked for before the library's service is connected never begins.
  const prepareAndroid = async (): Promise<boolean> => {
    connected ??= new Promise(resolve =>
      events.addListener('beaconServiceConnected', () => resolve(true)),
    );
    manager.setForegroundScanPeriod(ANDROID_SCAN_PERIOD);
    await manager.init();
    await rested;
    rested = wait(LISTEN_FOR + ANDROID_REST);
    return withDeadline(clock, LISTEN_FOR, connected, false);
  };

  const listen = async (uuid: string | undefined): Promise<Beacon[] | null> => {
    if (!(await canHear())) return null;
    if (platform === 'android' && !(await prepareAndroid())) return null;

    const region = { identifier: uuid ?? 'any', uuid };
    const reports: RangingEvent[] = [];
    const subscription = events.addListener('beaconsDidRange', (event: RangingEvent) => {
      if ((event.region ?? event).identifier === region.identifier) reports.push(event);
    });
    const startedAt = clock.now();
    try {
      await manager.startRangingBeaconsInRegion(region);
      await wait(LISTEN_FOR);
    } finally {
      subscription.remove();
      // Not awaited: on Android it may never settle.
      manager.stopRangingBeaconsInRegion(region).catch(() => {});
    }

    // The library only logs failures, but working ranging reports even when it hears nothing.
    const wasSuspended = clock.now() - startedAt > 2 * LISTEN_FOR;
    if (reports.length === 0 || wasSuspended || !(await canHear())) return null;
    // iOS goes on listing a beacon that it has lost, with a strength of 0.
    const heard = reports.flatMap(report => report.beacons).filter(beacon => beacon.rssi !== 0);
    return heard.flatMap(beacon => beaconSchema.safeParse(beacon).data ?? []);
  };

  const shareListen = (uuid: string | undefined): Promise<Beacon[] | null> => {
    const listening =
      underWay.get(uuid) ??
      listen(uuid)
        .catch(() => null)
        .finally(() => underWay.delete(uuid));
    underWay.set(uuid, listening);
    return listening;
  };

  return async uuids => {
    // Given no UUID, Android hears every beacon.
    const wanted = platform === 'android' ? [undefined] : [beaconUuid, ...uuids];
    const results = await Promise.all(wanted.map(uuid => shareListen(uuid?.toLowerCase())));
    return results.every(result => result !== null) ? distinct(results.flat()) : null;
  };
};
