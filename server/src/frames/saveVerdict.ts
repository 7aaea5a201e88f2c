import { randomUUID } from 'node:crypto';
import type { Database } from '../core/database';
import { hasMoved } from '../incidents/fanOut';
import { ownerPush } from '../incidents/tell';
import { applyChange } from './applyChanges';
import { hintsFor } from './floorHint';
import type { Signal, Verdict } from './judgePresses';
import type { Source } from './readSource';

/** `signals` are oldest first. If it is not saved, read the source and judge again. */
export const saveVerdict = (
  db: Database,
  heard: { source: Source; signals: Signal[]; relayId: string; now: Date },
  { opensId, joins, newPresses, inAlarm }: Verdict,
): ReturnType<typeof applyChange> => {
  const { source, signals } = heard;
  const { ownerId, who, aboutOwner } = source;
  const sightings = inAlarm.map(({ observation, at, rssi }) => ({
    id: observation.id ?? randomUUID(),
    fix: observation.fix,
    at,
    rssi,
    ...hintsFor(observation, source.places),
  }));
  const fixes = sightings.flatMap(({ fix, ...sighting }) => (fix ? { ...fix, ...sighting } : []));
  const hinted = sightings.findLast(({ floorHint }) => floorHint !== null);
  const pushes = opensId
    ? [ownerPush({ id: opensId, ownerId, who, aboutOwner, state: 'pending' })]
    : [];

  return applyChange(db, {
    ownerId,
    who,
    aboutOwner,
    revision: source.revision,
    buttonId: source.buttonId,
    askHelpers: source.askHelpers,
    paced: source.relayIsPaced,
    relayId: heard.relayId,
    now: heard.now.toISOString(),
    opensId,
    joinsId: joins?.id ?? null,
    startedAt: newPresses.find(press => opensId && press.incidentId === opensId)?.at.toISOString(),
    pressedAgain: newPresses.some(({ incidentId }) => incidentId !== null),
    moved: joins !== null && fixes.some(fix => hasMoved(joins.anchor, fix)),
    // A second account has heard it too, so it is not one abuser's invention.
    endsPacing: joins !== null && joins.paced && !source.relayIsPaced,
    floorHint: hinted?.floorHint,
    floorHintAt: hinted?.at.toISOString(),
    heardAt: signals.at(-1)?.at.toISOString(),
    testedAt: signals.findLast(({ isTest }) => isTest)?.at.toISOString(),
    batteryPct: signals.at(-1)?.batteryPct,
    presses: newPresses,
    fixes,
    pushes,
  });
};
