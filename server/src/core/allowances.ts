import { HOUR } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Context } from './context';
import { prepared } from './database';
import { Refusal } from './refusal';
import { seal } from './secrets';
import { plus } from './time';

/** A limit that all server processes share. Its period starts with the first use. */
export interface Allowance {
  /** What is limited, and for whom. Stored only as a keyed hash. */
  of: string[];
  most: number;
  per: number;
}

const addSpending = prepared<
  { key: string; amount: number; now: Date; resetsAt: Date },
  { spent: number }
>(
  ({ key, amount, now, resetsAt }) => sql`
    insert into allowances as a (key, spent, resets_at) values (${key}, ${amount}, ${resetsAt})
    on conflict (key) do update set
      spent = excluded.spent + case when a.resets_at > ${now} then a.spent else 0 end,
      resets_at = case when a.resets_at > ${now} then a.resets_at else excluded.resets_at end
    returning spent`,
);

/** Says whether the allowance covers it. A negative amount is a refund. */
export const spend = async (
  context: Context,
  allowance: Allowance,
  amount = 1,
): Promise<boolean> => {
  const now = context.now();
  const [row] = await addSpending(context.db, {
    key: seal(context.settings, ...allowance.of),
    amount,
    now,
    resetsAt: plus(now, allowance.per),
  });
  return row !== undefined && row.spent <= allowance.most;
};

export const spendOrRefuse = async (
  context: Context,
  allowance: Allowance,
  sentence: string,
): Promise<void> => {
  if (!(await spend(context, allowance))) throw new Refusal('too_many', sentence);
};

/** Each look-up of a share or invitation code counts as a guess. */
export const spendCodeGuess = (context: Context, userId: string): Promise<void> =>
  spendOrRefuse(
    context,
    { of: ['code guesses', userId], most: 20, per: HOUR },
    'Too many codes were tried. Try again in an hour.',
  );
