import { SECOND, type Stop } from '@earshot/protocol';
import type DeviceInfo from 'react-native-device-info';
import type Geolocation from 'react-native-geolocation-service';
import type { GeoError, GeoPosition } from 'react-native-geolocation-service';
import type { Device, Locator, TimedFix } from '../types/device.types';

const GIVE_UP_AFTER = 20 * SECOND;
const RESTART_AFTER = 5 * SECOND;
const BEGINS_WITHIN = 10 * SECOND;
const WATCH_MAX_AGE = 10 * SECOND;
const PERMISSION_DENIED = 1;

// Without the last two, Android opens a dialog, or fails when there is no screen to open it on.
const PRECISE_AND_SILENT = {
  accuracy: { android: 'high', ios: 'best' },
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

// Core Location's "none" is -1, and with any other filter iOS may suspend the app.
const NO_DISTANCE_FILTER = { android: 0, ios: -1 };

interface Watcher {
  onFix(fix: TimedFix): void;
  onRefused?(): void;
}

interface Libraries {
  geolocation: typeof Geolocation;
  deviceInfo: typeof DeviceInfo;
}

export const createLocator = (
  { geolocation, deviceInfo }: Libraries,
  { clock, platform }: Pick<Device, 'clock' | 'platform'>,
): Locator => {
  const watchers = new Set<Watcher>();
  let stopWatch: Stop | null = null;
  let isBeginning = false;
  let newest: TimedFix | null = null;

  const publish = ({ coords }: GeoPosition, measuredAt: number): void => {
    // iOS marks a position that it does not know with a negative accuracy.
    if (coords.accuracy < 0) return;
    const at = Math.min(Math.round(measuredAt), clock.now());
    const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, at };
    if (!newest || at >= newest.at) newest = fix;
    [...watchers].forEach(watcher => watcher.onFix(fix));
  };

  const stopIfUnwanted = (): void => {
    if (watchers.size > 0 || isBeginning) return;
    stopWatch?.();
    stopWatch = null;
  };

  const onError = ({ code }: GeoError): void => {
    // iOS keeps trying by itself. On Android an error means that the watch never began.
    if (platform === 'android') {
      stopWatch?.();
      stopWatch = clock.after(RESTART_AFTER, startWatch);
    }
    if (platform === 'android' || code === PERMISSION_DENIED) {
      watchers.forEach(watcher => watcher.onRefused?.());
    }
    stopIfUnwanted();
  };

  const onBegun = (): void => {
    isBeginning = false;
    stopIfUnwanted();
  };

  const startWatch = (): void => {
    let previous = { arrivedAt: Infinity, lag: 0 };
    const onPosition = (position: GeoPosition): void => {
      // Satellite time looks old on a phone whose clock is fast. Fixes that keep pace are live.
      const arrivedAt = clock.now();
      const lag = arrivedAt - position.timestamp;
      const keepsPace =
        arrivedAt - previous.arrivedAt >= SECOND / 2 && Math.abs(lag - previous.lag) < SECOND / 2;
      previous = { arrivedAt, lag };
      publish(position, keepsPace ? arrivedAt : position.timestamp);
      onBegun();
    };
    const id = geolocation.watchPosition(onPosition, onError, {
      ...PRECISE_AND_SILENT,
      distanceFilter: NO_DISTANCE_FILTER[platform],
      interval: 2 * SECOND,
      fastestInterval: SECOND,
    });
    // Android begins a watch after a check of its own. Cleared before that, it would run for ever.
    isBeginning = platform === 'android';
    const stopWaiting = clock.after(BEGINS_WITHIN, onBegun);
    stopWatch = () => {
      isBeginning = false;
      stopWaiting();
      geolocation.clearWatch(id);
    };
  };

  /** A watch opens with the system's last fix, however old, so each watcher names its limit. */
  const join = (maxAgeMs: number, { onFix, onRefused }: Watcher): Stop => {
    const watcher: Watcher = {
      onFix: fix => clock.now() - fix.at <= maxAgeMs && onFix(fix),
      onRefused,
    };
    watchers.add(watcher);
    if (!stopWatch) startWatch();
    return () => {
      watchers.delete(watcher);
      stopIfUnwanted();
    };
  };

  // Through the watch, since an iPhone in the background answers no single request.
  const awaitFix = (maxAgeMs: number): Promise<TimedFix | null> =>
    new Promise(resolve => {
      const finish = (fix: TimedFix | null): void => {
        leave();
        stopWaiting();
        resolve(fix);
      };
      const leave = join(maxAgeMs, { onFix: finish, onRefused: () => finish(null) });
      const stopWaiting = clock.after(GIVE_UP_AFTER, () => finish(null));
      // Answers at once if any app had a fix lately.
      geolocation.getCurrentPosition(
        position => publish(position, position.timestamp),
        () => {},
        { ...PRECISE_AND_SILENT, maximumAge: maxAgeMs, timeout: SECOND },
      );
    });

  return {
    locate: async maxAgeMs =>
      newest && Math.abs(clock.now() - newest.at) <= maxAgeMs
        ? newest
        : awaitFix(maxAgeMs).catch(() => null),
    watch: onFix => join(WATCH_MAX_AGE, { onFix }),
    isSwitchedOn: () => deviceInfo.isLocationEnabled(),
  };
};
