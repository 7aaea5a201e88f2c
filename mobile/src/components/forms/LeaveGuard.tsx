import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { DiscardDialog } from '../common/Dialog';
import type { FormPart } from './TextField';

/** Asks before a screen's form is left unsaved, and calls `onSaved` once it is free to go. */
export const LeaveGuard = <Typed extends FieldValues, Clean>({
  control,
  onSaved,
}: FormPart<Typed, Clean> & { onSaved(): void }): ReactNode => {
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => setLeaving(data.action));

  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSubmitSuccessful) finish();
  }, [isSubmitSuccessful]);

  return (
    leaving && (
      <DiscardDialog
        onKeep={() => setLeaving(null)}
        onDiscard={() => navigation.dispatch(leaving)}
      />
    )
  );
};
