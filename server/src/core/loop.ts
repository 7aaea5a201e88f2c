import { SECOND, type Stop } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Context } from './context';
import { prepared, type Sql } from './database';

/** Work whose deadlines are stored in the database, so that any process can do it. */
export interface Job {
  name: string;
  /** A backlog of it does not make the server unhealthy. */
  isHousekeeping?: boolean;
  /** SQL for the nearest deadline, or null. */
  deadline(now: Sql): Sql;
  /** Moves the deadline by what only this process knows. Infinity means never. */
  nextRun?(stored: number): number;
  /** Claims and handles one batch. False if other processes had taken it all. */
  run(): Promise<boolean>;
  /** Finishes what is in hand, before the process ends. */
  drain?(): Promise<void>;
}

export interface Loop {
  start(): void;
  stop(): Promise<void>;
  wake(): void;
  /** For driving by hand: runs jobs until none is due, and gives the next deadline. */
  runDue(): Promise<number>;
  /** How far past the oldest deadline of any process is, in milliseconds. */
  lateness(): Promise<number>;
}

// The safety net for deadlines that another process stored.
const POLL = SECOND / 2;
const PAUSE_AFTER_FAILURE = SECOND / 4;
const PAUSE_AFTER_LOSING_A_CLAIM = 10;

export const createLoop = ({ db, clock, log, metrics }: Context, jobs: Job[]): Loop => {
  const running = new Map<Job, Promise<void>>();
  const pausedUntil = new Map<Job, number>();
  let isStarted = false;
  let isWoken = false;
  let turning: Promise<void> | undefined;
  let cancelSleep: Stop | undefined;

  const selectDeadlines = prepared<{ now: Date }, { deadlines: (Date | null)[] }>(
    ({ now }) =>
      sql`select array[${sql.join(jobs.map(job => sql`(${job.deadline(now)})`))}] as deadlines`,
  );
  const readDeadlines = async (): Promise<number[]> => {
    const [row] = await selectDeadlines(db, { now: new Date(clock.now()) });
    return row?.deadlines.map(deadline => deadline?.getTime() ?? Infinity) ?? [];
  };

  const run = async (job: Job): Promise<void> => {
    try {
      if (!(await job.run())) pausedUntil.set(job, clock.now() + PAUSE_AFTER_LOSING_A_CLAIM);
    } catch (err) {
      log.error({ err, job: job.name }, 'job failed');
      metrics.jobFailures.inc({ job: job.name });
      pausedUntil.set(job, clock.now() + PAUSE_AFTER_FAILURE);
    }
    running.delete(job);
    wake();
  };

  // Jobs run side by side, so that a slow one delays no other.
  const startDueJobs = async (): Promise<number> => {
    const wasRunning = new Set(running.keys());
    const deadlines = await readDeadlines();
    const now = clock.now();
    let next = Infinity;
    jobs.forEach((job, index) => {
      if (wasRunning.has(job) || running.has(job)) return;
      const stored = deadlines[index] ?? Infinity;
      const at = Math.max(job.nextRun?.(stored) ?? stored, pausedUntil.get(job) ?? 0);
      if (at > now) {
        next = Math.min(next, at);
        return;
      }
      if (stored <= now) metrics.lateness.observe({ job: job.name }, (now - stored) / SECOND);
      running.set(job, run(job));
    });
    return next;
  };

  const turn = async (): Promise<void> => {
    let next: number;
    do {
      isWoken = false;
      next = await startDueJobs().catch((err: unknown) => {
        log.error({ err }, 'deadlines could not be read');
        isWoken = false;
        return clock.now() + PAUSE_AFTER_FAILURE;
      });
    } while (isWoken && isStarted);
    turning = undefined;
    if (isStarted) cancelSleep = clock.after(Math.min(Math.max(next - clock.now(), 0), POLL), wake);
  };

  const wake = (): void => {
    if (!isStarted) return;
    isWoken = true;
    cancelSleep?.();
    turning ??= turn();
  };

  return {
    wake,
    start() {
      isStarted = true;
      wake();
    },
    async stop() {
      if (!isStarted) return;
      isStarted = false;
      cancelSleep?.();
      await turning;
      await Promise.all(running.values());
      await Promise.allSettled(jobs.map(job => job.drain?.()));
    },
    async runDue() {
      for (;;) {
        const next = await startDueJobs();
        if (running.size === 0) return next;
        await Promise.all(running.values());
      }
    },
    async lateness() {
      const urgent = (await readDeadlines()).filter((_, index) => !jobs[index]?.isHousekeeping);
      return Math.max(0, clock.now() - Math.min(...urgent));
    },
  };
};
