import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, nameSchema, shortCodeSchema, typedPhoneSchema } from './fields';

export const CONTACT_LIMIT_MESSAGE = `You can have up to ${LIMITS.contacts} contacts. Remove one to add another.`;

/** A contact or a watcher, as typed. The number is read in the owner's region afterwards. */
export const personInputSchema = z.object({
  name: nameSchema('name'),
  phoneE164: typedPhoneSchema,
});
export type PersonInput = z.infer<typeof personInputSchema>;

export const repeatedNumberProblem = (phoneE164: string, others: PersonInput[]): string | null => {
  const holder = others.find(other => other.phoneE164 === phoneE164);
  return holder ? `${holder.name} already has this phone number.` : null;
};

export const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  phoneE164: z.string(),
  appUserId: z.string().nullable(),
  /** Who redeemed the invitation for this number. */
  appLink: z.object({ id: z.string(), name: z.string() }).nullable(),
  /** They replied STOP to this kind of text. */
  textsStopped: z.boolean(),
  lastTextFailed: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

export const contactInputSchema = personInputSchema.extend({
  /** The owner's own number, which is texted only about a button that someone else carries. */
  isOwnNumber: z.boolean().optional(),
});
export type ContactInput = z.infer<typeof contactInputSchema>;

export const contactSchema = personSchema.extend({
  ownerId: z.string(),
  order: z.number(),
  isOwnNumber: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;

export const contactOrderSchema = z.object({
  ids: z.array(idSchema, 'List the contacts in order, as ids.').max(LIMITS.contacts),
});

export const invitationSchema = z.object({ phoneE164: typedPhoneSchema });
export const redemptionSchema = z.object({ code: shortCodeSchema('invite') });

/** Someone whose alarms or place notices reach this account. */
export const linkedOwnerSchema = z.object({ id: z.string(), name: z.string() });
export type LinkedOwner = z.infer<typeof linkedOwnerSchema>;
