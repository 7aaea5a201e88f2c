import {
  contactInputSchema,
  formatPhoneNumber,
  phoneNumberSchema,
  type Contact,
} from '@earshot/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { myAccount } from '../../api/account';
import { saveContact } from '../../api/contacts';
import { usePhone } from '../../hooks/usePhone';
import { useKnown } from '../../hooks/useServerData';
import { submitterOf } from '../../utils/failures';
import { SwitchRow } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { FormField, FormProblem } from '../forms/TextField';
import { AppLinkRow } from './AppLinkRow';

interface Props {
  /** With no id, it only fills the form of a new contact. */
  contact?: Partial<Contact>;
  onClose(): void;
  /** Goes above the fields. */
  children?: ReactNode;
}

export const ContactSheet = ({ contact = {}, onClose, children }: Props): ReactNode => {
  const { server } = usePhone();
  const { id, name = '', phoneE164 = '', isOwnNumber = false, appLink = null } = contact;
  const number = phoneNumberSchema(useKnown(myAccount).data?.regionCode);
  const form = useForm({
    defaultValues: { name, phoneE164: formatPhoneNumber(phoneE164), isOwnNumber },
    resolver: zodResolver(contactInputSchema.extend({ phoneE164: number })),
  });
  const { control, formState } = form;
  const own = useController({ control, name: 'isOwnNumber' }).field;
  const submit = submitterOf(form, values => server.send(saveContact(id, values)).then(onClose));

  return (
    <Sheet
      title={id ? 'Edit contact' : 'Add contact'}
      onClose={onClose}
      hasChanges={formState.isDirty}
      save={{ onPress: submit, isBusy: formState.isSubmitting }}
    >
      {children}
      <FormField
        control={control}
        name="name"
        label="Name"
        icon="person"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phoneE164')}
      />
      <FormField
        control={control}
        name="phoneE164"
        label="Phone number"
        icon="phone"
        keyboardType="phone-pad"
        onSubmitEditing={submit}
        hint="A mobile number. Saving it sends them nothing."
      />
      <FormProblem control={control} />
      {id && !own.value && <AppLinkRow person={{ name, phoneE164, appLink }} />}
      <SwitchRow
        icon="smartphone"
        title="This is my own number"
        detail="Texted only about a button that someone else carries"
        value={Boolean(own.value)}
        onChange={own.onChange}
      />
    </Sheet>
  );
};
