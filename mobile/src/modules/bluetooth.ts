import type { BleManager, BleManagerOptions, State } from 'react-native-ble-plx';
import type { Device, RadioState } from '../types/device.types';

export type RadioObstacle = Exclude<RadioState, 'scanning'>;

/** What the button scan and the beacon scan share. */
export interface Bluetooth {
  /** Only for use once there is no obstacle: making the manager prompts on an iPhone. */
  manager(): BleManager;
  /** Why a scan would hear nothing now, or null. Never prompts or rejects. */
  findObstacle(): Promise<RadioObstacle | null>;
  onSwitched(listener: () => void): void;
}

const OBSTACLES: Record<`${State}`, RadioObstacle | null> = {
  PoweredOn: null,
  PoweredOff: 'bluetoothOff',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
  Resetting: 'starting',
  Unknown: 'starting',
};

// With both of these, iOS relaunches the app for a button. We hold no connection to restore.
const RESTORATION: BleManagerOptions = {
  restoreStateIdentifier: 'app.earshot.relay',
  restoreStateFunction: () => {},
};

export const createBluetooth = (
  Manager: typeof BleManager,
  { platform, permissions, locator }: Pick<Device, 'platform' | 'permissions' | 'locator'>,
): Bluetooth => {
  const listeners: (() => void)[] = [];
  let made: BleManager | null = null;

  const manager = (): BleManager => {
    if (!made) {
      made = new Manager(RESTORATION);
      made.onStateChange(() => listeners.forEach(listener => listener()));
    }
    return made;
  };

  const inspect = async (): Promise<RadioObstacle | null> => {
    if (!(await permissions.isGranted('bluetooth'))) return 'unauthorized';
    const obstacle = OBSTACLES[await manager().state()];
    if (obstacle || platform === 'ios') return obstacle;
    // Without location, Android lets a scan run on and silently withholds its results.
    if (!(await permissions.isGranted('location'))) return 'unauthorized';
    return (await locator.isSwitchedOn()) ? null : 'locationOff';
  };

  return {
    manager,
    findObstacle: () => inspect().catch(() => 'failed'),
    onSwitched: listener => void listeners.push(listener),
  };
};
