import { MINUTE, SECOND, withDeadline } from '@earshot/protocol';
import type WifiManager from 'react-native-wifi-reborn';
import type { WifiEntry } from 'react-native-wifi-reborn';
import type { Device, Wifi } from '../types/device.types';

const THROTTLE = { scans: 4, window: 2 * MINUTE };
const GIVE_UP_AFTER = 15 * SECOND;
const HIDDEN_NAME = '(hidden SSID)';

const NO_WIFI: Wifi = { scan: async () => null, cachedNames: async () => [] };

const namesByStrength = (entries: WifiEntry[]): string[] => {
  const named = entries.filter(entry => entry.SSID !== HIDDEN_NAME);
  return [...new Set(named.sort((a, b) => b.level - a.level).map(entry => entry.SSID))];
};

export const createWifi = (
  manager: typeof WifiManager,
  { clock, platform }: Pick<Device, 'clock' | 'platform'>,
): Wifi => {
  if (platform === 'ios') return NO_WIFI;
  let recentScans = 0;
  let underWay: Promise<string[] | null> | null = null;

  const scanAfresh = async (): Promise<string[] | null> => {
    if (recentScans >= THROTTLE.scans) return null;
    const cached = await manager.loadWifiList();
    recentScans += 1;
    clock.after(THROTTLE.window, () => (recentScans -= 1));

    const entries = await manager.reScanAndLoadWifiList();
    // A refused scan resolves with a sentence, whatever its type says.
    if (!Array.isArray(entries)) return null;
    // Far from any network the list is truly empty, and leaving a lone house must still count.
    if (entries.length === 0) return (await manager.isEnabled()) ? [] : null;
    // A failed scan returns the old list.
    const newestCached = Math.max(...cached.map(entry => entry.timestamp));
    const fresh = entries.filter(entry => entry.timestamp > newestCached);
    return fresh.length > 0 ? namesByStrength(fresh) : null;
  };

  return {
    scan() {
      underWay ??= withDeadline(clock, GIVE_UP_AFTER, scanAfresh(), null)
        .catch(() => null)
        .finally(() => (underWay = null));
      return underWay;
    },
    cachedNames: () => manager.loadWifiList().then(namesByStrength, () => []),
  };
};
