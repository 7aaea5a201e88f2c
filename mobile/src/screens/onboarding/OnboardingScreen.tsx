import type { Account } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { myAccount } from '../../api/account';
import { Loading } from '../../components/common/Loading';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { HelperStep, NameStep, PinStep } from '../../components/onboarding/AccountSteps';
import type { StepProps } from '../../components/onboarding/OnboardingPage';
import {
  BluetoothStep,
  LocationStep,
  NotificationsStep,
} from '../../components/onboarding/PermissionSteps';
import { usePhone } from '../../hooks/usePhone';
import { useKnown } from '../../hooks/useServerData';

/** Someone who has set up another phone is asked only for this one's permissions. */
const stepsFor = ({ hasPin }: Account): ((props: StepProps) => ReactNode)[] => [
  BluetoothStep,
  LocationStep,
  NotificationsStep,
  ...(hasPin ? [] : [NameStep, PinStep, HelperStep]),
];

const Steps = ({ account }: { account: Account }): ReactNode => {
  const { preferences } = usePhone().stores;
  const [steps] = useState(() => stepsFor(account));
  const [index, setIndex] = useState(0);
  const Step = steps[index];
  const onNext = (): void =>
    index + 1 < steps.length
      ? setIndex(index + 1)
      : void preferences.setState({ isOnboarded: true });
  return Step && <Step index={index} count={steps.length} onNext={onNext} />;
};

export const OnboardingScreen = (): ReactNode => {
  const account = useKnown(myAccount);
  if (account.data) return <Steps account={account.data} />;
  return (
    <ScreenFrame title="Set up Earshot">
      <Loading query={account} />
    </ScreenFrame>
  );
};
