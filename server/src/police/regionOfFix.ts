import type { Point } from '@earshot/protocol';
import { iso1A2Code } from '@rapideditor/country-coder';

/** By territory, since Puerto Rico's police are not those of the United States. Null at sea. */
export const regionOfFix = ({ lat, lng }: Point): string | null =>
  iso1A2Code([lng, lat], { level: 'territory' });
