import { DAY, HOUR, LIMITS, MINUTE } from '@earshot/protocol';
import { sql } from 'kysely';
import { customAlphabet } from 'nanoid';
import { spend, spendOrRefuse } from '../core/allowances';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { hashToken, isSameSecret, newToken, seal } from '../core/secrets';
import { plus } from '../core/time';

export const SIGN_IN_LINK_PATH = '/auth/link';

const CODE_LASTS = 10 * MINUTE;
const GUESSES_PER_CODE = 5;
const WRONG_GUESSES_PER_DAY = 20;

const newCode = customAlphabet('0123456789', LIMITS.signInCodeDigits);

/** An address is an email address or an E.164 number. */
export const isEmail = (address: string): boolean => address.includes('@');

// No limit is on the address alone, or a stranger could use it up.
const spendRequest = async (
  context: Context,
  address: string,
  requester: string,
): Promise<void> => {
  const tooOften = 'Too many codes were asked for. Use the last one, or try again in an hour.';
  await spendOrRefuse(context, { of: ['codes', address, requester], most: 5, per: HOUR }, tooOften);
  if (isEmail(address)) return;
  const noTexts = 'No more sign-in texts can be sent today. Try again tomorrow.';
  const most = context.settings.SIGN_IN_TEXTS_PER_DAY;
  const share = Math.ceil(most / 10);
  await spendOrRefuse(
    context,
    { of: ['sign-in texts', requester], most: share, per: DAY },
    noTexts,
  );
  await spendOrRefuse(context, { of: ['sign-in texts'], most, per: DAY }, noTexts);
};

// Sent directly: in the outbox the code would be stored in the clear.
const deliver = async (context: Context, to: string, code: string, link: string): Promise<void> => {
  const headline = `${code} is your Earshot code`;
  if (isEmail(to)) {
    return context.mail.send({
      to,
      subject: headline,
      text: `${headline}. It works once, for 10 minutes.\n\nOr open this link on your phone:\n${link}\n\nIf you did not ask for it, ignore this message.\n`,
    });
  }
  const outcome = await context.sms.send({ to, text: `${headline}. Or open ${link}` });
  if (outcome === 'failed') throw new Error('The gateway refused the text.');
};

export const sendSignInCode = async (
  context: Context,
  address: string,
  requester: string,
): Promise<void> => {
  await spendRequest(context, address, requester);
  const code = newCode();
  const linkToken = newToken();
  await context.db
    .insertInto('signInCodes')
    .values({
      address,
      codeHash: seal(context.settings, 'code', address, code),
      linkHash: hashToken(linkToken),
      expiresAt: plus(context.now(), CODE_LASTS),
    })
    .execute();
  const link = `${context.settings.PUBLIC_URL}${SIGN_IN_LINK_PATH}/${linkToken}`;
  await deliver(context, address, code, link).catch((err: unknown) => {
    context.log.error({ err }, 'a sign-in code could not be sent');
    throw new Refusal('try_later', 'The code could not be sent. Try again in a moment.');
  });
};

const spendByLinkHash = async (context: Context, linkHash: string): Promise<string | undefined> => {
  const spent = await context.db
    .deleteFrom('signInCodes')
    .where('linkHash', '=', linkHash)
    .where('expiresAt', '>', context.now())
    .returning('address')
    .executeTakeFirst();
  return spent?.address;
};

/** Gives the address that the link was sent to. */
export const spendSignInLink = async (context: Context, linkToken: string): Promise<string> => {
  const address = await spendByLinkHash(context, hashToken(linkToken));
  if (address) return address;
  throw new Refusal('wrong_code', 'That link has expired or was already used. Ask for a new one.');
};

export const spendSignInCode = async (
  context: Context,
  address: string,
  code: string,
): Promise<void> => {
  // Counted before comparing, and refunded if right, so that racing guesses gain nothing.
  const wrongGuesses = { of: ['wrong codes', address], most: WRONG_GUESSES_PER_DAY, per: DAY };
  if (!(await spend(context, wrongGuesses))) {
    throw new Refusal('too_many', 'Too many wrong codes today. Open the link instead.', 'code');
  }
  const candidates = await context.db
    .updateTable('signInCodes')
    .set({ guesses: sql`guesses + 1` })
    .where('address', '=', address)
    .where('guesses', '<', GUESSES_PER_CODE)
    .returning(['codeHash', 'linkHash'])
    .execute();
  const sealed = seal(context.settings, 'code', address, code);
  const match = candidates.find(({ codeHash }) => isSameSecret(sealed, codeHash));
  if (!match || !(await spendByLinkHash(context, match.linkHash))) {
    throw new Refusal('wrong_code', 'That code is wrong or has expired.', 'code');
  }
  await spend(context, wrongGuesses, -1);
};
