export const BUTTON_ID_PATTERN = /^[A-Z0-9]{12}$/;

/** Share and invitation codes leave out 0, O, 1, I and L, which people confuse. */
export const SHORT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const SHORT_CODE_LENGTH = 10;

// Spaces, every kind of dash, and the invisible marks that come along with pasted text.
const SEPARATORS = /[\s\-\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212]/g;

/** A button ID or code as it is stored, from the way that someone typed or pasted it. */
export const cleanCode = (typed: string): string =>
  typed.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();

/** A button ID in fours or a short code in fives, for reading aloud. */
export const groupCode = (code: string): string =>
  code.replace(code.length === SHORT_CODE_LENGTH ? /.{5}(?!$)/g : /.{4}(?!$)/g, '$&-');

const APP_LINK_KINDS = ['sign-in', 'invite', 'place', 'button'] as const;
export type AppLinkKind = (typeof APP_LINK_KINDS)[number];

export const appLink = (kind: AppLinkKind, value: string): string => `earshot://${kind}/${value}`;

/** Finds an Earshot link anywhere in `text`, since people paste whole messages. */
export const parseAppLink = (text: string): { kind: AppLinkKind; value: string } | null => {
  const [, name, value] = /earshot:\/\/([a-z-]+)\/([a-z0-9-]+)/i.exec(text) ?? [];
  const kind = APP_LINK_KINDS.find(known => known === name?.toLowerCase());
  return kind && value ? { kind, value } : null;
};
