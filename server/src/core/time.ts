import { SECOND } from '@earshot/protocol';

export const plus = (time: Date, ms: number): Date => new Date(time.getTime() + ms);

export const isDue = (deadline: Date | null, now: Date): boolean =>
  deadline !== null && deadline <= now;

const TOLERATED_SKEW = 5 * SECOND;

/** A time that a phone stamped, on our clock and never in the future. */
export const fromPhoneClock = (stamped: string | null, sentAt: string | null, now: Date): Date => {
  if (stamped === null) return now;
  const skew = sentAt === null ? 0 : now.getTime() - Date.parse(sentAt);
  const shifted = Date.parse(stamped) + (Math.abs(skew) > TOLERATED_SKEW ? skew : 0);
  return new Date(Math.min(shifted, now.getTime()));
};
