import { groupCode, shortCodeSchema } from '@earshot/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { readSharedPlace } from '../../api/places';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScanButton } from '../../components/forms/ScanButton';
import { FormField, FormProblem } from '../../components/forms/TextField';
import { usePhone } from '../../hooks/usePhone';
import type { ScreenProps } from '../../types/navigation.types';
import { submitterOf } from '../../utils/failures';

const codeSchema = shortCodeSchema('place');

export const ImportPlaceScreen = ({ route, navigation }: ScreenProps<'ImportPlace'>): ReactNode => {
  const { client } = usePhone();
  const form = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(z.object({ code: codeSchema })),
  });
  const submit = submitterOf(form, async ({ code }) =>
    navigation.replace('PlaceForm', { imported: await client.request(readSharedPlace(code)) }),
  );

  const importCode = (code: string): void => {
    form.setValue('code', groupCode(code));
    submit();
  };
  const importLinked = useEffectEvent(importCode);
  useEffect(() => {
    if (route.params.code) importLinked(route.params.code);
  }, [route.params.code]);

  return (
    <ScreenFrame
      title="Import Shared Place"
      footer={<Button label="Continue" onPress={submit} isBusy={form.formState.isSubmitting} />}
    >
      <AppText ink="muted">
        A friend’s code says how to recognise a place. You name it and choose your own watchers, and
        your friend is told nothing.
      </AppText>
      <ScanButton of="a shared place" codeSchema={codeSchema} onScanned={importCode} />
      <FormField
        control={form.control}
        name="code"
        label="Share code"
        icon="key"
        autoCapitalize="characters"
        onSubmitEditing={submit}
      />
      <FormProblem control={form.control} />
    </ScreenFrame>
  );
};
