import { MINUTE } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { myButtons } from '../../api/buttons';
import { myContacts } from '../../api/contacts';
import { useNow } from '../../hooks/useNow';
import { usePhone, usePreference } from '../../hooks/usePhone';
import { useKnown } from '../../hooks/useServerData';
import { findGap, type Gap } from '../../utils/coverage';
import { Banner } from '../common/Banner';
import { Button, type ButtonProps } from '../common/Button';

export const CoverageCard = (): ReactNode => {
  const navigation = useNavigation();
  const { preferences } = usePhone().stores;
  const contacts = useKnown(myContacts).data;
  const buttons = useKnown(myButtons).data;
  const isRelayOn = usePreference('isRelayOn');
  const now = useNow(MINUTE);
  const gap = contacts && buttons && findGap({ contacts, buttons, isRelayOn, now });
  if (!gap) return null;

  const openContacts = (): void => navigation.navigate('Tabs', { screen: 'Contacts' });
  const remedies: Record<Gap['remedy'], ButtonProps> = {
    addContact: { label: 'Add a contact', onPress: openContacts },
    checkContacts: { label: 'Check contacts', onPress: openContacts },
    testButton: {
      label: 'Test it',
      onPress: () => navigation.navigate('TestButton', { id: gap.buttonId ?? '' }),
    },
    switchRelayOn: {
      label: 'Switch it on',
      onPress: () => preferences.setState({ isRelayOn: true }),
    },
  };
  return (
    <Banner tone="amber" icon="shield" title="Am I covered?" message={gap.message}>
      <Button {...remedies[gap.remedy]} />
    </Banner>
  );
};
