import { idSchema, type ErrorReply } from '@earshot/protocol';
import { z } from 'zod';

const STATUS: Record<ErrorReply['code'], number> = {
  invalid: 400,
  wrong_code: 400,
  // Only this may be 401: the phone answers a 401 by signing out.
  signed_out: 401,
  wrong_pin: 403,
  not_found: 404,
  already_registered: 409,
  limit_reached: 409,
  alarm_open: 409,
  pressed_again: 409,
  conflict: 409,
  too_large: 413,
  pin_locked: 429,
  too_many: 429,
  try_later: 503,
};

/** A "no" with a sentence for a person. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: ErrorReply;

  constructor(code: ErrorReply['code'], sentence: string, field?: string) {
    super(sentence);
    this.status = STATUS[code];
    this.reply = { error: sentence, code, ...(field && { fields: { [field]: sentence } }) };
  }
}

export const tryLater = (): Refusal =>
  new Refusal('try_later', 'Earshot could not do that just now. Try again later.');

/** Another account's things answer exactly as missing ones do. */
export const notFound = (thing: string): Refusal =>
  new Refusal('not_found', `That ${thing} was not found.`);

export const found = <Thing>(thing: Thing | null | undefined, name: string): Thing => {
  if (thing === undefined || thing === null) throw notFound(name);
  return thing;
};

export const idParams = z.object({ id: idSchema });
