import { SECOND } from '@earshot/protocol';
import type BackgroundActions from 'react-native-background-actions';
import type { Device } from '../types/device.types';
import { RELAY_SERVICE } from './background';

// iOS gives a woken app about 10 s, and about 30 s if it asks.
const AWAKE_FOR = 25 * SECOND;

/** Asks an iPhone for the time to post what it was woken for, on a slow network too. */
export type StayAwake = () => void;

export const createStayAwake = (
  service: typeof BackgroundActions,
  { clock, platform, reportCrash }: Pick<Device, 'clock' | 'platform' | 'reportCrash'>,
): StayAwake => {
  let awake: Promise<void> | null = null;
  return () => {
    if (platform === 'android' || awake) return;
    const over = new Promise<void>(resolve => clock.after(AWAKE_FOR, resolve));
    awake = over.then(() => void (awake = null));
    service.start(() => over, RELAY_SERVICE).catch(reportCrash);
  };
};
