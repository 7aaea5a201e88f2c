import { buildServer } from '../../server/src/app';
import { connectDatabase } from '../../server/src/core/database';
import { createLogger } from '../../server/src/core/logger';
import { settingsSchema } from '../../server/src/core/settings';
import { migrateAt } from '../../server/src/migrations';
import { createSocketGateway } from '../../server/src/push/socketGateway';
import { REPLY_SECRET, SIMULATOR_PATH } from '../simulator/world/control';
import { createSimulatedClock } from '../simulator/world/simulatedClock';
import { controlRoutes } from './controlRoutes';
import type { Pages } from './pages';
import { createRecordingMail, createRecordingSms } from './recordingSenders';
import { seedIfEmpty } from './seed';
import { claimForSimulator, readRun } from './simulatorRun';

interface DevServer {
  address: string;
  stop(): Promise<void>;
}

/** The real server, with recording senders and a clock that can be moved on. */
export const startDevServer = async (databaseUrl: string, pages: Pages): Promise<DevServer> => {
  const db = connectDatabase(databaseUrl);
  await claimForSimulator(db);
  await migrateAt(databaseUrl);

  const clock = createSimulatedClock((await readRun(db))?.clockOffset);
  const log = createLogger('warn');
  const senders = { sms: createRecordingSms(clock), mail: createRecordingMail(clock) };
  const push = await createSocketGateway({ db, clock, log }, databaseUrl);
  const settings = settingsSchema.parse({
    PUBLIC_URL: pages.origin,
    APP_SECRET: 'a secret that only the simulator uses',
    SMS_REPLY_SECRET: REPLY_SECRET,
  });
  const server = await buildServer({ db, clock, log, push, settings, ...senders });
  controlRoutes(server, { clock, ...senders });
  await seedIfEmpty(server, senders.mail);
  await server.api.ready();
  pages.shareWith(server.api);
  server.loop.start();

  return {
    address: pages.origin + SIMULATOR_PATH,
    async stop() {
      pages.close();
      await server.api.close();
      push.close();
      await db.destroy();
    },
  };
};
