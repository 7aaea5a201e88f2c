import { toE164 } from '@earshot/protocol';
import { sql } from 'kysely';
import type { Context } from '../core/context';
import { lastTextTo, startTexts, stopTextsLike } from '../notifications/textStops';
import { recordAnswer } from './answers';

// An "arrived at school" that comes between an alarm and its OK must not swallow the answer.
const isAboutAnIncident = sql<boolean>`recipient_id is not null`;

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

  const last = await lastTextTo(context.db, phone, word === 'STOP' ? undefined : isAboutAnIncident);
  if (last && word === 'STOP') await stopTextsLike(context.db, phone, last);
  if (last?.recipientId && (word === 'OK' || word === 'OKAY')) {
    await recordAnswer(context, last.recipientId);
    context.wake();
  }
};
