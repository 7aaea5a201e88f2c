import {
  bluetoothObstacle,
  locationObstacle,
  notificationObstacle,
  type Obstacle,
} from '../content/obstacles';
import { useStatus } from './usePhone';

export const useObstacles = (): Record<
  'bluetooth' | 'location' | 'notifications',
  Obstacle | null
> => {
  const facts = {
    deniedPermissions: useStatus('deniedPermissions'),
    radio: useStatus('radio'),
    isLocationOn: useStatus('isLocationOn'),
  };
  return {
    bluetooth: bluetoothObstacle(facts),
    location: locationObstacle(facts),
    notifications: notificationObstacle(facts),
  };
};
