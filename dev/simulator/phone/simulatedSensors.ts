import { SECOND, TEST_FLAG, encodeFrame, pointAt, repeatEvery, stopAll } from '@earshot/protocol';
import type { Device, RadioState, TimedFix } from '../../../mobile/src/types/device.types';
import {
  BUTTONS,
  BUTTON_NAMES,
  ORIGIN,
  RANGE_M,
  TRANSMITTERS,
  type TransmitterName,
} from '../world/cast';
import { metresApart } from '../world/worldStore';
import type { RunningPhone } from './runningPhone';

const ACCURACY_M = 8;

/** What a phone at its spot on the plan would hear and measure. */
export const simulateSensors = (
  phone: RunningPhone,
): Pick<Device, 'radio' | 'locator' | 'wifi' | 'beacons'> => {
  const { id, world, clock, handset, watch } = phone;

  const canLocate = (): boolean => {
    const { isLocationOn, permissions } = handset();
    return (
      isLocationOn &&
      Boolean(permissions.location && (permissions.backgroundLocation || phone.isInHand()))
    );
  };

  const locate = (): TimedFix | null =>
    canLocate()
      ? {
          ...pointAt(ORIGIN, world.getState().positions[id]),
          accuracyM: ACCURACY_M,
          at: clock.now(),
        }
      : null;

  const radioState = (): RadioState => {
    const { permissions, platform, isBluetoothOn, isLocationOn } = handset();
    if (!permissions.bluetooth || (platform === 'android' && !permissions.location))
      return 'unauthorized';
    if (!isBluetoothOn) return 'bluetoothOff';
    return platform === 'android' && !isLocationOn ? 'locationOff' : 'scanning';
  };

  const within = (metres: number) =>
    (Object.keys(TRANSMITTERS) as TransmitterName[])
      .filter(name => metresApart(world.getState(), id, name) <= metres)
      .map(name => TRANSMITTERS[name]);

  const wifiNames = (): string[] | null =>
    handset().platform === 'android' && handset().isWifiOn && canLocate()
      ? within(RANGE_M.wifi).flatMap(({ ssid }) => ssid ?? [])
      : null;

  const beaconsInRange = () => within(RANGE_M.beacon).flatMap(({ beacon }) => beacon ?? []);
  const canHearBeacons = (): boolean => radioState() === 'scanning' && canLocate();

  return {
    radio: {
      scan({ onAdvertisement, onState }) {
        const listen = (): void => {
          for (const name of BUTTON_NAMES) {
            const { until, isTest, ...frame } = world.getState().buttons[name];
            const metres = metresApart(world.getState(), id, name);
            if (radioState() !== 'scanning' || clock.now() >= until || metres > RANGE_M.button)
              continue;
            const bytes = encodeFrame({
              ...BUTTONS[name],
              ...frame,
              flags: isTest ? TEST_FLAG : 0,
            });
            onAdvertisement(bytes, Math.round(-50 - 1.5 * metres));
          }
        };
        onState(radioState());
        return stopAll([
          watch(radioState, onState),
          watch(() => world.getState().buttons, listen),
          repeatEvery(clock, SECOND / 2, listen),
        ]);
      },
    },
    locator: {
      locate: async () => locate(),
      isSwitchedOn: async () => handset().isLocationOn,
      watch(onFix) {
        const report = (): void => {
          const fix = locate();
          if (fix) onFix(fix);
        };
        return stopAll([clock.after(0, report), repeatEvery(clock, SECOND, report)]);
      },
    },
    wifi: { scan: async () => wifiNames(), cachedNames: async () => wifiNames() ?? [] },
    beacons: {
      scan: async () => (canHearBeacons() ? beaconsInRange() : null),
      monitor: (regions, onCrossing) =>
        stopAll(
          regions.map(({ id: regionId, ...region }) =>
            watch(
              () =>
                beaconsInRange().some(beacon => JSON.stringify(beacon) === JSON.stringify(region)),
              isInside =>
                handset().platform === 'ios' && canHearBeacons() && onCrossing(regionId, isInside),
            ),
          ),
        ),
    },
  };
};
