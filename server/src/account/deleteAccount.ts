import type { Context } from '../core/context';
import { detachUnsentTexts } from '../notifications/outbox';
import { guardedChange } from './pin';

/** All of the account goes by cascade. Fixes that it relayed for others stay, without its id. */
export const deleteAccount = async (
  context: Context,
  userId: string,
  pinHash: string,
): Promise<void> => {
  await guardedChange(context, userId, pinHash, async db => {
    await detachUnsentTexts(db, userId, context.now());
    await db.deleteFrom('users').where('id', '=', userId).execute();
  });
  await context.push.accountChanged(userId);
};
