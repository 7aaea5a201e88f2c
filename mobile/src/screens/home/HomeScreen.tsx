import { LIMITS } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { myButtons } from '../../api/buttons';
import { ButtonCard } from '../../components/buttons/ButtonCard';
import { Button } from '../../components/common/Button';
import { Hint } from '../../components/common/Hint';
import { IconButton } from '../../components/common/IconButton';
import { Loading } from '../../components/common/Loading';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Section } from '../../components/common/Section';
import { CoverageCard } from '../../components/home/CoverageCard';
import { OthersAlarmCards } from '../../components/home/OthersAlarmCards';
import { OwnAlarmCards } from '../../components/home/OwnAlarmCards';
import { PermissionBanner } from '../../components/home/PermissionBanner';
import { RelayRows } from '../../components/home/RelayRows';
import { SosArea } from '../../components/home/SosArea';
import { TravellingButtonBanner } from '../../components/home/TravellingButtonBanner';
import { PinResetBanner } from '../../components/pin/PinResetBanner';
import { useScreenfulFirst } from '../../hooks/useScreenfulFirst';
import { usePolled } from '../../hooks/useServerData';

export const HomeScreen = (): ReactNode => {
  const navigation = useNavigation();
  const buttons = usePolled(myButtons);
  const count = buttons.data?.length;
  // A shaking hand must not turn the hold into a scroll.
  const [isSosHeld, setSosHeld] = useState(false);

  return (
    <ScreenFrame
      isTab
      title="Earshot"
      scroll={{ scrollEnabled: !isSosHeld }}
      headerAction={
        <IconButton icon="history" label="History" onPress={() => navigation.navigate('History')} />
      }
    >
      <PermissionBanner />
      <OwnAlarmCards />
      <OthersAlarmCards />
      <SosArea onHeldChange={setSosHeld} />
      <CoverageCard />
      <TravellingButtonBanner />
      <PinResetBanner />
      <Section title="Your buttons">
        {useScreenfulFirst(buttons.data)?.map(button => (
          <ButtonCard key={button.id} button={button} />
        )) ?? <Loading query={buttons} />}
        {count === 0 && (
          <Hint>
            A button raises the alarm when your phone is out of reach. Add one with the code on its
            packaging.
          </Hint>
        )}
        <Button
          kind="outlined"
          icon="add"
          label="Add Button"
          disabled={count === LIMITS.buttons}
          onPress={() => navigation.navigate('ButtonForm', {})}
        />
        {count === LIMITS.buttons && (
          <Hint centred>You can have up to {LIMITS.buttons} buttons.</Hint>
        )}
      </Section>
      <Section title="This phone">
        <RelayRows />
      </Section>
    </ScreenFrame>
  );
};
