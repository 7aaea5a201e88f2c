import type { InsideState } from '@earshot/protocol';

export interface Presence {
  state: InsideState;
  since: number;
  lastMatchAt: number | null;
  matchesInARow: number;
  missesInARow: number;
  /** The last scan proved nothing. */
  isPaused: boolean;
}

export interface Presences {
  byPlace: Record<string, Presence>;
}

export const noPresences: Presences = { byPlace: {} };
