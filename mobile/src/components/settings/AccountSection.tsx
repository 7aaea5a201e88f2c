import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { usePhone } from '../../hooks/usePhone';
import { Dialog } from '../common/Dialog';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { PinSheet } from '../pin/PinSheet';

export const AccountSection = (): ReactNode => {
  const navigation = useNavigation();
  const { session } = usePhone();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setAsking(null);
  return (
    <Section title="Account">
      <Row icon="devices" title="Signed-in phones" onPress={() => navigation.navigate('Phones')} />
      <Row icon="logout" title="Sign out" onPress={() => setAsking('signOut')} />
      <Row
        icon="delete-forever"
        tone="red"
        title="Delete account"
        onPress={() => setAsking('delete')}
      />
      {asking === 'signOut' && (
        <Dialog
          icon="logout"
          tone="amber"
          title="Sign out?"
          message="This phone stops relaying and noticing safe places. Your buttons still work through other phones, and an alarm that is on goes on."
          onClose={close}
          confirm={{ label: 'Sign out', onPress: session.signOut }}
        />
      )}
      {asking === 'delete' && (
        <PinSheet
          title="Delete account"
          message="Your buttons stop raising alarms. Your contacts, places and History are erased at once, and cannot be brought back."
          onDone={session.deleteAccount}
          onClose={close}
        />
      )}
    </Section>
  );
};
