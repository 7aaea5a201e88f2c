import { MINUTE, type PinChange } from '@earshot/protocol';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import { Refusal, tryLater } from '../core/refusal';
import { isSameSecret, seal } from '../core/secrets';
import { plus } from '../core/time';
import { inOwnerTurn, refuseDuringAlarm, type Owner } from './ownerTurn';

const MISSES_UNTIL_LOCK = 5;
const LOCKED_FOR = 15 * MINUTE;

export type PinKind = 'real' | 'duress';

export const sealPin = ({ settings }: Context, userId: string, pinHash: string): string =>
  seal(settings, 'pin', userId, pinHash);

const lockedSentence = (until: Date, now: Date): string =>
  `Too many wrong PINs. Try again in ${Math.ceil((until.getTime() - now.getTime()) / MINUTE)} min.`;

/** Says which of the two PINs it is, or refuses. */
export const identifyPin = async (
  context: Context,
  userId: string,
  pinHash: string,
): Promise<PinKind> => {
  const now = context.now();
  const sealed = sealPin(context, userId, pinHash);
  // The refusal is returned and not thrown, so that the miss is committed.
  const verdict = await inOwnerTurn(context.db, userId, async (db, owner) => {
    if (owner.pinLockedUntil && owner.pinLockedUntil > now) {
      return new Refusal('pin_locked', lockedSentence(owner.pinLockedUntil, now));
    }
    const isReal = isSameSecret(sealed, owner.pinHash);
    const isDuress = isSameSecret(sealed, owner.duressPinHash);
    const misses = isReal || isDuress ? 0 : owner.pinMisses + 1;
    const pinLockedUntil = misses === MISSES_UNTIL_LOCK ? plus(now, LOCKED_FOR) : null;
    await db
      .updateTable('users')
      .set({ pinMisses: misses % MISSES_UNTIL_LOCK, pinLockedUntil })
      .where('id', '=', userId)
      .execute();
    if (pinLockedUntil) return new Refusal('wrong_pin', lockedSentence(pinLockedUntil, now));
    if (misses > 0) return new Refusal('wrong_pin', 'That PIN is wrong.');
    return isReal ? 'real' : 'duress';
  });
  if (verdict instanceof Refusal) throw verdict;
  return verdict;
};

/** The duress PIN seems right here too, but the request fails as it would in an outage. */
export const requireRealPin = async (
  context: Context,
  userId: string,
  pinHash: string | undefined,
): Promise<void> => {
  if (pinHash === undefined) throw new Refusal('wrong_pin', 'Enter your PIN.');
  if ((await identifyPin(context, userId, pinHash)) === 'duress') throw tryLater();
};

/** A change that takes the PIN, and that is refused during an alarm. */
export const guardedChange = async <Result>(
  context: Context,
  userId: string,
  pinHash: string | undefined,
  change: (db: Database, owner: Owner) => Promise<Result>,
): Promise<Result> => {
  await requireRealPin(context, userId, pinHash);
  return inOwnerTurn(context.db, userId, async (db, owner) => {
    await refuseDuringAlarm(db, userId);
    return change(db, owner);
  });
};

const setFirstPin = (context: Context, userId: string, sealed: string): Promise<boolean> =>
  inOwnerTurn(context.db, userId, async (db, owner) => {
    if (owner.pinHash !== null) return false;
    await refuseDuringAlarm(db, userId);
    await db.updateTable('users').set({ pinHash: sealed }).where('id', '=', userId).execute();
    return true;
  });

export const changePin = async (
  context: Context,
  userId: string,
  kind: PinKind,
  { pinHash, currentPinHash }: PinChange,
): Promise<void> => {
  const sealed = sealPin(context, userId, pinHash);
  if (kind === 'real' && (await setFirstPin(context, userId, sealed))) return;
  await guardedChange(context, userId, currentPinHash, (db, owner) => {
    if (sealed === (kind === 'real' ? owner.duressPinHash : owner.pinHash)) {
      throw new Refusal('invalid', 'Your PIN and your duress PIN must differ.', 'pinHash');
    }
    const change =
      kind === 'real'
        ? { pinHash: sealed, resetPinHash: null, pinResetAt: null }
        : { duressPinHash: sealed };
    return db.updateTable('users').set(change).where('id', '=', userId).execute();
  });
};

export const removeDuressPin = async (
  context: Context,
  userId: string,
  pinHash: string,
): Promise<void> => {
  await guardedChange(context, userId, pinHash, db =>
    db.updateTable('users').set({ duressPinHash: null }).where('id', '=', userId).execute(),
  );
};
