import { assigneeProblem, groupCode, newButtonSchema, type PanicButton } from '@earshot/protocol';
import { z } from 'zod';

/** Neither question has an answer until the owner gives one. */
export const buttonFormSchema = newButtonSchema
  .extend({
    carriedByOwner: z.boolean().nullable().pipe(newButtonSchema.shape.carriedByOwner.unwrap()),
    askHelpers: z.boolean().nullable(),
  })
  .superRefine(({ askHelpers, ...button }, context) => {
    const message = assigneeProblem(button);
    if (message) context.addIssue({ code: 'custom', path: ['assigneeLabel'], message });
    if (!button.carriedByOwner && askHelpers === null) {
      context.addIssue({ code: 'custom', path: ['askHelpers'], message: 'Choose Yes or No.' });
    }
  })
  .transform(({ askHelpers, assigneeLabel, ...button }) =>
    button.carriedByOwner ? button : { ...button, assigneeLabel, askHelpers: askHelpers === true },
  );

export const buttonFormValues = (
  button?: PanicButton,
  scannedId = '',
): z.input<typeof buttonFormSchema> => ({
  id: groupCode(button?.id ?? scannedId),
  name: button?.name ?? '',
  assigneeLabel: button?.assigneeLabel ?? '',
  carriedByOwner: button?.carriedByOwner ?? null,
  askHelpers: button && !button.carriedByOwner ? button.askHelpers : null,
});
