import type { Destination } from '../types/destination.types';
import type { PermissionName, RadioState } from '../types/device.types';

export type NeededPermission = Exclude<PermissionName, 'camera'>;

/** What is true of this run of the app. None of it is stored. */
export interface Status {
  /** Undefined until the keychain has been read. */
  token: string | null | undefined;
  isVisible: boolean;
  isOnline: boolean;
  /** The server's clock minus ours. */
  clockOffset: number;
  radio: RadioState | 'off';
  worksInBackground: boolean;
  deniedPermissions: NeededPermission[];
  isLocationOn: boolean;
  isBatteryRestricted: boolean;
  /** Why the server refused the last PIN typed for an alarm. */
  pinProblem: string | null;
  destination: Destination | null;
}

export const firstStatus: Status = {
  token: undefined,
  isVisible: false,
  isOnline: true,
  clockOffset: 0,
  radio: 'off',
  worksInBackground: false,
  deniedPermissions: [],
  isLocationOn: true,
  isBatteryRestricted: false,
  pinProblem: null,
  destination: null,
};
