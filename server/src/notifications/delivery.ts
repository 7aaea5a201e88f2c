import { SECOND, withDeadline, type PushContent } from '@earshot/protocol';
import type { Context } from '../core/context';
import type { Job } from '../core/loop';
import type { SmsOutcome } from '../sms/smsSender';
import { LEASE, claimerFor, nextDeadlineIn, renewLeases, type Claimed, type Lane } from './claims';
import { recordOutcomes, type Outcome } from './outcomes';
import { receiptTokenFor } from './receiptToken';

const GIVE_UP_AFTER = 20 * SECOND;
const RENEW_EVERY = LEASE / 4;

type Send = (context: Context, message: Claimed) => Promise<SmsOutcome>;

const sendText: Send = ({ sms, settings }, message) =>
  sms.send({
    to: message.target,
    text: message.body,
    receiptToken: receiptTokenFor(settings, message),
  });

const sendPush: Send = async ({ push }, { id, target, body }) => {
  const content = JSON.parse(body) as PushContent;
  await (content.type === 'probe'
    ? push.sendToHelpers(target, { id: content.probeId, ...content })
    : push.send(target, { id, ...content }));
  return 'sent';
};

const deliveryJob = (context: Context, lane: Lane, mostInFlight: number, send: Send): Job => {
  const { db, clock, log, metrics } = context;
  const claim = claimerFor(lane);
  const inFlight = new Map<Claimed, Promise<void>>();
  const unrecorded: Outcome[] = [];
  let renewAt = Infinity;

  const attempt = async (message: Claimed): Promise<SmsOutcome> => {
    if (message.isUnwanted) return 'failed';
    try {
      return await withDeadline(clock, GIVE_UP_AFTER, send(context, message), 'failed' as const);
    } catch (err) {
      log.warn({ err, lane }, 'a message was not taken');
      return 'failed';
    }
  };

  const deliver = async (message: Claimed): Promise<void> => {
    const outcome = await attempt(message);
    metrics.sends.inc({ lane, outcome });
    inFlight.delete(message);
    unrecorded.push({ id: message.id, attempts: message.attempts, outcome });
    context.wake();
  };

  // Outcomes stay in memory until the database has them, so an outage repeats as little as it can.
  const keepBooks = async (): Promise<boolean> => {
    const outcomes = [...unrecorded];
    if (outcomes.length > 0) {
      await recordOutcomes(db, outcomes, context.now());
      unrecorded.splice(0, outcomes.length);
    }
    const mustRenew = inFlight.size > 0 && renewAt <= clock.now();
    if (mustRenew) {
      await renewLeases(db, [...inFlight.keys()], context.now());
      renewAt = clock.now() + RENEW_EVERY;
    }
    return mustRenew || outcomes.length > 0;
  };

  return {
    name: `${lane} delivery`,
    deadline: now => nextDeadlineIn(lane, now),
    nextRun(stored) {
      if (unrecorded.length > 0) return 0;
      if (inFlight.size === 0) return stored;
      return inFlight.size < mostInFlight ? Math.min(stored, renewAt) : renewAt;
    },
    async run() {
      const didBookkeeping = await keepBooks();
      const most = mostInFlight - inFlight.size;
      // Other texts go back to the loop first, which lets them through only when no alarm is due.
      if (most === 0 || (didBookkeeping && lane === 'notice')) return didBookkeeping;
      if (inFlight.size === 0) renewAt = clock.now() + RENEW_EVERY;
      const claimed = await claim(db, { now: context.now(), most });
      for (const message of claimed) inFlight.set(message, deliver(message));
      return didBookkeeping || claimed.length > 0;
    },
    async drain() {
      while (inFlight.size + unrecorded.length > 0) {
        await withDeadline(clock, RENEW_EVERY, Promise.all(inFlight.values()), null);
        await keepBooks();
      }
    },
  };
};

/** Delivery is at least once: a crash may repeat a message, and can never lose one. */
export const deliveryJobs = (context: Context): Job[] => [
  deliveryJob(context, 'alarm', 200, sendText),
  deliveryJob(context, 'notice', 50, sendText),
  deliveryJob(context, 'push', 500, sendPush),
];
