import { isInSight, type Observation, type PlaceMatch } from '@earshot/protocol';

export interface LabelledPlace {
  name: string;
  floorLabel: string | null;
  match: PlaceMatch;
}

// A beacon's range is shorter than a network's, and a floor says more than a name alone.
const precision = ({ match, floorLabel }: LabelledPlace): number =>
  (match.kind === 'beacon' ? 2 : 0) + (floorLabel ? 1 : 0);

/** Of all the names that a phone saw, only those of the owner's own places are kept. */
export const hintsFor = (
  seen: Observation,
  ownersPlaces: LabelledPlace[],
): { floorHint: string | null; wifiHints: string[] } => {
  const inSight = ownersPlaces.filter(({ match }) => isInSight(match, seen));
  const [best] = inSight.toSorted((a, b) => precision(b) - precision(a));
  return {
    floorHint: best ? `Near ${[best.name, best.floorLabel].filter(Boolean).join(', ')}` : null,
    wifiHints: inSight.flatMap(({ match }) => match.ssid ?? []),
  };
};
