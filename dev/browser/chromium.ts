import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { SetupError } from '../../server/src/core/settings';

const findOnPath = (): string | undefined =>
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name)))
    .find(existsSync);

export const chromiumOptions = (): LaunchOptions => {
  const executablePath = process.env.CHROMIUM_PATH || findOnPath();
  if (!executablePath || !existsSync(executablePath)) {
    throw new SetupError('Chromium was not found.\nPut it on PATH, or name it in CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
};

export const DESKTOP = { viewport: { width: 1440, height: 900 }, timezoneId: 'Europe/London' };
