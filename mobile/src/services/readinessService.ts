import type { NeededPermission } from '../stores/statusStore';
import type { PermissionName } from '../types/device.types';
import type { PhoneBase } from '../types/phone.types';
import { runWhile } from './runWhile';

export interface Readiness {
  /** Asks the system again what is allowed and switched on. */
  check(): Promise<void>;
  ask(permission: PermissionName): Promise<boolean>;
}

const NEEDED: NeededPermission[] = ['bluetooth', 'location', 'backgroundLocation', 'notifications'];

export const watchReadiness = (
  { device, stores, server, detach }: PhoneBase,
  hasBackgroundWork: () => boolean,
): Readiness => {
  const { permissions, background } = device;
  const { status } = stores;

  const check = async (): Promise<void> => {
    const [isLocationOn, isBatteryRestricted, ...granted] = await Promise.all([
      device.locator.isSwitchedOn(),
      permissions.isBatteryRestricted(),
      ...NEEDED.map(name => permissions.isGranted(name)),
    ]);
    const deniedPermissions = NEEDED.filter((_, index) => !granted[index]);
    status.setState({ deniedPermissions, isLocationOn, isBatteryRestricted });
    status.setState({ worksInBackground: hasBackgroundWork() && (await background.keepAlive()) });
  };

  status.setState({ isVisible: background.isAppVisible() });
  background.onVisibilityChange(isVisible => status.setState({ isVisible }));
  device.network.onConnectionChange(isOnline => status.setState({ isOnline }));
  // A switch in the quick settings changes the radio without the app ever leaving the screen.
  status.subscribe((now, before) => {
    if (now.radio !== before.radio || (now.isVisible && !before.isVisible)) detach(check());
  });
  runWhile([...Object.values(stores), server], hasBackgroundWork, () => {
    detach(check());
    return () => detach(background.release());
  });
  detach(check());

  return { check, ask: permission => permissions.request(permission).finally(check) };
};
