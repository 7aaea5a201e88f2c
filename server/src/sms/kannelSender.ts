import { SECOND } from '@earshot/protocol';
import { Pool } from 'undici';
import type { ProductionSettings } from '../core/settings';
import { MOST_SMS_PARTS, countSmsParts, isGsm } from './smsLength';
import type { SmsOutcome, SmsSender } from './smsSender';

const PATIENCE = 15 * SECOND;
const ALL_RECEIPTS = '31';
// The carrier honours this too, so it must outlast a phone that is off for the night.
const VALIDITY_MINUTES = String(12 * 60);

export const RECEIPT_PATH = '/sms/receipts';

/** By the number that Kannel puts for `%d`. */
export const KANNEL_RECEIPTS = new Map<string, SmsOutcome>([
  ['1', 'delivered'],
  ['2', 'failed'],
  ['4', 'sent'],
  ['8', 'sent'],
  ['16', 'failed'],
]);

/** Its code reaches the log, where an operator can tell a wrong password from a missing route. */
class TextRefused extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}

export const createKannelSender = (settings: ProductionSettings): SmsSender => {
  const { origin, pathname, search } = new URL(settings.KANNEL_URL);
  const gateway = new Pool(origin, { headersTimeout: PATIENCE, bodyTimeout: PATIENCE });
  return {
    async send({ to, text, receiptToken }) {
      if (countSmsParts(text) > MOST_SMS_PARTS) throw new TextRefused('TEXT_TOO_LONG');
      const { statusCode, body } = await gateway.request({
        method: 'POST',
        path: pathname + search,
        body: text,
        headers: {
          'Content-Type': 'text/plain; charset=UTF-8',
          'X-Kannel-Username': settings.KANNEL_USERNAME,
          'X-Kannel-Password': settings.KANNEL_PASSWORD,
          'X-Kannel-From': settings.SMS_FROM,
          'X-Kannel-To': to,
          'X-Kannel-Coding': isGsm(text) ? '0' : '2',
          'X-Kannel-Validity': VALIDITY_MINUTES,
          ...(receiptToken && {
            'X-Kannel-DLR-Mask': ALL_RECEIPTS,
            'X-Kannel-DLR-Url': `${settings.PUBLIC_URL}${RECEIPT_PATH}/${receiptToken}?status=%d`,
          }),
        },
      });
      const answer = await body.text();
      if (statusCode === 202) return answer.startsWith('3:') ? 'queued' : 'sent';
      throw new TextRefused(
        answer.startsWith('Authorization') ? 'KANNEL_LOGIN' : `KANNEL_${statusCode}`,
      );
    },
  };
};
