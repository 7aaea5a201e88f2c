import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import type { PermissionName } from '../../types/device.types';
import { Button } from '../common/Button';
import { OnboardingPage, type PageWording, type StepProps } from './OnboardingPage';

const PermissionStep = ({
  permission,
  onNext,
  ...page
}: StepProps & PageWording & { permission: PermissionName }): ReactNode => {
  const { readiness } = usePhone();
  const ask = useAction(() => readiness.ask(permission).then(onNext));
  return (
    <OnboardingPage {...page}>
      <Button label="Allow" onPress={ask.run} isBusy={ask.isBusy} />
      <Button kind="plain" label="Not now" onPress={onNext} />
    </OnboardingPage>
  );
};

export const BluetoothStep = (step: StepProps): ReactNode => (
  <PermissionStep
    {...step}
    permission="bluetooth"
    icon="bluetooth-searching"
    title="Hear buttons nearby"
    reason="Earshot listens over Bluetooth for panic buttons within about 30 metres, yours and other people’s, and passes their alarms on. Nothing is paired."
  />
);

export const LocationStep = (step: StepProps): ReactNode => (
  <PermissionStep
    {...step}
    permission="backgroundLocation"
    icon="my-location"
    title="Say where help is needed"
    reason="An alarm goes out with the location of the phone that heard it. Choose “Always”, so that this works from your pocket. Your location is sent only during an alarm."
  />
);

export const NotificationsStep = (step: StepProps): ReactNode => (
  <PermissionStep
    {...step}
    permission="notifications"
    icon="notifications-active"
    title="Know at once"
    reason="A notification gives you time to cancel a press that was a mistake, and tells you when someone needs you. Earshot must be running to get one, so alarms always go by text too."
  />
);
