import { buttonIdSchema, groupCode, isolated } from '@earshot/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { removeButton, saveButton } from '../../api/buttons';
import { buttonFormSchema, buttonFormValues } from '../../components/buttons/buttonForm';
import { OwnNumberOffer, useLacksOwnNumber } from '../../components/buttons/OwnNumberOffer';
import { Button } from '../../components/common/Button';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ChoiceTiles, type Choice } from '../../components/forms/ChoiceTiles';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { ScanButton } from '../../components/forms/ScanButton';
import { FormField, FormProblem } from '../../components/forms/TextField';
import { PinSheet } from '../../components/pin/PinSheet';
import { usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../types/navigation.types';
import { submitterOf } from '../../utils/failures';

const CARRIERS: Choice<boolean>[] = [
  { value: true, label: 'Me', icon: 'person' },
  { value: false, label: 'Someone else', icon: 'escalator-warning' },
];

const HELPER_ANSWERS: Choice<boolean>[] = [
  { value: true, label: 'Yes', icon: 'volunteer-activism' },
  { value: false, label: 'No', icon: 'do-not-touch' },
];

export const ButtonFormScreen = ({ route, navigation }: ScreenProps<'ButtonForm'>): ReactNode => {
  const { button, scannedId } = route.params;
  const { server } = usePhone();
  const lacksOwnNumber = useLacksOwnNumber();
  const [overlay, setOverlay] = useState<'remove' | 'ownNumber' | null>(null);
  const form = useForm({
    values: buttonFormValues(button, scannedId),
    resolver: zodResolver(buttonFormSchema),
  });
  const { control } = form;
  const carrier = useController({ control, name: 'carriedByOwner' });
  const helpers = useController({ control, name: 'askHelpers' });
  const isSomeoneElses = carrier.field.value === false;
  const submit = submitterOf(form, values => server.send(saveButton(values)));

  const footer = (
    <>
      <FormProblem control={control} />
      <Button label="Save" onPress={submit} isBusy={form.formState.isSubmitting} />
    </>
  );
  return (
    <ScreenFrame title={button ? 'Edit Button' : 'Add Button'} footer={footer}>
      {!button && (
        <ScanButton
          of="an Earshot button"
          codeSchema={buttonIdSchema}
          onScanned={id =>
            form.setValue('id', groupCode(id), { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <FormField
        control={control}
        name="id"
        label="Button ID"
        icon="tag"
        autoCapitalize="characters"
        readOnly={Boolean(button)}
        hint={button ? undefined : 'The 12 letters and digits on the packaging.'}
      />
      <FormField
        control={control}
        name="name"
        label="Button name"
        icon="label"
        placeholder="Such as Keyring"
      />
      <ChoiceTiles
        label="Who carries it?"
        choices={CARRIERS}
        value={carrier.field.value}
        onChange={carrier.field.onChange}
        problem={carrier.fieldState.error?.message}
      />
      {isSomeoneElses && (
        <>
          <FormField
            control={control}
            name="assigneeLabel"
            label="Their name"
            icon="person"
            autoCapitalize="words"
            hint="Your contacts read that this person needs help."
          />
          <ChoiceTiles
            label="Ask nearby helpers to come?"
            choices={HELPER_ANSWERS}
            value={helpers.field.value}
            onChange={helpers.field.onChange}
            problem={helpers.fieldState.error?.message}
            hint="Helpers are Earshot users within 1 km. Nobody has checked who they are. Those who accept see a first name and the location."
          />
        </>
      )}
      {button && (
        <Button
          kind="plainDanger"
          icon="delete"
          label="Remove this button"
          onPress={() => setOverlay('remove')}
        />
      )}

      <LeaveGuard
        control={control}
        onSaved={() =>
          isSomeoneElses && lacksOwnNumber && !button
            ? setOverlay('ownNumber')
            : navigation.goBack()
        }
      />
      {overlay === 'ownNumber' && <OwnNumberOffer onDone={navigation.goBack} />}
      {overlay === 'remove' && button && (
        <PinSheet
          title="Remove this button"
          message={`${isolated(button.name)} will raise no more alarms, and anyone can register it.`}
          onClose={() => setOverlay(null)}
          onDone={pinHash => server.send(removeButton(button.id, pinHash)).then(navigation.goBack)}
        />
      )}
    </ScreenFrame>
  );
};
