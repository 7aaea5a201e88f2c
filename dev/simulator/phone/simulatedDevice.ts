import { formatCoordinates, stopAll, type Stop } from '@earshot/protocol';
import type { Device, PermissionName } from '../../../mobile/src/types/device.types';
import { PHONES } from '../world/cast';
import type { RunningPhone } from './runningPhone';
import { simulateNetwork, type Wire } from './simulatedNetwork';
import { simulateSensors } from './simulatedSensors';

/** What differs between a browser and a test in Node. */
interface Host extends Pick<
  Device,
  'serverUrl' | 'storage' | 'reportCrash' | 'StreetMap' | 'QrScanner'
> {
  wire: Wire;
  /** What the keychain holds until the app changes it. */
  firstToken?: string;
  announce(text: string): void;
}

const KEYCHAIN = 'keychain';

export const simulateDevice = (
  phone: RunningPhone,
  { wire, firstToken, announce, ...host }: Host,
): Device => {
  const { id, world, clock, handset, change } = phone;
  const { storage } = host;

  const isGranted = async (name: PermissionName): Promise<boolean> => {
    const { permissions } = handset();
    return Boolean(permissions[name] && (name !== 'backgroundLocation' || permissions.location));
  };

  const handOver = async (to: string, text: string): Promise<void> =>
    world.setState(({ handovers }) => ({
      handovers: [...handovers.slice(-50), { phone: id, to, text, at: clock.now() }],
    }));

  const deliver =
    (slot: 'tapped' | 'openedLink') =>
    (listener: (value: string) => void): Stop => {
      const take = (value: string | null): void => {
        if (value === null) return;
        change({ [slot]: null });
        listener(value);
      };
      take(handset()[slot]);
      return phone.watch(() => handset()[slot], take);
    };

  const noticesBut = (noticeId: string) =>
    handset().notices.filter(notice => notice.id !== noticeId);

  return {
    ...host,
    ...simulateSensors(phone),
    clock,
    platform: handset().platform,
    network: simulateNetwork(phone, wire),
    identity: {
      deviceId: async () => id,
      modelName: () => (handset().platform === 'ios' ? 'iPhone' : PHONES[id].model),
      regionCode: () => 'GB',
      timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    permissions: {
      isGranted,
      request(name) {
        const asked = { [name]: true, ...(name === 'backgroundLocation' && { location: true }) };
        change({ permissions: { ...asked, ...handset().permissions } });
        return isGranted(name);
      },
      isBatteryRestricted: async () => false,
      openSettings: page => handOver('Settings', `The ${page} page. Here, use the switches above.`),
    },
    background: {
      keepAlive: async () => (await isGranted('bluetooth')) && isGranted('backgroundLocation'),
      release: async () => {},
      isAppVisible: phone.isInHand,
      onVisibilityChange(listener) {
        // Changing a permission means a visit to the system's settings, and a return.
        const stopPermissions = phone.watch(
          () => handset().permissions,
          () => [false, phone.isInHand()].forEach(isVisible => listener(isVisible)),
        );
        const stopHand = phone.watch(phone.isInHand, listener);
        return stopAll([stopPermissions, stopHand]);
      },
    },
    keychain: {
      readToken: async () => ((await storage.getItem(KEYCHAIN)) ?? firstToken) || null,
      saveToken: token => storage.setItem(KEYCHAIN, token),
      clearToken: () => storage.setItem(KEYCHAIN, ''),
    },
    notices: {
      announce,
      show: async notice => change({ notices: [notice, ...noticesBut(notice.id)] }),
      dismiss: async noticeId => change({ notices: noticesBut(noticeId) }),
      vibrate: () => change({ buzzes: handset().buzzes + 1 }),
      onTap: deliver('tapped'),
    },
    links: {
      onOpen: deliver('openedLink'),
      call: number => handOver('Dialler', number),
      composeText: (numbers, body) => handOver('Messages app', `To ${numbers.join(', ')}: ${body}`),
      showDirections: to => handOver('Maps app', `Directions to ${formatCoordinates(to)}`),
    },
    share: message => handOver('Share sheet', message),
  };
};
