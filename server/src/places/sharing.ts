import {
  DAY,
  placeMatchSchema,
  shortCodeSchema,
  type IssuedCode,
  type PlaceMatch,
} from '@earshot/protocol';
import { spendCodeGuess } from '../core/allowances';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { newShortCode, seal } from '../core/secrets';
import { plus } from '../core/time';
import { readPlace } from './queries';

const SHARE_LASTS = 30 * DAY;
const codeSchema = shortCodeSchema('place');

/** The code holds a copy of the matching data: no name, owner or watchers, and no later edit. */
export const sharePlace = async (
  context: Context,
  ownerId: string,
  placeId: string,
): Promise<IssuedCode> => {
  const match = placeMatchSchema.parse(await readPlace(context.db, ownerId, placeId));
  const code = newShortCode();
  const expiresAt = plus(context.now(), SHARE_LASTS);
  await context.db
    .insertInto('placeShares')
    .values({ codeHash: seal(context.settings, 'place', code), placeId, match, expiresAt })
    .execute();
  return { code, expiresAt: expiresAt.toISOString() };
};

export const readSharedPlace = async (
  context: Context,
  userId: string,
  typed: string,
): Promise<PlaceMatch> => {
  await spendCodeGuess(context, userId);
  const share = await context.db
    .selectFrom('placeShares')
    .select('match')
    .where('codeHash', '=', seal(context.settings, 'place', codeSchema.safeParse(typed).data ?? ''))
    .where('expiresAt', '>', context.now())
    .executeTakeFirst();
  if (!share) throw new Refusal('not_found', 'That code is wrong or has expired.', 'code');
  return share.match;
};
