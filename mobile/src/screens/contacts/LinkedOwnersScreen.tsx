import { groupCode, isolated, redemptionSchema, type LinkedOwner } from '@earshot/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { linkedOwners, redeemInvitation, unlink } from '../../api/appLinks';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DeleteDialog } from '../../components/common/DeleteDialog';
import { Hint } from '../../components/common/Hint';
import { Loading } from '../../components/common/Loading';
import { Row } from '../../components/common/Row';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Section } from '../../components/common/Section';
import { showToast } from '../../components/common/Toasts';
import { FormField, FormProblem } from '../../components/forms/TextField';
import { usePhone } from '../../hooks/usePhone';
import { usePolled } from '../../hooks/useServerData';
import type { ScreenProps } from '../../types/navigation.types';
import { submitterOf } from '../../utils/failures';

export const LinkedOwnersScreen = ({ route }: ScreenProps<'LinkedOwners'>): ReactNode => {
  const { server } = usePhone();
  const owners = usePolled(linkedOwners);
  const [leaving, setLeaving] = useState<LinkedOwner | null>(null);
  const form = useForm({
    values: { code: groupCode(route.params.code ?? '') },
    resolver: zodResolver(redemptionSchema),
  });
  const submit = submitterOf(form, async ({ code }) => {
    const { name } = await server.send(redeemInvitation(code));
    form.setValue('code', '');
    showToast(
      'green',
      'Invitation accepted',
      `Alerts from ${isolated(name)} now come to this app too.`,
    );
  });

  return (
    <ScreenFrame title="People who alert you">
      <AppText ink="muted">
        When someone has you as a contact or a watcher, their invitation brings their alerts to this
        app, as well as by text. They see your name, and nothing else about you.
      </AppText>
      <FormField
        control={form.control}
        name="code"
        label="Invitation code"
        icon="key"
        autoCapitalize="characters"
        onSubmitEditing={submit}
      />
      <FormProblem control={form.control} />
      <Button label="Accept invitation" onPress={submit} isBusy={form.formState.isSubmitting} />
      <Section title="Linked to you">
        {owners.data?.map(owner => (
          <Row key={owner.id} icon="link" tone="green" title={owner.name}>
            <Button
              kind="plainDanger"
              label="Unlink"
              spokenLabel={`Unlink ${owner.name}`}
              onPress={() => setLeaving(owner)}
            />
          </Row>
        )) ?? <Loading query={owners} />}
        {owners.data?.length === 0 && (
          <Hint>Nobody yet. Ask them to edit you in their contacts and tap Invite.</Hint>
        )}
      </Section>
      {leaving && (
        <DeleteDialog
          title={`Unlink ${isolated(leaving.name)}?`}
          message="You will still get their texts, but no notifications."
          label="Unlink"
          call={unlink(leaving.id)}
          onClose={() => setLeaving(null)}
        />
      )}
    </ScreenFrame>
  );
};
