import type { ReactNode } from 'react';
import { changeAccount, savePin } from '../../api/account';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { Button } from '../common/Button';
import { PinSteps } from '../pin/PinSteps';
import { useNameForm } from '../settings/useNameForm';
import { OnboardingPage, type StepProps } from './OnboardingPage';

export const NameStep = ({ onNext, ...step }: StepProps): ReactNode => {
  const { fields, save } = useNameForm(onNext);
  return (
    <OnboardingPage
      {...step}
      icon="badge"
      title="What should we call you?"
      reason="Your contacts read this name in the text, so use the one that they know you by."
    >
      {fields}
      <Button label="Continue" {...save} />
    </OnboardingPage>
  );
};

export const PinStep = ({ onNext, ...step }: StepProps): ReactNode => {
  const { server } = usePhone();
  // As the current PIN too, so that a second try works if the first one's reply was lost.
  const save = (pinHash: string): Promise<void> =>
    server.send(savePin('pin', { pinHash, currentPinHash: pinHash })).then(onNext);
  return (
    <OnboardingPage
      {...step}
      isCrowded
      icon="lock"
      title="Set your PIN"
      reason="Only these 4 digits can cancel an alarm."
    >
      <PinSteps asksCurrent={false} asksNew="PIN" onDone={save} />
    </OnboardingPage>
  );
};

export const HelperStep = ({ onNext, ...step }: StepProps): ReactNode => {
  const { server } = usePhone();
  const optIn = useAction(() => server.send(changeAccount({ helperOptIn: true })).then(onNext));
  return (
    <OnboardingPage
      {...step}
      icon="volunteer-activism"
      title="Help people nearby?"
      reason="When someone within 1 km raises an alarm, Earshot can ask you to come, if it is running. You can always decline. Your phone gives its location only when an alarm is in your area."
    >
      <Button label="Yes, ask me" onPress={optIn.run} isBusy={optIn.isBusy} />
      <Button kind="plain" label="Not now" onPress={onNext} />
    </OnboardingPage>
  );
};
