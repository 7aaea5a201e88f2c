import { z } from 'zod';
import { cleanCode } from '../codes';
import { LIMITS } from '../limits';
import { nameSchema, pinHashSchema, regionCodeSchema, timeSchema, typedText } from './fields';

export const accountSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  displayName: z.string(),
  regionCode: z.string().nullable(),
  timeZone: z.string(),
  helperOptIn: z.boolean(),
  hasPin: z.boolean(),
  pinSalt: z.string(),
  /** When a requested PIN reset takes effect. */
  pinResetAt: timeSchema.nullable(),
  policeNumber: z.string().nullable(),
  /** Of the phone that asks. */
  pushDeviceId: z.string().nullable(),
  /** Whether safe places follow the phone that asks. */
  watchesPlaces: z.boolean(),
  createdAt: timeSchema,
});
export type Account = z.infer<typeof accountSchema>;

const isTimeZone = (timeZone: string): boolean => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

export const displayNameSchema = z.object({ displayName: nameSchema('name') });

export const accountChangeSchema = displayNameSchema
  .extend({
    regionCode: regionCodeSchema,
    timeZone: typedText('Enter a time zone.')
      .trim()
      .refine(isTimeZone, 'The time zone must be a name such as Europe/London.'),
    helperOptIn: z.boolean('The helper choice must be true or false.'),
  })
  .partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

const newPinHashSchema = pinHashSchema.regex(
  /^\$2[aby]\$\d\d\$[./A-Za-z0-9]{53}$/,
  'Send the PIN as a bcrypt hash, made with your pinSalt.',
);

export const pinChangeSchema = z.object({
  pinHash: newPinHashSchema,
  currentPinHash: pinHashSchema.optional(),
});
export type PinChange = z.infer<typeof pinChangeSchema>;

export const signInCodeSchema = typedText('Enter the code.')
  .overwrite(cleanCode)
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeDigits}}$`),
    `The code has ${LIMITS.signInCodeDigits} digits.`,
  );

export const pinResetSchema = z.object({ code: signInCodeSchema, pinHash: newPinHashSchema });
export type PinReset = z.infer<typeof pinResetSchema>;

export const signedInPhoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  signedInAt: timeSchema,
  lastUsedAt: timeSchema,
  isThisPhone: z.boolean(),
});
export type SignedInPhone = z.infer<typeof signedInPhoneSchema>;
