import { formatPhoneNumber, type Account } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { startPinReset } from '../../api/account';
import { requestSignInCode } from '../../api/auth';
import { usePhone } from '../../hooks/usePhone';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { CodeEntry } from '../forms/CodeEntry';
import { PinSteps } from './PinSteps';

export const ForgottenPinSheet = ({
  account: { email, phone },
  onClose,
}: {
  account: Account;
  onClose(): void;
}): ReactNode => {
  const { server } = usePhone();
  const [pinHash, setPinHash] = useState<string | null>(null);

  const sendCode = async (chosen: string): Promise<void> => {
    await server.send(requestSignInCode(email ? { email } : { phone: phone ?? '' }));
    setPinHash(chosen);
  };

  return (
    <Sheet title="I forgot my PIN" onClose={onClose}>
      {pinHash ? (
        <>
          <AppText ink="muted">
            Enter the code that we sent to {email ?? formatPhoneNumber(phone ?? '')}.
          </AppText>
          <CodeEntry check={code => server.send(startPinReset({ code, pinHash })).then(onClose)} />
        </>
      ) : (
        <>
          <AppText ink="muted">
            A new PIN works after 24 hours, so that someone who takes your phone cannot use this to
            cancel an alarm.
          </AppText>
          <PinSteps asksCurrent={false} asksNew="new PIN" onDone={sendCode} />
        </>
      )}
    </Sheet>
  );
};
