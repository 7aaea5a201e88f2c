import { MINUTE } from '@earshot/protocol';
import { LRUCache } from 'lru-cache';
import { spend } from '../core/allowances';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';

const POSTS_PER_CHECK = 20;

/**
 * The only limit on frames: per posting account, never per address (a school shares one) or per
 * button (a stranger could use it up). Each process adds its count to the shared one in blocks, so
 * that the limit does not cost a write for every frame.
 */
export const createPostLimit = (context: Context): ((relayId: string) => Promise<void>) => {
  const uncounted = new LRUCache<string, number>({ max: 20_000 });
  const most = context.settings.FRAME_POSTS_PER_MINUTE;
  return async relayId => {
    const posts = (uncounted.get(relayId) ?? 0) + 1;
    uncounted.set(relayId, posts % POSTS_PER_CHECK);
    if (posts < POSTS_PER_CHECK) return;
    if (await spend(context, { of: ['frames', relayId], most, per: MINUTE }, posts)) return;
    uncounted.set(relayId, POSTS_PER_CHECK - 1);
    throw new Refusal('too_many', 'This account is posting too often. Try again in a minute.');
  };
};
