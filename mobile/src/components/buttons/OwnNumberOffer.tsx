import { LIMITS } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { myAccount } from '../../api/account';
import { myContacts } from '../../api/contacts';
import { useKnown } from '../../hooks/useServerData';
import { Banner } from '../common/Banner';
import { ContactSheet } from '../contacts/ContactSheet';

export const useLacksOwnNumber = (): boolean => {
  const contacts = useKnown(myContacts).data ?? [];
  return contacts.length < LIMITS.contacts && !contacts.some(({ isOwnNumber }) => isOwnNumber);
};

/** A push may not reach a sleeping phone, so a parent should be among those who are texted. */
export const OwnNumberOffer = ({ onDone }: { onDone(): void }): ReactNode => {
  const account = useKnown(myAccount).data;
  const myself = {
    name: account?.displayName,
    phoneE164: account?.phone ?? undefined,
    isOwnNumber: true,
  };
  return (
    <ContactSheet contact={myself} onClose={onDone}>
      <Banner
        tone="blue"
        icon="sms"
        title="Button saved. Get its text yourself?"
        message="Add your own number. A text reaches you even when a notification does not."
      />
    </ContactSheet>
  );
};
