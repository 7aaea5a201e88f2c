import { z } from 'zod';
import { timeSchema } from './fields';
import { incidentStateSchema } from './incidents';
import { liveStatusSchema } from './liveView';

const pushContentSchema = z.discriminatedUnion('type', [
  // To the owner.
  z.object({
    type: z.literal('incident'),
    incidentId: z.string(),
    state: incidentStateSchema,
    who: z.string(),
    aboutOwner: z.boolean(),
  }),
  z.object({
    type: z.literal('answer'),
    incidentId: z.string(),
    name: z.string(),
    isDrill: z.boolean(),
  }),
  // To a linked contact or watcher.
  z.object({
    type: z.literal('alert'),
    incidentId: z.string(),
    who: z.string(),
    status: liveStatusSchema,
  }),
  z.object({
    type: z.literal('place'),
    who: z.string(),
    placeName: z.string(),
    event: z.enum(['arrived', 'left']),
    at: timeSchema,
  }),
  // To helpers.
  z.object({
    type: z.literal('probe'),
    probeId: z.string(),
    cell: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  }),
  z.object({ type: z.literal('helpRequest'), requestId: z.string(), distanceM: z.number() }),
  z.object({ type: z.literal('helpEnded'), requestId: z.string(), wasHelping: z.boolean() }),
  // Shows nothing: something on a screen has changed.
  z.object({ type: z.literal('refresh') }),
]);
export type PushContent = z.infer<typeof pushContentSchema>;

export const pushIdSchema = z.object({ id: z.string() });
export const pushMessageSchema = z.intersection(pushIdSchema, pushContentSchema);
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The server answers a ping with `{pong: true}`. */
export const phoneMessageSchema = z.union([
  z.object({ ping: z.literal(true) }),
  z.object({ ack: z.string().regex(/^[\w-]{1,40}$/) }),
  z.object({ token: z.string() }),
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

/** The close code of a socket whose token is not, or no longer, signed in. */
export const SOCKET_SIGNED_OUT = 4401;
