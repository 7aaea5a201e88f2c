import { systemClock } from '@earshot/protocol';
import fastify from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import { buildServer } from './app';
import { runCommand } from './core/command';
import { connectDatabase } from './core/database';
import { createLogger } from './core/logger';
import { productionSettingsSchema, readSettings } from './core/settings';
import { createSmtpSender } from './mail/smtpSender';
import { migrateAt } from './migrations';
import { createSocketGateway } from './push/socketGateway';
import { createKannelSender } from './sms/kannelSender';

const LOOP_CONNECTIONS = 6;

/** On a port of its own, so that no proxy rule stands between the metrics and the public. */
const serveMetrics = (registry: Registry, host: string, port: number): Promise<string> => {
  collectDefaultMetrics({ register: registry });
  return fastify()
    .get('/metrics', async (_, reply) =>
      reply.type(registry.contentType).send(await registry.metrics()),
    )
    .listen({ host, port });
};

runCommand(async () => {
  const settings = readSettings(productionSettingsSchema, process.env);
  const url = settings.DATABASE_URL;
  await migrateAt(url);

  const log = createLogger(settings.LOG_LEVEL);
  const clock = systemClock;
  const db = connectDatabase(url, { max: settings.DATABASE_POOL_SIZE });
  const push = await createSocketGateway({ db, clock, log }, url);
  const senders = { sms: createKannelSender(settings), mail: createSmtpSender(settings), push };
  const { api, loop, context } = await buildServer(
    { db, clock, settings, log, ...senders },
    connectDatabase(url, { max: LOOP_CONNECTIONS }),
  );

  if (settings.METRICS_PORT !== undefined) {
    const { registry } = context.metrics;
    const address = await serveMetrics(registry, settings.METRICS_HOST, settings.METRICS_PORT);
    log.info(`Metrics listening at ${address}`);
  }
  await api.listen({ host: settings.HOST, port: settings.PORT });
  loop.start();

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      log.info('finishing the requests and texts in flight');
      void api.close().then(() => process.exit(0));
    });
  }
});
