import type { Status } from '../stores/statusStore';
import type { SettingsPage } from '../types/device.types';

export interface Obstacle {
  title: string;
  consequence: string;
  fixedIn: SettingsPage;
}

type Facts = Pick<Status, 'deniedPermissions' | 'radio' | 'isLocationOn'>;

const NOTHING_WORKS = 'This phone can neither relay alarms nor notice safe places.';

export const bluetoothObstacle = ({ deniedPermissions, radio }: Facts): Obstacle | null => {
  if (deniedPermissions.includes('bluetooth')) {
    return { title: 'Bluetooth is not allowed', consequence: NOTHING_WORKS, fixedIn: 'app' };
  }
  return radio === 'bluetoothOff'
    ? { title: 'Bluetooth is off', consequence: NOTHING_WORKS, fixedIn: 'bluetooth' }
    : null;
};

export const locationObstacle = ({ deniedPermissions, isLocationOn }: Facts): Obstacle | null => {
  const consequence = `${NOTHING_WORKS} An SOS goes out with no location.`;
  if (deniedPermissions.includes('location'))
    return { title: 'Precise location is not allowed', consequence, fixedIn: 'app' };
  if (!isLocationOn) return { title: 'Location is off', consequence, fixedIn: 'location' };
  if (!deniedPermissions.includes('backgroundLocation')) return null;
  return {
    title: 'Location is not set to “Always”',
    consequence: 'With Earshot closed, this phone can neither relay alarms nor notice safe places.',
    fixedIn: 'app',
  };
};

export const notificationObstacle = ({ deniedPermissions }: Facts): Obstacle | null =>
  deniedPermissions.includes('notifications')
    ? {
        title: 'Notifications are not allowed',
        consequence:
          'You will not hear of a press in time to cancel it, or that someone needs you.',
        fixedIn: 'app',
      }
    : null;
