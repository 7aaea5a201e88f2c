import { DAY, toE164, type IssuedCode, type LinkedOwner } from '@earshot/protocol';
import { sql } from 'kysely';
import { inOwnerTurn, refuseDuringAlarm } from '../account/ownerTurn';
import { spendCodeGuess } from '../core/allowances';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import { Refusal, found } from '../core/refusal';
import { newShortCode, seal } from '../core/secrets';
import { plus } from '../core/time';

// "Has app" is an invitation and never a look-up, so nobody can learn who uses Earshot.

const INVITATION_LASTS = 7 * DAY;

const numbersOf = async (db: Database, ownerId: string): Promise<string[]> => {
  const { rows } = await sql<{ phone: string }>`
    select phone from contacts where owner_id = ${ownerId}
    union select phone from watchers join places on places.id = place_id where owner_id = ${ownerId}
  `.execute(db);
  return rows.map(({ phone }) => phone);
};

/** A link goes with the number that it was made for. */
export const dropUnusedLinks = async (db: Database, ownerId: string): Promise<void> => {
  await db
    .deleteFrom('appLinks')
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`phone <> all(${await numbersOf(db, ownerId)})`)
    .execute();
};

export const invite = (context: Context, ownerId: string, typed: string): Promise<IssuedCode> =>
  inOwnerTurn(context.db, ownerId, async (db, owner) => {
    const wanted = toE164(typed, owner.regionCode);
    const number = (await numbersOf(db, ownerId)).find(known => known === wanted);
    const code = newShortCode();
    const invitation = {
      codeHash: seal(context.settings, 'invitation', code),
      codeExpiresAt: plus(context.now(), INVITATION_LASTS),
    };
    await db
      .insertInto('appLinks')
      .values({ ownerId, phone: found(number, 'contact or watcher'), ...invitation })
      .onConflict(conflict => conflict.columns(['ownerId', 'phone']).doUpdateSet(invitation))
      .execute();
    return { code, expiresAt: invitation.codeExpiresAt.toISOString() };
  });

export const listLinkedOwners = (db: Database, userId: string): Promise<LinkedOwner[]> =>
  db
    .selectFrom('appLinks')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['appLinks.id', 'displayName as name'])
    .where('userId', '=', userId)
    .orderBy('displayName')
    .execute();

export const redeemInvitation = async (
  context: Context,
  userId: string,
  code: string,
): Promise<LinkedOwner> => {
  await spendCodeGuess(context, userId);
  return context.db.transaction().execute(async db => {
    const link = await db
      .updateTable('appLinks')
      .from('users')
      .set({ userId, codeHash: null, codeExpiresAt: null })
      .whereRef('users.id', '=', 'ownerId')
      .where('codeHash', '=', seal(context.settings, 'invitation', code))
      .where('codeExpiresAt', '>', context.now())
      .returning(['appLinks.id', 'ownerId', 'displayName as name'])
      .executeTakeFirst();
    if (!link) throw new Refusal('not_found', 'That code is wrong, used or expired.', 'code');
    if (link.ownerId === userId) {
      throw new Refusal(
        'conflict',
        'That is your own invitation. Send it to the other person.',
        'code',
      );
    }
    return link;
  });
};

/** Either side may end a link. */
export const unlink = async (db: Database, userId: string, id: string): Promise<void> => {
  const link = await db
    .selectFrom('appLinks')
    .select('ownerId')
    .where('id', '=', id)
    .where(sql<boolean>`${userId} in (owner_id, user_id)`)
    .executeTakeFirst();
  if (found(link, 'link').ownerId === userId) await refuseDuringAlarm(db, userId);
  await db.deleteFrom('appLinks').where('id', '=', id).execute();
};
