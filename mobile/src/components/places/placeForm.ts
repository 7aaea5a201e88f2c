import {
  formatPhoneNumber,
  placeInputSchema,
  type Place,
  type PlaceInput,
  type PlaceMatch,
} from '@earshot/protocol';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** All as text, the way it is typed. */
interface TypedPlace extends Pick<
  PlaceInput,
  'kind' | 'name' | 'notifyArrive' | 'notifyLeave' | 'watchers'
> {
  floorLabel: string;
  ssid: string;
  beaconUuid: string;
  major: string;
  minor: string;
}

export interface PlaceFormPart {
  form: UseFormReturn<TypedPlace, unknown, PlaceInput>;
}

const wholeNumber = (typed: string): number => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN);

export const placeFormSchema: z.ZodType<PlaceInput, TypedPlace> = z.preprocess(
  (typed: TypedPlace) => ({
    ...typed,
    major: wholeNumber(typed.major),
    minor: wholeNumber(typed.minor),
  }),
  placeInputSchema,
);

export const placeFormValues = (from: Partial<Place> & Pick<PlaceMatch, 'kind'>): TypedPlace => ({
  kind: from.kind,
  ssid: from.ssid ?? '',
  beaconUuid: from.beaconUuid ?? '',
  major: String(from.major ?? ''),
  minor: String(from.minor ?? ''),
  name: from.name ?? '',
  floorLabel: from.floorLabel ?? '',
  notifyArrive: from.notifyArrive ?? true,
  notifyLeave: from.notifyLeave ?? true,
  watchers:
    from.watchers?.map(({ name, phoneE164 }) => ({
      name,
      phoneE164: formatPhoneNumber(phoneE164),
    })) ?? [],
});
