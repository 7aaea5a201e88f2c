import { z } from 'zod';
import { LIMITS } from '../limits';
import { buttonIdSchema, idSchema, pointSchema } from './fields';
import { beaconSchema } from './places';

// Bad optional data must never block an alarm, so every field here but the button ID falls back.

const fixSchema = pointSchema
  .extend({ accuracyM: z.number().min(0).max(1e7).nullable().catch(null) })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0);
export type Fix = z.infer<typeof fixSchema>;

const looseTimeSchema = z.iso.datetime({ offset: true }).nullable().catch(null);

const usableItems = <Item>(item: z.ZodType<Item>): z.ZodType<Item[], unknown> =>
  z
    .array(z.unknown())
    .transform(items =>
      items.slice(0, LIMITS.wifiNames).flatMap(raw => item.safeParse(raw).data ?? []),
    )
    .catch([]);

/** Where a phone was, and when. */
const observationSchema = z.object({
  id: idSchema.nullable().catch(null),
  heardAt: looseTimeSchema,
  fix: fixSchema.nullable().catch(null),
  wifiNames: usableItems(z.string().min(1).max(LIMITS.wifiNameBytes)),
  beacons: usableItems(beaconSchema),
});
export type Observation = z.infer<typeof observationSchema>;

const sightingSchema = observationSchema.extend({
  buttonId: buttonIdSchema,
  counter: z.int().min(0).max(0xffff).catch(-1),
  flags: z.int().min(0).max(0xff).catch(0),
  batteryPct: z.int().min(0).max(100).nullable().catch(null),
  rssi: z.int().min(-200).max(200).nullable().catch(null),
});
export type Sighting = z.infer<typeof sightingSchema>;

const TOO_MANY = `Send at most ${LIMITS.sightingsPerPost} sightings at a time.`;

export const framesPostSchema = z.object({
  sentAt: looseTimeSchema,
  // Counted before parsing, so that an oversized list costs nothing.
  sightings: z.preprocess(
    (raw, context) => {
      if (Array.isArray(raw) && raw.length > LIMITS.sightingsPerPost) context.addIssue(TOO_MANY);
      return raw;
    },
    z.array(sightingSchema.nullable().catch(null), 'Send the sightings as a list.'),
  ),
});
export type FramesPost = z.infer<typeof framesPostSchema>;

export const receivedSchema = z.object({ received: z.number() });

export const sosSchema = observationSchema.extend({ sentAt: looseTimeSchema });
export type Sos = z.infer<typeof sosSchema>;

/** `pressKey` of a button's press, or the id of an SOS. */
export const pressNameSchema = z.string().regex(/^[\w:-]{1,40}$/, 'That does not name a press.');

/** The wearer's own phone, going on after the broadcast. */
export const ownPositionSchema = sosSchema.extend({ press: pressNameSchema });
export type OwnPosition = z.infer<typeof ownPositionSchema>;

export const positionReceivedSchema = receivedSchema.extend({ wantsPosition: z.boolean() });
