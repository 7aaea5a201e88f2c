import { DAY, isHelping, type HelpResponse, type Point } from '@earshot/protocol';
import { spendOrRefuse } from '../core/allowances';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import { Refusal } from '../core/refusal';
import { enqueue, pushTo } from '../notifications/outbox';
import { lockHelpRequest } from './queries';

// Accepting reveals where someone in danger is, and helpers are unvetted.
const ACCEPTS_PER_DAY = 3;

const noLongerNeeded = (): Refusal => new Refusal('conflict', 'Help is no longer needed.');

export const respondToRequest = (
  context: Context,
  helperId: string,
  id: string,
  { status }: HelpResponse,
): Promise<void> =>
  context.db.transaction().execute(async db => {
    const request = await lockHelpRequest(db, helperId, id);
    if (!request.isNeeded) throw noLongerNeeded();
    if (status === 'arrived' && !isHelping(request)) {
      throw new Refusal('conflict', 'Accept the request first.');
    }
    if (status === 'accepted' && !isHelping(request)) {
      await spendOrRefuse(
        { ...context, db },
        { of: ['accepts', helperId], most: ACCEPTS_PER_DAY, per: DAY },
        `You can accept ${ACCEPTS_PER_DAY} requests a day. If someone is in danger, call the police.`,
      );
    }
    await db
      .updateTable('helpRequests')
      .set({ status, ...(status === 'declined' && { lastLat: null, lastLng: null }) })
      .where('id', '=', id)
      .execute();
    if (request.hiddenAt === null && status !== request.status) {
      const { ownerId } = request;
      await enqueue(db, [pushTo(ownerId, ownerId, { type: 'refresh' })], context.now());
    }
  });

/** Only the newest position is kept, and only between Accept and the close. */
export const shareHelperPosition = (
  pool: Database,
  helperId: string,
  id: string,
  { lat, lng }: Point,
): Promise<void> =>
  pool.transaction().execute(async db => {
    const request = await lockHelpRequest(db, helperId, id);
    if (!request.isNeeded || !isHelping(request)) throw noLongerNeeded();
    await db
      .updateTable('helpRequests')
      .set({ lastLat: lat, lastLng: lng })
      .where('id', '=', id)
      .execute();
  });
