import { z } from 'zod';
import {
  BUTTON_ID_PATTERN,
  SHORT_CODE_LENGTH,
  cleanCode,
  parseAppLink,
  type AppLinkKind,
} from '../codes';
import { LIMITS } from '../limits';
import { isRegionCode, toE164 } from '../phoneNumber';

const PASTED_TEXT_MAX = 1000;

/** Text from a person. Overlong input is refused before any cleaning is spent on it. */
export const typedText = (missing: string): z.ZodString =>
  z.string(missing).max(PASTED_TEXT_MAX, { error: 'That is too long.', abort: true });

export const timeSchema = z.string().meta({ format: 'date-time' });

export const idSchema = z.guid('That is not a valid ID.').toLowerCase();

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

// Names go into texts, where a web address would pass for a link of ours. "J.Smith" and
// "St.Mary" are names, so a bare domain counts only with a path or a well-known ending.
const WEB_ADDRESS =
  /:\/\/|\bwww\.|[^\s.]\.[a-z]{2,}\/|\d+\.\d+\.\d+\.\d+|[^\s.]\.(?:com|net|org|info|biz|app|dev|xyz|top|site|online|link|live|help|shop|club|click|page|gov|edu|(?!jr|sr)[a-z]{2})(?![a-z\u00C0-\u024F])/i;
// eslint-disable-next-line no-control-regex -- they are what it removes
const UNPRINTABLE = /[\u0000-\u001F\u007F-\u009F\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const LONE_SURROGATE = /^[\uD800-\uDFFF]$/;

const cleanName = (typed: string): string =>
  Array.from(typed.normalize('NFC').replace(/\s+/g, ' ').replace(UNPRINTABLE, ''))
    .filter(character => !LONE_SURROGATE.test(character))
    .join('')
    .trim();

export const optionalNameSchema = (noun: string): z.ZodString =>
  typedText(`Enter a ${noun}.`)
    .overwrite(cleanName)
    .refine(
      name => Array.from(name).length <= LIMITS.nameLength,
      `Keep the ${noun} to ${LIMITS.nameLength} characters.`,
    )
    .refine(
      name => !WEB_ADDRESS.test(name),
      `The ${noun} looks like a web address. Remove it, or put a space after the dot.`,
    );

export const nameSchema = (noun: string): z.ZodString =>
  optionalNameSchema(noun).min(1, `Enter a ${noun}.`);

/** Whether PostgreSQL's text can hold it unchanged. */
export const isStorable = (text: string): boolean =>
  Array.from(text).every(character => character !== '\0' && !LONE_SURROGATE.test(character));

export const typedPhoneSchema = typedText('Enter a phone number.');

/** National numbers are read as numbers of `regionCode`. */
export const phoneNumberSchema = (regionCode?: string | null): z.ZodType<string, string> =>
  typedPhoneSchema.transform((typed, context) => {
    const e164 = toE164(typed, regionCode);
    if (e164) return e164;
    context.addIssue(
      typed.trim()
        ? 'Check the phone number. Start with + and the country code if it is abroad.'
        : 'Enter a phone number.',
    );
    return z.NEVER;
  });

export const regionCodeSchema = typedText('Choose a region.')
  .trim()
  .toUpperCase()
  .refine((code): boolean => isRegionCode(code), 'The region must be a country code, such as GB.');

const codeOrLink = (kind: AppLinkKind, missing: string): z.ZodString =>
  typedText(missing).overwrite(typed => {
    const link = parseAppLink(typed);
    return cleanCode(link?.kind === kind ? link.value : typed);
  });

export const buttonIdSchema = codeOrLink('button', 'Enter the button ID.').regex(
  BUTTON_ID_PATTERN,
  'A button ID has 12 letters and digits.',
);

export const shortCodeSchema = (kind: 'invite' | 'place'): z.ZodString =>
  codeOrLink(kind, 'Enter the code.').regex(
    new RegExp(`^[A-Z0-9]{${SHORT_CODE_LENGTH}}$`),
    `A code has ${SHORT_CODE_LENGTH} letters and digits.`,
  );

export const pinHashSchema = typedText('Enter your PIN.');
export const pinProofSchema = z.object({ pinHash: pinHashSchema }, 'Enter your PIN.');

export const issuedCodeSchema = z.object({ code: z.string(), expiresAt: timeSchema });
export type IssuedCode = z.infer<typeof issuedCodeSchema>;
