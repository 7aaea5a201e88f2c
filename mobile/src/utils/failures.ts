import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { CallFailure } from '../api/client';

export const sentenceFor = (failure: unknown): string =>
  failure instanceof CallFailure ? failure.message : 'This phone could not do that. Try again.';

/** What was asked for is gone, as opposed to out of reach. */
export const isGone = (failure: unknown): boolean =>
  failure instanceof CallFailure && failure.isFinal;

/** Submits, and puts a refusal under the field that it names. What was typed stays. */
export const submitterOf = <Typed extends FieldValues, Clean>(
  form: UseFormReturn<Typed, unknown, Clean>,
  save: (values: Clean) => Promise<unknown>,
): (() => void) => {
  const showFailure = (failure: unknown): void => {
    const fields = Object.entries(
      (failure instanceof CallFailure && failure.refusal?.fields) || {},
    );
    const ours = fields.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of ours) form.setError(name as Path<Typed>, { message });
    if (ours.length === 0) form.setError('root', { message: sentenceFor(failure) });
  };
  return () => void form.handleSubmit(values => save(values).catch(showFailure))();
};
