import { toE164 } from '@earshot/protocol';
import type { Context } from '../core/context';
import { lastTextTo, startTexts, stopTextsLike } from '../notifications/textStops';
import { recordAnswer } from './answers';

/**
 * Only OK, STOP and START, alone, mean anything. Phones reply by themselves ("I'm driving"), and
 * "ok what happened?" is not someone on their way.
 */
export const hearTextReply = async (
  context: Context,
  from: string,
  text: string,
): Promise<void> => {
  // Carriers give the sender with +, with 00 or with neither.
  const phone = toE164(`+${from.replace(/\D/g, '').replace(/^00/, '')}`);
  if (!phone) return;
  const word = text
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}?]/gu, '')
    .toUpperCase();
  if (word === 'START') return startTexts(context.db, phone);

  const last = await lastTextTo(context.db, phone);
  if (last && word === 'STOP') await stopTextsLike(context.db, phone, last);
  if (last?.recipientId && (word === 'OK' || word === 'OKAY')) {
    await recordAnswer(context, last.recipientId);
    context.wake();
  }
};
