import type DeviceInfo from 'react-native-device-info';
import type * as Localize from 'react-native-localize';
import type { Identity } from '../types/device.types';

// The library gives "UN" for Latin America, and other areas that are no country as numbers.
const COUNTRY = /^(?!UN)[A-Z]{2}$/;

interface Libraries {
  deviceInfo: typeof DeviceInfo;
  localize: typeof Localize;
}

export const createIdentity = ({ deviceInfo, localize }: Libraries): Identity => ({
  deviceId: () => deviceInfo.getUniqueId(),
  modelName: () => deviceInfo.getModel(),
  regionCode: () => COUNTRY.exec(localize.getCountry())?.[0] ?? null,
  timeZone: () => localize.getTimeZone(),
});
