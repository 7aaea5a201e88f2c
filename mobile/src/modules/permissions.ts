import type Notifee from '@notifee/react-native';
import type { Linking } from 'react-native';
import type * as Prompts from 'react-native-permissions';
import type { Device, PermissionName, Permissions } from '../types/device.types';

type SystemPermissions = Record<Exclude<PermissionName, 'notifications'>, Prompts.Permission[]>;

export const SYSTEM_PERMISSIONS: Record<Device['platform'], SystemPermissions> = {
  android: {
    bluetooth: ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'],
    // Android ignores a request for fine location that comes without coarse.
    location: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
    backgroundLocation: ['android.permission.ACCESS_BACKGROUND_LOCATION'],
    camera: ['android.permission.CAMERA'],
  },
  ios: {
    bluetooth: ['ios.permission.BLUETOOTH'],
    location: ['ios.permission.LOCATION_WHEN_IN_USE'],
    backgroundLocation: ['ios.permission.LOCATION_ALWAYS'],
    camera: ['ios.permission.CAMERA'],
  },
};

const ANDROID_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

interface Libraries {
  prompts: typeof Prompts;
  notifee: typeof Notifee;
  linking: typeof Linking;
}

export const createPermissions = (
  { prompts, notifee, linking }: Libraries,
  { platform }: Pick<Device, 'platform'>,
): Permissions => {
  // Android calls a permission unavailable when its version is too old to need it.
  const allows = (status: Prompts.PermissionStatus): boolean =>
    status === 'granted' || (platform === 'android' && status === 'unavailable');

  const isGranted = async (name: PermissionName): Promise<boolean> => {
    if (name === 'notifications') return allows((await prompts.checkNotifications()).status);
    const statuses = await prompts.checkMultiple(SYSTEM_PERMISSIONS[platform][name]);
    if (!Object.values(statuses).every(allows)) return false;
    if (name === 'backgroundLocation') return isGranted('location');
    // With Precise Location off, fixes are kilometres wide and beacons cannot be heard.
    if (name === 'location' && platform === 'ios')
      return (await prompts.checkLocationAccuracy()) === 'full';
    return true;
  };

  const request = async (name: PermissionName): Promise<boolean> => {
    // Asked for directly, "always" is refused by Android, and reported as granted too early by iOS.
    if (name === 'backgroundLocation' && !(await request('location'))) return false;
    if (name === 'notifications') await prompts.requestNotifications(['alert', 'sound']);
    else await prompts.requestMultiple(SYSTEM_PERMISSIONS[platform][name]);
    // The request's own answer misleads: iOS says "unavailable" when Bluetooth is merely off.
    return isGranted(name);
  };

  return {
    isGranted: name => isGranted(name).catch(() => false),
    request: name => request(name).catch(() => false),
    isBatteryRestricted: async () =>
      platform === 'android' && notifee.isBatteryOptimizationEnabled(),
    // iOS lets an app open only its own page, and some makers of Android leave pages out.
    openSettings: page =>
      platform === 'ios' || page === 'app'
        ? prompts.openSettings()
        : linking.sendIntent(ANDROID_PAGES[page]).catch(() => prompts.openSettings()),
  };
};
