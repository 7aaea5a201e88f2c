import type { ReactNode } from 'react';
import { changeAccount, myAccount } from '../../api/account';
import { Loading } from '../../components/common/Loading';
import { SwitchRow } from '../../components/common/Row';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Section } from '../../components/common/Section';
import { ChoiceTiles, type Choice } from '../../components/forms/ChoiceTiles';
import { AccountSection } from '../../components/settings/AccountSection';
import { PinSection } from '../../components/settings/PinSection';
import { ProfileRows } from '../../components/settings/ProfileRows';
import { useAction } from '../../hooks/useAction';
import { usePhone, usePreference } from '../../hooks/usePhone';
import { usePolled } from '../../hooks/useServerData';
import type { Appearance } from '../../stores/preferenceStore';

const APPEARANCES: Choice<Appearance>[] = [
  { value: 'light', label: 'Light', icon: 'light-mode' },
  { value: 'dark', label: 'Dark', icon: 'dark-mode' },
  { value: 'system', label: 'System', icon: 'brightness-auto' },
];

export const SettingsScreen = (): ReactNode => {
  const { server, stores } = usePhone();
  const query = usePolled(myAccount);
  const account = query.data;
  const setHelper = useAction((helperOptIn: boolean) =>
    server.send(changeAccount({ helperOptIn })),
  );

  return (
    <ScreenFrame isTab title="Settings">
      {account ? (
        <>
          <ProfileRows account={account} />
          <SwitchRow
            icon="volunteer-activism"
            title="Help people nearby"
            detail="Be asked to come when someone within 1 km raises an alarm"
            value={account.helperOptIn}
            onChange={setHelper.run}
          />
          <PinSection account={account} />
        </>
      ) : (
        <Loading query={query} />
      )}
      <Section title="Appearance">
        <ChoiceTiles
          label="Theme"
          choices={APPEARANCES}
          value={usePreference('appearance')}
          onChange={appearance => stores.preferences.setState({ appearance })}
        />
      </Section>
      <AccountSection />
    </ScreenFrame>
  );
};
