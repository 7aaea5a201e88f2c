import { SECOND, withDeadline, type PushContent } from '@earshot/protocol';
import { sql } from 'kysely';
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

const laneJobs = (context: Context, lane: Lane, mostInFlight: number, send: Send): Job[] => {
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

  const sending: Job = {
    name: `${lane} delivery`,
    deadline: now => nextDeadlineIn(lane, now),
    nextRun: stored => (inFlight.size < mostInFlight ? stored : Infinity),
    async run() {
      const now = context.now();
      // After an outage, the leases on these may have run out.
      const heldIds = [...inFlight.keys(), ...unrecorded].map(({ id }) => id);
      const claimed = await claim(db, { now, most: mostInFlight - inFlight.size, heldIds });
      if (inFlight.size === 0) renewAt = now.getTime() + RENEW_EVERY;
      for (const message of claimed) inFlight.set(message, deliver(message));
      return claimed.length > 0;
    },
  };

  // A job of its own, so that a free place is filled without waiting for it. Outcomes stay in
  // memory until the database has them, so an outage repeats as little as it can.
  const bookkeeping: Job = {
    name: `${lane} bookkeeping`,
    deadline: () => sql`null`,
    nextRun() {
      if (unrecorded.length > 0) return 0;
      return inFlight.size > 0 ? renewAt : Infinity;
    },
    async run() {
      const outcomes = [...unrecorded];
      if (outcomes.length > 0) await recordOutcomes(db, outcomes, context.now());
      unrecorded.splice(0, outcomes.length);
      if (inFlight.size > 0 && renewAt <= clock.now()) {
        await renewLeases(db, [...inFlight.keys()], context.now());
        renewAt = clock.now() + RENEW_EVERY;
      }
      return true;
    },
    async drain() {
      while (inFlight.size + unrecorded.length > 0) {
        await withDeadline(clock, RENEW_EVERY, Promise.all(inFlight.values()), null);
        await bookkeeping.run();
      }
    },
  };
  return [sending, bookkeeping];
};

/** Delivery is at least once: a crash may repeat a message, and can never lose one. */
export const deliveryJobs = (context: Context): Job[] => [
  ...laneJobs(context, 'alarm', 200, sendText),
  ...laneJobs(context, 'notice', 100, sendText),
  ...laneJobs(context, 'push', 500, sendPush),
];
