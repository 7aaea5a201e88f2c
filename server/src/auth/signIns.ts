import { DAY, HOUR, type SignedInPhone } from '@earshot/protocol';
import { sql } from 'kysely';
import { batchedLookUp } from '../core/batching';
import type { Caller, Context } from '../core/context';
import type { Database } from '../core/database';
import { found } from '../core/refusal';
import { hashToken, newToken } from '../core/secrets';
import { plus } from '../core/time';

export const SIGN_IN_LASTS = 365 * DAY;

interface SignIn extends Caller {
  helperOptIn: boolean;
  lastUsedAt: Date;
}

const selectSignIn = batchedLookUp<{ tokenHash: string }, SignIn>(
  { tokenHash: 'text' },
  ({ tokenHash }) => sql`
    select phones.id as phone_id, user_id, last_used_at, helper_opt_in
    from phones join users on users.id = user_id where token_hash = ${tokenHash}`,
);

export const findSignIn = async (context: Context, token: string): Promise<SignIn | null> => {
  const now = context.now();
  const signIn = await selectSignIn(context.db, { tokenHash: hashToken(token) });
  if (!signIn || plus(signIn.lastUsedAt, SIGN_IN_LASTS) <= now) return null;
  // Noting every use would make a write of every request.
  if (plus(signIn.lastUsedAt, HOUR) <= now) {
    await context.db
      .updateTable('phones')
      .set({ lastUsedAt: now })
      .where('id', '=', signIn.phoneId)
      .execute();
  }
  return signIn;
};

/** Signing in again on one device replaces its token, and keeps its inbox. */
export const signPhoneIn = async (
  db: Database,
  phone: { userId: string; deviceId?: string; name: string },
  now: Date,
): Promise<{ phoneId: string; token: string }> => {
  const token = newToken();
  const row = { ...phone, tokenHash: hashToken(token), signedInAt: now, lastUsedAt: now };
  const { id } = await db
    .insertInto('phones')
    .values(row)
    .onConflict(conflict => conflict.columns(['userId', 'deviceId']).doUpdateSet(row))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { phoneId: id, token };
};

export const listPhones = async (db: Database, caller: Caller): Promise<SignedInPhone[]> => {
  const phones = await db
    .selectFrom('phones')
    .select(['id', 'name', 'signedInAt', 'lastUsedAt'])
    .where('userId', '=', caller.userId)
    .orderBy('signedInAt', 'desc')
    .execute();
  return phones.map(phone => ({
    ...phone,
    signedInAt: phone.signedInAt.toISOString(),
    lastUsedAt: phone.lastUsedAt.toISOString(),
    isThisPhone: phone.id === caller.phoneId,
  }));
};

export const signPhoneOut = async ({ db, push }: Context, phone: Caller): Promise<void> => {
  const signedOut = await db
    .deleteFrom('phones')
    .where('id', '=', phone.phoneId)
    .where('userId', '=', phone.userId)
    .returning('userId')
    .executeTakeFirst();
  await push.accountChanged(found(signedOut, 'phone').userId);
};
