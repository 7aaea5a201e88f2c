import { randomUUID } from 'node:crypto';
import { SECOND } from '@earshot/protocol';
import { localDatabaseUrl } from '../../dev/server/databases';
import { createRecordingMail, createRecordingSms } from '../../dev/server/recordingSenders';
import { buildServer } from '../../server/src/app';
import { connectDatabase } from '../../server/src/core/database';
import { createLogger } from '../../server/src/core/logger';
import { settingsSchema } from '../../server/src/core/settings';
import { migrate } from '../../server/src/migrations';
import { START, createFakeClock } from './fakeClock';
import { createPushQueue } from './pushQueue';

export const TEST_SETTINGS = {
  PUBLIC_URL: 'https://earshot.example',
  APP_SECRET: 'a secret that only these tests use',
  SMS_REPLY_SECRET: 'replies-in-tests-only',
};

/**
 * The real routes and rules on a fake clock, with their rows in temporary tables. Races need more
 * than that one connection, and give the address of a throw-away database.
 */
export const startMemoryServer = async (
  settings: Record<string, string> = {},
  databaseUrl?: string,
) => {
  const clock = createFakeClock();
  const db = databaseUrl
    ? connectDatabase(databaseUrl)
    : connectDatabase(localDatabaseUrl(), { max: 1, options: '-c search_path=pg_temp' });
  // The migrator looks for its table in every schema, other tests' included.
  await migrate(db, `migrations_${randomUUID().slice(0, 8)}`);

  const logLines: string[] = [];
  const parts = {
    db,
    clock,
    sms: createRecordingSms(clock),
    mail: createRecordingMail(clock),
    push: createPushQueue(),
    settings: settingsSchema.parse({ ...TEST_SETTINGS, ...settings }),
    log: createLogger('info', { write: line => void logLines.push(line) }),
  };
  const server = await buildServer(parts);
  await server.api.ready();

  /** Stops at each stored deadline on the way. */
  const advance = async (ms: number) => {
    const end = clock.now() + ms;
    for (let next = await server.loop.runDue(); clock.now() < end;) {
      await clock.advance(Math.min(next, end) - clock.now());
      next = await server.loop.runDue();
    }
  };

  return {
    ...parts,
    ...server,
    logLines,
    advance,
    /** Moves on to this many seconds after the start of the test. */
    at: (seconds: number) => advance(START + Math.round(seconds * SECOND) - clock.now()),
    async stop() {
      await server.api.close();
      await db.destroy();
    },
  };
};

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;
