import {
  SECOND,
  incidentSchema,
  positionReceivedSchema,
  receivedSchema,
  toIso,
  type Incident,
} from '@earshot/protocol';
import type { Call } from '../../api/client';
import type { Queued } from '../../stores/queueStore';

export type QueueReply = Incident | { received: number; wantsPosition?: boolean };

const PIN_IS_FRESH_FOR = 3 * SECOND;

const accepted = { method: 'POST', reply: receivedSchema, status: 202 } as const;
const givesIncident = { method: 'POST', reply: incidentSchema } as const;

/** `batch` starts with `item`, and holds more only for sightings. */
export const callFor = (item: Queued, batch: Queued[], now: number): Call<QueueReply> => {
  const sentAt = toIso(now);
  switch (item.kind) {
    case 'sighting': {
      const sightings = batch.flatMap(each => (each.kind === 'sighting' ? each.sighting : []));
      return { ...accepted, path: '/frames', body: { sentAt, sightings } };
    }
    case 'sos':
      return { ...givesIncident, path: '/sos', body: { ...item.observation, sentAt } };
    case 'pin': {
      const { pinHash, presses, incidentId, queuedAt } = item;
      // A PIN that had to wait covers only the presses that were known when it was typed.
      if (incidentId && now - queuedAt < PIN_IS_FRESH_FOR) {
        return { ...givesIncident, path: `/incidents/${incidentId}/cancel`, body: { pinHash } };
      }
      const body = { pinHash, presses, typedAt: toIso(queuedAt), sentAt };
      return { ...givesIncident, path: '/presses/cancel', body };
    }
    case 'position': {
      const body = { ...item.observation, press: item.press, sentAt };
      return { ...accepted, path: '/positions', body, reply: positionReceivedSchema };
    }
    case 'placeEvent':
      return {
        ...accepted,
        path: `/places/${item.placeId}/events`,
        body: { ...item.event, sentAt },
      };
  }
};
