import type { Server } from '../../server/src/app';
import { found } from '../../server/src/core/refusal';
import {
  CONTROL_PATH,
  SIMULATOR_PATH,
  controlSchema,
  type ControlState,
} from '../simulator/world/control';
import type { SimulatedClock } from '../simulator/world/simulatedClock';
import type { RecordingMail, RecordingSms } from './recordingSenders';
import { seedIfEmpty } from './seed';
import { eraseRun, readRun, saveClockOffset } from './simulatorRun';

const SHOWN_MESSAGES = 100;

interface StandIns {
  clock: SimulatedClock;
  sms: RecordingSms;
  mail: RecordingMail;
}

/** How the simulator's page sees and steers the server's stand-ins. */
export const controlRoutes = (server: Server, { clock, sms, mail }: StandIns): void => {
  const {
    api,
    loop,
    context: { db },
  } = server;
  const config = { isPublic: true };
  let textOutcome: ControlState['textOutcome'] = 'delivered';
  sms.outcomeFor = () => textOutcome;

  const readState = async (): Promise<ControlState> => ({
    ...found(await readRun(db), 'simulator'),
    clock: clock.setting(),
    textOutcome,
    texts: sms.texts.slice(-SHOWN_MESSAGES),
    mails: mail.mails.slice(-SHOWN_MESSAGES),
  });

  for (const path of ['/', SIMULATOR_PATH.slice(0, -1)]) {
    api.get(path, { config, schema: { hide: true } }, (_, reply) => reply.redirect(SIMULATOR_PATH));
  }

  api.post(
    CONTROL_PATH,
    { config: { ...config, wakesLoopItself: true }, schema: { hide: true, body: controlSchema } },
    async ({ body }) => {
      textOutcome = body.textOutcome ?? textOutcome;
      if (body.startOver) {
        await eraseRun(db);
        sms.texts.length = mail.mails.length = 0;
        clock.set({ offset: 0, pausedAt: null });
        await seedIfEmpty(server, mail);
      }
      if (body.isPaused !== undefined || body.skipMs) {
        const isPaused = body.isPaused ?? clock.setting().pausedAt !== null;
        const realNow = Date.now();
        const offset = clock.now() + (body.skipMs ?? 0) - realNow;
        clock.set({ offset, pausedAt: isPaused ? realNow : null });
        await Promise.all([loop.runDue(), saveClockOffset(db, offset)]);
      }
      return readState();
    },
  );
};
