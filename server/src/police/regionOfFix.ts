import { isRegionCode, type Point } from '@earshot/protocol';
import { iso1A2Codes } from '@rapideditor/country-coder';

/** The smallest region with phone numbers of its own: Puerto Rico is PR, and Ceuta is ES. */
export const regionOfFix = ({ lat, lng }: Point): string | null =>
  iso1A2Codes([lng, lat]).find(isRegionCode) ?? null;
