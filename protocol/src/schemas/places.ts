import { z } from 'zod';
import { cleanCode } from '../codes';
import { LIMITS } from '../limits';
import { personInputSchema, personSchema } from './contacts';
import {
  idSchema,
  isStorable,
  nameSchema,
  optionalNameSchema,
  timeSchema,
  typedText,
} from './fields';

export const WATCHER_LIMIT_MESSAGE = `A place can have up to ${LIMITS.watchers} watchers. Remove one to add another.`;

const utf8Bytes = (text: string): number => encodeURIComponent(text).replace(/%../g, '.').length;

// Never trimmed or case-folded: "Home " and "home" are other networks than "Home".
const ssidSchema = typedText('Enter the Wi-Fi name.')
  .min(1, 'Enter the Wi-Fi name.')
  .refine(isStorable, {
    error: 'The Wi-Fi name has a character that cannot be saved.',
    abort: true,
  })
  .refine(
    ssid => utf8Bytes(ssid) <= LIMITS.wifiNameBytes,
    `That Wi-Fi name is too long: the most is ${LIMITS.wifiNameBytes} bytes, or ${LIMITS.wifiNameBytes} plain letters.`,
  );

const beaconUuidSchema = typedText('Enter the beacon UUID.')
  .overwrite(typed =>
    cleanCode(typed)
      .toLowerCase()
      .replace(/^\{?(.{8})(.{4})(.{4})(.{4})(.{12})\}?$/, '$1-$2-$3-$4-$5'),
  )
  .regex(z.regexes.guid, 'A beacon UUID has 32 characters, 0 to 9 and A to F.');

const beaconNumberSchema = (noun: string): z.ZodNumber => {
  const problem = `The ${noun} must be a whole number from 0 to 65535.`;
  return z.number(problem).int(problem).min(0, problem).max(0xffff, problem);
};

export const beaconSchema = z.object({
  uuid: beaconUuidSchema,
  major: beaconNumberSchema('major'),
  minor: beaconNumberSchema('minor'),
});
export type Beacon = z.infer<typeof beaconSchema>;

const placeSettings = {
  name: nameSchema('place name'),
  floorLabel: optionalNameSchema('floor or flat').nullish(),
  notifyArrive: z.boolean().default(true),
  notifyLeave: z.boolean().default(true),
  watchers: z.array(personInputSchema).max(LIMITS.watchers, WATCHER_LIMIT_MESSAGE).default([]),
};

export const placeInputSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('wifi'), ssid: ssidSchema, ...placeSettings }),
    z.object({
      kind: z.literal('beacon'),
      beaconUuid: beaconSchema.shape.uuid,
      major: beaconSchema.shape.major,
      minor: beaconSchema.shape.minor,
      ...placeSettings,
    }),
  ],
  'The kind of place must be wifi or beacon.',
);
export type PlaceInput = z.infer<typeof placeInputSchema>;

/** How a place is recognised: all that a share code yields. */
export const placeMatchSchema = z.object({
  kind: z.enum(['wifi', 'beacon']),
  ssid: z.string().nullable(),
  beaconUuid: z.string().nullable(),
  major: z.number().nullable(),
  minor: z.number().nullable(),
});
export type PlaceMatch = z.infer<typeof placeMatchSchema>;

/** Equal for two places that the same radio stands for. */
export const matchKey = ({ kind, ssid, beaconUuid, major, minor }: PlaceMatch): string =>
  kind === 'wifi' ? `wifi:${ssid}` : `beacon:${beaconUuid}:${major}:${minor}`;

export const isInSight = (
  place: PlaceMatch,
  seen: { wifiNames: string[]; beacons: Beacon[] },
): boolean =>
  place.kind === 'wifi'
    ? seen.wifiNames.some(name => name === place.ssid)
    : seen.beacons.some(
        ({ uuid, major, minor }) =>
          uuid === place.beaconUuid && major === place.major && minor === place.minor,
      );

export const placeSchema = placeMatchSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  floorLabel: z.string().nullable(),
  notifyArrive: z.boolean(),
  notifyLeave: z.boolean(),
  insideState: z.enum(['unknown', 'inside', 'outside']),
  lastChangeAt: timeSchema,
  watchers: z.array(personSchema),
});
export type Place = z.infer<typeof placeSchema>;
export type InsideState = Place['insideState'];

const instantSchema = z.iso.datetime({ offset: true, error: 'Give the time in ISO 8601.' });

export const placeEventSchema = z.object({
  id: idSchema,
  type: z.enum(['arrived', 'left'], 'The type must be arrived or left.'),
  /** The last match. */
  at: instantSchema,
  /** When the phone made up its mind: long after `at` if it slept in between. */
  noticedAt: instantSchema.optional(),
  sentAt: instantSchema,
});
export type PlaceEvent = z.infer<typeof placeEventSchema>;
