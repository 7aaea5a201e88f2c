import { CONTACT_LIMIT_MESSAGE, LIMITS } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { myContacts } from '../../api/contacts';
import { BigMessage } from '../../components/common/BigMessage';
import { Button } from '../../components/common/Button';
import { Hint } from '../../components/common/Hint';
import { Loading } from '../../components/common/Loading';
import { Row } from '../../components/common/Row';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Section } from '../../components/common/Section';
import { ContactList } from '../../components/contacts/ContactList';
import { ContactSheet } from '../../components/contacts/ContactSheet';
import { DrillRow } from '../../components/contacts/DrillRow';
import { usePolled } from '../../hooks/useServerData';

export const ContactsScreen = (): ReactNode => {
  const navigation = useNavigation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const query = usePolled(myContacts);
  const contacts = query.data;
  const [isAdding, setAdding] = useState(false);
  const isFull = (contacts?.length ?? 0) >= LIMITS.contacts;

  return (
    <ScreenFrame isTab title="Contacts" scroll={{ ref: scrollRef }}>
      <Button
        icon="person-add"
        label="Add contact"
        disabled={isFull}
        onPress={() => setAdding(true)}
      />
      {isFull && <Hint centred>{CONTACT_LIMIT_MESSAGE}</Hint>}
      {!contacts && <Loading query={query} />}
      {contacts?.length === 0 && (
        <BigMessage
          icon="people"
          title="No contacts yet"
          message="In an alarm, each contact gets a text with a live map. They do not need the app."
        />
      )}
      {contacts && contacts.length > 0 && (
        <Section title="Emergency contacts" count={`${contacts.length} of ${LIMITS.contacts}`}>
          <ContactList contacts={contacts} scrollRef={scrollRef} />
          <DrillRow contacts={contacts} />
        </Section>
      )}
      <Row
        icon="connect-without-contact"
        title="People who alert you"
        detail="Enter an invitation from family or a friend"
        onPress={() => navigation.navigate('LinkedOwners', {})}
      />
      {isAdding && <ContactSheet onClose={() => setAdding(false)} />}
    </ScreenFrame>
  );
};
