import { z } from 'zod';
import { buttonIdSchema, nameSchema, optionalNameSchema, timeSchema } from './fields';

export const buttonSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  assigneeLabel: z.string(),
  carriedByOwner: z.boolean(),
  askHelpers: z.boolean(),
  activationCount: z.number(),
  /** As the newest frame reported it; null when that frame had no reading. */
  batteryPct: z.number().nullable(),
  lastHeardAt: timeSchema.nullable(),
  lastTestAt: timeSchema.nullable(),
  registeredAt: timeSchema,
});
export type PanicButton = z.infer<typeof buttonSchema>;

export const newButtonSchema = z.object({
  id: buttonIdSchema,
  name: nameSchema('button name'),
  assigneeLabel: optionalNameSchema('name').optional(),
  carriedByOwner: z.boolean('Choose who carries the button.').optional(),
  askHelpers: z.boolean('Choose whether to ask nearby helpers.').optional(),
});
export type NewButton = z.infer<typeof newButtonSchema>;

export const buttonChangeSchema = newButtonSchema.omit({ id: true }).partial();
export type ButtonChange = z.infer<typeof buttonChangeSchema>;

/** Texts name the person who needs help, so someone else's button needs their name. */
export const assigneeProblem = (button: ButtonChange): string | null =>
  button.carriedByOwner === false && !button.assigneeLabel
    ? 'Enter the name of the person who carries it.'
    : null;
