import { z } from 'zod';
import { pointSchema, timeSchema } from './fields';
import { trailFixSchema } from './incidents';

export const helpRequestSchema = z.object({
  id: z.string(),
  status: z.enum(['notified', 'accepted', 'declined', 'arrived']),
  /** False once the incident has closed. */
  needed: z.boolean(),
  askedAt: timeSchema,
  /** A point on the fixed grid, and how far from it the helper was when asked. */
  area: pointSchema.nullable(),
  distanceM: z.number().nullable(),
  /** Only between Accept and the close or a withdrawal. */
  person: z
    .object({ firstName: z.string(), fix: trailFixSchema, floorHint: z.string().nullable() })
    .nullable(),
  serverTime: timeSchema,
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export const helpResponseSchema = z.object({
  /** Declining after accepting is a withdrawal. */
  status: z.enum(
    ['accepted', 'declined', 'arrived'],
    'The status must be accepted, declined or arrived.',
  ),
});
export type HelpResponse = z.infer<typeof helpResponseSchema>;

export const isHelping = ({ status }: Pick<HelpRequest, 'status'>): boolean =>
  status === 'accepted' || status === 'arrived';
