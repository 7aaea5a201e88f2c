import { SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH } from '@earshot/protocol';
import { customAlphabet } from 'nanoid';
import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import type { Settings } from './settings';

/** 130 bits, in letters and digits alone so that no messaging app cuts a link short. */
export const newToken: () => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  22,
);

export const newShortCode: () => string = customAlphabet(SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH);

export const hashToken = (token: string): string => hash('sha256', token, 'hex');

/** For secrets short enough to guess: a copy of the database alone cannot test a guess. */
export const seal = ({ APP_SECRET }: Settings, ...parts: string[]): string =>
  createHmac('sha256', APP_SECRET).update(JSON.stringify(parts)).digest('hex');

export const isSameSecret = (given: string, known: string | null | undefined): boolean =>
  timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', known ?? '', 'buffer')) &&
  Boolean(known);
