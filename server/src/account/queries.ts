import type { Account, AccountChange } from '@earshot/protocol';
import { genSaltSync } from 'bcryptjs';
import type { Caller } from '../core/context';
import type { Database } from '../core/database';
import { found } from '../core/refusal';

// At the usual cost of 10 a phone would spend 2 s of the 10 hashing, and no cost protects 10,000
// values. The HMAC in pin.ts does that.
const PIN_COST = 6;

export const findOrCreateUser = async (
  db: Database,
  kind: 'email' | 'phone',
  address: string,
  now: Date,
): Promise<string> => {
  const { id } = await db
    .insertInto('users')
    .values({ [kind]: address, pinSalt: genSaltSync(PIN_COST), createdAt: now })
    .onConflict(conflict => conflict.column(kind).doUpdateSet({ [kind]: address }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
};

export const readAccount = async (db: Database, { userId, phoneId }: Caller): Promise<Account> => {
  const row = await db
    .selectFrom('users')
    .innerJoin('phones', join => join.on('phones.id', '=', phoneId))
    .leftJoin('policeNumbers', 'policeNumbers.regionCode', 'users.regionCode')
    .select(['users.id', 'email', 'phone', 'displayName', 'users.regionCode', 'timeZone'])
    .select(['helperOptIn', 'pinSalt', 'pinHash', 'pinResetAt', 'placesPhoneId', 'createdAt'])
    .select(['smsNumber as policeNumber', 'deviceId as pushDeviceId'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  const { pinHash, placesPhoneId, ...account } = found(row, 'account');
  return {
    ...account,
    hasPin: pinHash !== null,
    pinResetAt: account.pinResetAt?.toISOString() ?? null,
    watchesPlaces: placesPhoneId === phoneId,
    createdAt: account.createdAt.toISOString(),
  };
};

export const changeAccount = async (
  db: Database,
  userId: string,
  change: AccountChange,
): Promise<void> => {
  if (Object.keys(change).length === 0) return;
  await db.updateTable('users').set(change).where('id', '=', userId).execute();
};
