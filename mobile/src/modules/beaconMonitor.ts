import type BeaconsManager from '@hkpuits/react-native-beacons-manager';
import type { BeaconRegion as SystemRegion } from '@hkpuits/react-native-beacons-manager';
import type { Beacons, Device } from '../types/device.types';
import type { Bluetooth } from './bluetooth';
import { createMailbox } from './mailbox';
import type { StayAwake } from './stayAwake';

const IOS_REGION_LIMIT = 20;

const regionKey = ({ identifier, uuid, major, minor }: SystemRegion): string =>
  [identifier, uuid.toLowerCase(), major, minor].join();

const without = (regions: SystemRegion[], others: SystemRegion[]): SystemRegion[] =>
  regions.filter(region => !others.map(regionKey).includes(regionKey(region)));

interface Needs extends Pick<Device, 'platform' | 'reportCrash'> {
  bluetooth: Bluetooth;
  stayAwake: StayAwake;
}

export const createBeaconMonitor = (
  manager: typeof BeaconsManager,
  { platform, bluetooth, stayAwake, reportCrash }: Needs,
): Beacons['monitor'] => {
  if (platform === 'android') return () => () => {};
  const crossings = createMailbox<{ id: string; inside: boolean }>();
  const requests = new Set<SystemRegion[]>();
  let inOrder = Promise.resolve();

  const cross = ({ identifier }: SystemRegion, inside: boolean): void => {
    stayAwake();
    inOrder = inOrder
      .then(async () => {
        // To iOS, switching Bluetooth off can look like leaving.
        if (!inside && (await bluetooth.findObstacle()) === 'bluetoothOff') return;
        crossings.post({ id: identifier, inside });
      })
      .catch(reportCrash);
  };

  // The crossing that woke the app is handed over once, when any listener is first added.
  manager.BeaconsEventEmitter.addListener('regionDidEnter', region => cross(region, true));
  manager.BeaconsEventEmitter.addListener('regionDidExit', region => cross(region, false));

  // iOS keeps regions across launches. Those still wanted are left alone, with their state.
  const updateSystem = async (): Promise<void> => {
    const monitored = await manager.getMonitoredRegions();
    const wanted = [...requests].flat().slice(0, IOS_REGION_LIMIT);
    await Promise.all([
      ...without(monitored, wanted).map(region => manager.stopMonitoringForRegion(region)),
      ...without(wanted, monitored).map(region => manager.startMonitoringForRegion(region)),
    ]);
  };

  return (regions, onCrossing) => {
    const request = regions.map(({ id, uuid, major, minor }) => ({
      identifier: id,
      uuid,
      major,
      minor,
    }));
    requests.add(request);
    updateSystem().catch(reportCrash);
    const stopListening = crossings.listen(({ id, inside }) => {
      if (regions.some(region => region.id === id)) onCrossing(id, inside);
    });
    return () => {
      stopListening();
      requests.delete(request);
      updateSystem().catch(reportCrash);
    };
  };
};
