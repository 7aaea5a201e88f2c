import { SECOND } from '@earshot/protocol';

const LONGEST_WAIT = 15 * SECOND;

export const retryDelay = (earlierFailures: number): number =>
  Math.min(SECOND * 2 ** earlierFailures, LONGEST_WAIT);
