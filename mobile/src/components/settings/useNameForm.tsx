import { displayNameSchema } from '@earshot/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { changeAccount, myAccount } from '../../api/account';
import { usePhone } from '../../hooks/usePhone';
import { useKnown } from '../../hooks/useServerData';
import { submitterOf } from '../../utils/failures';
import { FormField, FormProblem } from '../forms/TextField';

interface NameForm {
  fields: ReactNode;
  hasChanges: boolean;
  save: { onPress(): void; isBusy: boolean };
}

/** Onboarding and Settings each put it in a frame of their own. */
export const useNameForm = (onSaved: () => void): NameForm => {
  const { server } = usePhone();
  const form = useForm({
    defaultValues: { displayName: useKnown(myAccount).data?.displayName ?? '' },
    resolver: zodResolver(displayNameSchema),
  });
  const submit = submitterOf(form, name => server.send(changeAccount(name)).then(onSaved));
  return {
    hasChanges: form.formState.isDirty,
    save: { onPress: submit, isBusy: form.formState.isSubmitting },
    fields: (
      <>
        <FormField
          control={form.control}
          name="displayName"
          label="Your name"
          icon="person"
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
        <FormProblem control={form.control} />
      </>
    ),
  };
};
