import type { NativeConfig } from 'react-native-config';
import { z } from 'zod';
import type { Device } from '../types/device.types';

export interface BuildSettings {
  serverUrl: string;
  hasMapsKey: boolean;
  sentryDsn: string | null;
  /** In the lower-case, 128-bit form by which advertisements name it. */
  buttonServiceUuid: string;
  beaconUuid: string;
}

const settingsSchema = z.object({
  SERVER_URL: z.string().regex(/^https?:\/\/\S+$/),
  GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
  GOOGLE_MAPS_IOS_KEY: z.string().optional(),
  SENTRY_DSN: z.string().optional(),
  BUTTON_SERVICE_UUID: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{4}$/)
    .default('fff0'),
  BEACON_UUID: z.guid().toLowerCase().default('4f6437a7-e8eb-427d-bb03-952204b9f71d'),
});

/** Throws at launch, naming the setting: a build that cannot relay must not look as if it can. */
export const readBuildSettings = (
  config: NativeConfig,
  platform: Device['platform'],
): BuildSettings => {
  const filledIn = Object.entries(config).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(filledIn));
  if (error) {
    const names = error.issues.map(issue => issue.path.join('.')).join(', ');
    throw new Error(`Correct ${names} in mobile/.env, and build the app again.`);
  }
  return {
    serverUrl: data.SERVER_URL.replace(/\/+$/, ''),
    hasMapsKey: Boolean(
      platform === 'ios' ? data.GOOGLE_MAPS_IOS_KEY : data.GOOGLE_MAPS_ANDROID_KEY,
    ),
    sentryDsn: data.SENTRY_DSN ?? null,
    buttonServiceUuid: `0000${data.BUTTON_SERVICE_UUID}-0000-1000-8000-00805f9b34fb`,
    beaconUuid: data.BEACON_UUID,
  };
};
