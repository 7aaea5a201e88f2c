import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePhone } from '../../hooks/usePhone';
import { TRAVELLING_BUTTON_TITLE } from '../../services/relay/stalkingGuard';
import type { StrangerButton } from '../../stores/strangerButtonStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export const TravellingButtonBanner = (): ReactNode => {
  const store = usePhone().stores.strangerButtons;
  const travelling = useStore(store, ({ buttons }) =>
    buttons.find(({ verdict }) => verdict === 'travelling'),
  );
  if (!travelling) return null;

  const decide = (verdict: StrangerButton['verdict']): unknown =>
    store.setState(({ buttons }) => ({
      buttons: buttons.map(button => (button === travelling ? { ...button, verdict } : button)),
    }));

  return (
    <Banner
      tone="amber"
      icon="visibility"
      title={TRAVELLING_BUTTON_TITLE}
      message="This phone heard the same stranger’s button in alarm many hours apart and in different places. Its owner can see where. Check your bag, coat and car."
    >
      <Button label="Stop sending my location" onPress={() => decide('withholdLocation')} />
      <Button kind="outlined" label="I know whose it is" onPress={() => decide('keepHelping')} />
    </Banner>
  );
};
