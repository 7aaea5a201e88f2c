import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from './database';

export interface Metrics {
  registry: Registry;
  lateness: Histogram<'job'>;
  jobFailures: Counter<'job'>;
  sends: Counter<'lane' | 'outcome'>;
  sockets: Gauge;
}

export const createMetrics = (db: Database): Metrics => {
  const registry = new Registry();
  const registers = [registry];
  registry.registerMetric(
    new Gauge({
      name: 'earshot_outbox_depth',
      help: 'Messages that are waiting, in flight or to be retried',
      labelNames: ['lane'],
      registers: [],
      async collect(): Promise<void> {
        for (const lane of ['alarm', 'notice', 'push'] as const) {
          const waiting = await db
            .selectFrom('notifications')
            .select(({ fn }) => fn.countAll<string>().as('count'))
            .where('lane', '=', lane)
            .where('dueAt', 'is not', null)
            .executeTakeFirst()
            // The other metrics matter most when the database is down.
            .catch(() => undefined);
          this.set({ lane }, Number(waiting?.count));
        }
      },
    }),
  );
  return {
    registry,
    lateness: new Histogram({
      name: 'earshot_lateness_seconds',
      help: 'How long after its deadline a job started',
      labelNames: ['job'],
      buckets: [0.01, 0.05, 0.25, 1, 5, 15, 60],
      registers,
    }),
    jobFailures: new Counter({
      name: 'earshot_job_failures_total',
      help: 'Runs of a job that failed and will be repeated',
      labelNames: ['job'],
      registers,
    }),
    sends: new Counter({
      name: 'earshot_sends_total',
      help: 'Attempts to hand a message to a gateway, by what the gateway answered',
      labelNames: ['lane', 'outcome'],
      registers,
    }),
    sockets: new Gauge({ name: 'earshot_sockets', help: 'Connected phones', registers }),
  };
};
