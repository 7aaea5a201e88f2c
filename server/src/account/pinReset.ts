import { DAY, MINUTE, type PinReset } from '@earshot/protocol';
import { sql } from 'kysely';
import { spendSignInCode } from '../auth/signInCodes';
import type { Caller, Context } from '../core/context';
import type { Job } from '../core/loop';
import { plus } from '../core/time';
import { requireRealPin, sealPin } from './pin';
import { readAccount } from './queries';

// The mailbox is on the same phone, so a code alone must not be enough to take an alarm back.
const RESET_WAIT = DAY;

export const requestPinReset = async (
  context: Context,
  caller: Caller,
  { code, pinHash }: PinReset,
): Promise<void> => {
  const { email, phone } = await readAccount(context.db, caller);
  await spendSignInCode(context, email ?? phone ?? '', code);
  await context.db
    .updateTable('users')
    .set({
      resetPinHash: sealPin(context, caller.userId, pinHash),
      pinResetAt: plus(context.now(), RESET_WAIT),
    })
    .where('id', '=', caller.userId)
    .execute();
};

export const stopPinReset = async (
  context: Context,
  userId: string,
  pinHash: string,
): Promise<void> => {
  await requireRealPin(context, userId, pinHash);
  await context.db
    .updateTable('users')
    .set({ resetPinHash: null, pinResetAt: null })
    .where('id', '=', userId)
    .execute();
};

/** A reset that falls due during an alarm waits for its end. */
export const pinResetJob = (context: Context): Job => ({
  name: 'PIN resets',
  deadline: () => sql`select min(pin_reset_at) from users`,
  async run() {
    const now = context.now();
    await sql`
      update users set pin_hash = reset_pin_hash, duress_pin_hash = null, pin_misses = 0,
        pin_locked_until = null, reset_pin_hash = null, pin_reset_at = null
      where pin_reset_at <= ${now} and not exists (
        select from incidents where owner_id = users.id and closed_at is null and source <> 'drill')
    `.execute(context.db);
    await context.db
      .updateTable('users')
      .set({ pinResetAt: plus(now, MINUTE) })
      .where('pinResetAt', '<=', now)
      .execute();
    return true;
  },
});
