import { pinResetJob } from './account/pinReset';
import { accountRoutes } from './account/routes';
import { requireSignIn } from './auth/requireSignIn';
import { authRoutes } from './auth/routes';
import { buttonRoutes } from './buttons/routes';
import { contactRoutes } from './contacts/routes';
import { serveApiDocs } from './core/apiDocs';
import type { Api, Context, ServerParts } from './core/context';
import type { Database } from './core/database';
import { healthRoutes } from './core/health';
import { createApi } from './core/http';
import { createLoop, type Loop } from './core/loop';
import { createMetrics } from './core/metrics';
import { frameRoutes } from './frames/routes';
import { chooseHelpersJob } from './helpers/chooseNearest';
import { openProbesFor } from './helpers/probes';
import { helperRoutes } from './helpers/routes';
import { incidentDeadlinesJob } from './incidents/deadlines';
import { incidentRoutes } from './incidents/routes';
import { liveMapRoutes } from './live-map/routes';
import { deliveryJobs } from './notifications/delivery';
import { recordPushDelivered } from './notifications/outcomes';
import { receiptRoutes } from './notifications/routes';
import { heldNoticesJob } from './places/notices';
import { placeRoutes } from './places/routes';
import { pushRoutes } from './push/routes';
import { purgeJob } from './retention/purges';

export interface Server {
  api: Api;
  /** Not yet started. Closing the API stops it. */
  loop: Loop;
  context: Context;
}

const ROUTES = [
  authRoutes,
  accountRoutes,
  buttonRoutes,
  contactRoutes,
  frameRoutes,
  incidentRoutes,
  liveMapRoutes,
  helperRoutes,
  placeRoutes,
  receiptRoutes,
];

/** With a pool of its own in `loopDb`, an alarm never queues behind a flood of requests. */
export const buildServer = async (
  parts: ServerParts,
  loopDb: Database = parts.db,
): Promise<Server> => {
  const context: Context = {
    ...parts,
    metrics: createMetrics(parts.db),
    now: () => new Date(parts.clock.now()),
    wake: () => loop.wake(),
  };
  const inLoop = { ...context, db: loopDb };
  const loop = createLoop(inLoop, [
    incidentDeadlinesJob(inLoop),
    ...deliveryJobs(inLoop),
    chooseHelpersJob(inLoop),
    heldNoticesJob(inLoop),
    pinResetJob(inLoop),
    purgeJob(inLoop),
  ]);

  const api = await createApi(context);
  api.addHook('onClose', () => loop.stop());
  requireSignIn(api, context);
  await serveApiDocs(api);
  await pushRoutes(api, context, {
    onDelivered: messageId => recordPushDelivered(parts.db, messageId, context.now()),
    openProbesFor: helperId => openProbesFor(parts.db, helperId),
  });
  for (const routes of ROUTES) routes(api, context);
  healthRoutes(api, loop);
  return { api, loop, context };
};
