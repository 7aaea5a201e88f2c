import { MINUTE, repeatEvery, SECOND, type Stop } from '@earshot/protocol';
import { toByteArray } from 'base64-js';
import type { BleError, Device as Advertiser, ScanOptions } from 'react-native-ble-plx';
import type { Device, Radio, RadioListener, RadioState } from '../types/device.types';
import type { Bluetooth, RadioObstacle } from './bluetooth';
import type { BuildSettings } from './buildSettings';
import type { StayAwake } from './stayAwake';

// Android ignores a sixth start within 30 s, and demotes a scan that has run for 10 min.
const BETWEEN_STARTS = 7 * SECOND;
const AFTER_FAILURE = 30 * SECOND;
const RENEW_AFTER = 4 * MINUTE;
// A start resolves even when it fails. The error follows, through the listener.
const PROVEN_AFTER = SECOND;
// No event tells of a changed permission, or of location being switched off.
const REVIEW_EVERY = 5 * SECOND;

const BALANCED_SCAN_MODE = 1;
const OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: BALANCED_SCAN_MODE };

const OBSTACLE_BY_ERROR: Record<number, RadioObstacle> = {
  100: 'unsupported',
  101: 'unauthorized',
  102: 'bluetoothOff',
  601: 'locationOff',
};

type Needs = Pick<Device, 'clock' | 'platform' | 'background'> &
  Pick<BuildSettings, 'buttonServiceUuid'> & { stayAwake: StayAwake };

export const createRadio = (
  bluetooth: Bluetooth,
  { clock, platform, background, buttonServiceUuid, stayAwake }: Needs,
): Radio => {
  const listeners = new Set<RadioListener>();
  let state: RadioState = 'starting';
  let lastFailure: RadioObstacle | null = null;
  let stopScan: Stop | null = null;
  let stopResting: Stop | null = null;
  let stopReviewing: Stop | null = null;

  const report = (next: RadioState): void => {
    if (next === state) return;
    state = next;
    listeners.forEach(listener => listener.onState(next));
  };

  const restFor = (ms: number): void => {
    stopResting?.();
    stopResting = clock.after(ms, () => {
      stopResting = null;
      void review();
    });
  };

  const halt = (): void => {
    stopScan?.();
    stopScan = null;
  };

  const fail = ({ errorCode }: BleError): void => {
    lastFailure = OBSTACLE_BY_ERROR[errorCode] ?? 'failed';
    halt();
    if (lastFailure === 'failed') restFor(AFTER_FAILURE);
    report(lastFailure);
  };

  const hear = (error: BleError | null, advertiser: Advertiser | null): void => {
    if (error) return fail(error);
    report('scanning');
    const serviceData = advertiser?.serviceData?.[buttonServiceUuid];
    if (!serviceData) return;
    stayAwake();
    listeners.forEach(listener =>
      listener.onAdvertisement(toByteArray(serviceData), advertiser.rssi),
    );
  };

  const start = (): void => {
    const manager = bluetooth.manager();
    // A second start would leak the first scan.
    halt();
    const timers = [clock.after(PROVEN_AFTER, () => report('scanning'))];
    // An iPhone has neither limit, and may be suspended before a timer fires.
    if (platform === 'android') {
      restFor(BETWEEN_STARTS);
      timers.push(clock.after(RENEW_AFTER, start));
    }
    stopScan = () => {
      timers.forEach(stop => stop());
      manager.stopDeviceScan().catch(() => {});
    };
    manager.startDeviceScan([buttonServiceUuid], OPTIONS, hear).catch(fail);
  };

  const review = async (): Promise<void> => {
    const obstacle = await bluetooth.findObstacle();
    if (listeners.size === 0) return;
    if (obstacle) {
      halt();
      report(obstacle);
    } else if (!stopScan) {
      if (!stopResting) start();
      // A failure stays on show until a scan has proved it over.
      if (state !== lastFailure) report('starting');
    }
  };

  bluetooth.onSwitched(() => {
    // Any switch ends the scan, even one that is over before the review looks.
    halt();
    void review();
  });
  background.onVisibilityChange(() => void review());

  return {
    scan(listener) {
      listeners.add(listener);
      listener.onState(state);
      stopReviewing ??= repeatEvery(clock, REVIEW_EVERY, () => void review());
      void review();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stopReviewing?.();
        stopReviewing = null;
        halt();
        state = 'starting';
      };
    },
  };
};
