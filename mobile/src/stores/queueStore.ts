import type { Observation, PlaceEvent, Sighting } from '@earshot/protocol';

export type Outgoing =
  | { kind: 'sos'; observation: Observation }
  | { kind: 'sighting'; sighting: Sighting; isOwn: boolean }
  | { kind: 'pin'; pinHash: string; presses: string[]; incidentId: string | null }
  /** With no observation, it only asks whether positions are still wanted. */
  | { kind: 'position'; press: string; observation: Observation | null }
  | { kind: 'placeEvent'; placeId: string; event: Omit<PlaceEvent, 'sentAt'> };

export type Queued = Outgoing & { queuedAt: number };

export interface QueueContents {
  /** Oldest first. */
  items: Queued[];
}

export const emptyQueue: QueueContents = { items: [] };
