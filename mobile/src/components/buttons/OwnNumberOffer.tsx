import { LIMITS } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { myAccount } from '../../api/account';
import { myContacts } from '../../api/contacts';
import { useKnown } from '../../hooks/useServerData';
import { Dialog } from '../common/Dialog';
import { ContactSheet } from '../contacts/ContactSheet';

export const useLacksOwnNumber = (): boolean => {
  const contacts = useKnown(myContacts).data ?? [];
  return contacts.length < LIMITS.contacts && !contacts.some(({ isOwnNumber }) => isOwnNumber);
};

/** A push may not reach a sleeping phone, so a parent should be among those who are texted. */
export const OwnNumberOffer = ({ onDone }: { onDone(): void }): ReactNode => {
  const account = useKnown(myAccount).data;
  const [isAccepted, setAccepted] = useState(false);
  const myself = {
    name: account?.displayName,
    phoneE164: account?.phone ?? undefined,
    isOwnNumber: true,
  };
  return isAccepted ? (
    <ContactSheet contact={myself} onClose={onDone} />
  ) : (
    <Dialog
      icon="sms"
      title="Get the text yourself?"
      message="Add your own number as a contact. A text reaches you even when a notification does not."
      closeLabel="Not now"
      onClose={onDone}
      confirm={{ label: 'Add my number', onPress: () => setAccepted(true) }}
    />
  );
};
