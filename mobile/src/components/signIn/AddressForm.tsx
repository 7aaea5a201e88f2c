import { emailSchema, phoneNumberSchema, type SignInRequest } from '@earshot/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { requestSignInCode } from '../../api/auth';
import { usePhone } from '../../hooks/usePhone';
import { submitterOf } from '../../utils/failures';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { FormField, FormProblem } from '../forms/TextField';

interface Props {
  /** To correct, after a code went to the wrong address. */
  earlier: SignInRequest;
  onSent(address: SignInRequest): void;
}

const FIELDS = {
  email: {
    label: 'Email address',
    icon: 'mail',
    keyboardType: 'email-address',
    autoComplete: 'email',
  },
  phone: { label: 'Phone number', icon: 'phone', keyboardType: 'phone-pad', autoComplete: 'tel' },
} as const;

export const AddressForm = ({ earlier, onSent }: Props): ReactNode => {
  const { client, device } = usePhone();
  const [kind, setKind] = useState<keyof typeof FIELDS>(earlier.phone ? 'phone' : 'email');
  const byEmail = kind === 'email';
  const form = useForm({
    defaultValues: { email: earlier.email ?? '', phone: earlier.phone ?? '' },
    resolver: zodResolver(
      z.object({
        email: byEmail ? emailSchema : z.string(),
        phone: byEmail ? z.string() : phoneNumberSchema(device.identity.regionCode()),
      }),
    ),
  });
  const submit = submitterOf(form, async typed => {
    const address = { [kind]: typed[kind] };
    await client.request(requestSignInCode(address));
    onSent(address);
  });

  return (
    <>
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          Sign in
        </AppText>
        <AppText ink="muted">
          New or returning, we send you a one-time code. There is no password.
        </AppText>
      </Column>
      <FormField
        key={kind}
        control={form.control}
        name={kind}
        {...FIELDS[kind]}
        autoCapitalize="none"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormProblem control={form.control} />
      <Button label="Send me a code" onPress={submit} isBusy={form.formState.isSubmitting} />
      <Button
        kind="plain"
        label={byEmail ? 'Use a phone number' : 'Use an email address'}
        onPress={() => setKind(byEmail ? 'phone' : 'email')}
      />
    </>
  );
};
