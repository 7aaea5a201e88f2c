import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, pinProofSchema, timeSchema } from './fields';
import { pressNameSchema } from './frames';

export const incidentStateSchema = z.enum([
  'pending',
  'active',
  'cancelled',
  'resolved',
  'expired',
]);
export type IncidentState = z.infer<typeof incidentStateSchema>;

export const isOpen = ({ state }: { state: IncidentState }): boolean =>
  state === 'pending' || state === 'active';

export const trailFixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  floorHint: z.string().nullable(),
  /** When the frame was heard, however late it was posted. */
  receivedAt: timeSchema,
});
export type TrailFix = z.infer<typeof trailFixSchema>;

const messageKindSchema = z.enum([
  'alert',
  'pressedAgain',
  'reminder',
  'located',
  'forced',
  'allClear',
  'unconfirmed',
  'noSignal',
  'drill',
]);
export type MessageKind = z.infer<typeof messageKindSchema>;

const deliverySchema = z.object({
  id: z.string(),
  kind: messageKindSchema,
  channel: z.enum(['sms', 'push']),
  /** The person's phone number, for a push too. */
  target: z.string(),
  name: z.string(),
  role: z.enum(['contact', 'police']),
  status: z.enum(['queued', 'sent', 'delivered', 'failed']),
  attempts: z.number(),
  /** It failed because the person replied STOP. */
  stopped: z.boolean(),
  createdAt: timeSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;

export const answerSchema = z.object({ name: z.string(), at: timeSchema });

export const incidentSummarySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  buttonId: z.string().nullable(),
  source: z.enum(['button', 'sos', 'drill']),
  /** The person who needs help. */
  who: z.string(),
  /** False for a button that someone else carries. */
  aboutOwner: z.boolean(),
  state: incidentStateSchema,
  /** True for a drill. */
  isTest: z.boolean(),
  /** When the button was first heard. */
  startedAt: timeSchema,
  /** The end of the cancel window. */
  activatesAt: timeSchema,
  activatedAt: timeSchema.nullable(),
  closedAt: timeSchema.nullable(),
  closedWithPin: z.boolean(),
  presses: z.array(z.object({ key: z.string(), at: timeSchema })),
  answers: z.array(answerSchema.extend({ phoneE164: z.string() })),
  /** For showing ages and the countdown on a phone whose clock is wrong. */
  serverTime: timeSchema,
});
export type IncidentSummary = z.infer<typeof incidentSummarySchema>;

export const incidentSchema = incidentSummarySchema.extend({
  policeNotified: z.boolean(),
  floorHint: z.string().nullable(),
  /** The newest `LIMITS.trailFixes`, oldest first. */
  fixes: z.array(trailFixSchema),
  notifications: z.array(deliverySchema),
  helpersOnTheWay: z.number(),
  helpersArrived: z.number(),
  helperPositions: z.array(z.object({ lat: z.number(), lng: z.number() })),
});
export type Incident = z.infer<typeof incidentSchema>;

export const incidentPageSchema = z.object({
  /** The id of the last incident on the page before. */
  before: idSchema.optional(),
  open: z.stringbool().optional(),
});

/** A PIN typed before the phone knew the incident's id, perhaps long before it was sent. */
export const pressCancelSchema = pinProofSchema.extend({
  presses: z.array(pressNameSchema).min(1).max(LIMITS.sightingsPerPost),
  typedAt: z.iso.datetime({ offset: true }),
  sentAt: z.iso.datetime({ offset: true }),
});
export type PressCancel = z.infer<typeof pressCancelSchema>;

export const liveLinkSchema = z.object({ url: z.string() });
export type LiveLink = z.infer<typeof liveLinkSchema>;
