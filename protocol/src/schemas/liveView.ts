import { z } from 'zod';
import { timeSchema } from './fields';
import { answerSchema, incidentStateSchema, trailFixSchema } from './incidents';

export const liveStatusSchema = z.enum([
  'needsHelp',
  'forced',
  'allClear',
  'unconfirmed',
  'noSignal',
  'drill',
]);
export type LiveStatus = z.infer<typeof liveStatusSchema>;

/** An incident as the people who were told see it. */
export const liveViewSchema = z.object({
  state: incidentStateSchema,
  status: liveStatusSchema,
  who: z.string(),
  /** The owner's, in which the texts gave their times. */
  timeZone: z.string(),
  startedAt: timeSchema,
  closedAt: timeSchema.nullable(),
  floorHint: z.string().nullable(),
  fixes: z.array(trailFixSchema),
  answers: z.array(answerSchema),
  helpersOnTheWay: z.number(),
  helpersArrived: z.number(),
  canAnswer: z.boolean(),
  hasAnswered: z.boolean(),
  serverTime: timeSchema,
});
export type LiveView = z.infer<typeof liveViewSchema>;

/** The same, for a contact who has the app. */
export const followedAlarmSchema = liveViewSchema.extend({ id: z.string() });
export type FollowedAlarm = z.infer<typeof followedAlarmSchema>;
