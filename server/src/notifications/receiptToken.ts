import { isSameSecret, seal } from '../core/secrets';
import type { Settings } from '../core/settings';
import type { Attempt } from './claims';

/** Receipts are unsigned, so the address that they come to must be unguessable. */
export const receiptTokenFor = (settings: Settings, { id, attempts }: Attempt): string =>
  `${id}x${attempts}x${seal(settings, 'receipt', id, String(attempts)).slice(0, 32)}`;

export const readReceiptToken = (settings: Settings, token: string): Attempt | null => {
  const [id = '', attempts] = token.split('x');
  const attempt = { id, attempts: Number(attempts) };
  return isSameSecret(token, receiptTokenFor(settings, attempt)) ? attempt : null;
};
