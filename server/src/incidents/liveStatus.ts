import type { IncidentState, IncidentSummary, LiveStatus } from '@earshot/protocol';

export interface StatusFacts {
  source: IncidentSummary['source'];
  state: IncidentState;
  forced: boolean;
  pinAt: Date | null;
}

/** Only the real PIN earns an all-clear. It is also the only thing that unsets `forced`. */
export const liveStatusOf = ({ source, state, forced, pinAt }: StatusFacts): LiveStatus => {
  if (source === 'drill') return 'drill';
  if (state === 'expired') return 'noSignal';
  if (forced) return 'forced';
  if (state === 'pending' || state === 'active') return 'needsHelp';
  return pinAt ? 'allClear' : 'unconfirmed';
};
