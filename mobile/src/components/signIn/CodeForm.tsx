import { formatPhoneNumber, type SignInRequest } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { requestSignInCode } from '../../api/auth';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { showToast } from '../common/Toasts';
import { CodeEntry } from '../forms/CodeEntry';

interface Props {
  sentTo: SignInRequest;
  onBack(): void;
}

export const CodeForm = ({ sentTo, onBack }: Props): ReactNode => {
  const { client, session } = usePhone();
  const resend = useAction(async () => {
    await client.request(requestSignInCode(sentTo));
    showToast('green', 'A new code was sent');
  });

  return (
    <>
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          Enter your code
        </AppText>
        <AppText ink="muted">
          We sent it to {sentTo.email ?? formatPhoneNumber(sentTo.phone ?? '')}. The link in the
          message works too.
        </AppText>
      </Column>
      <CodeEntry check={code => session.signIn({ ...sentTo, code })} />
      <Button kind="outlined" label="Send a new code" onPress={resend.run} isBusy={resend.isBusy} />
      <Button
        kind="plain"
        label={sentTo.email ? 'Change the address' : 'Change the number'}
        onPress={onBack}
      />
    </>
  );
};
