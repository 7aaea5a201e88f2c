import { countOf, listOf } from '@earshot/protocol';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { myAccount } from '../../api/account';
import { myContacts } from '../../api/contacts';
import { useKnown, usePolled } from '../../hooks/useServerData';
import { SPACE } from '../../theme';
import { getsOwnersAlarm } from '../../utils/coverage';
import { Hint } from '../common/Hint';
import { Column } from '../common/Layout';
import { HoldDisc } from './HoldDisc';

export const SosArea = (disc: ComponentProps<typeof HoldDisc>): ReactNode => {
  const contacts = usePolled(myContacts).data?.filter(getsOwnersAlarm);
  const hasPolice = Boolean(useKnown(myAccount).data?.policeNumber);
  const told = [
    ...(contacts?.length ? [countOf(contacts.length, 'contact')] : []),
    ...(hasPolice ? ['the police'] : []),
  ];
  // A disc that alerts nobody is not shown. While that is unknown, it is.
  if (contacts && told.length === 0) return null;
  return (
    <Column centred gap="m" style={styles.area}>
      <HoldDisc {...disc} />
      <Hint centred>Hold for 3 seconds to alert {listOf(told) || 'your contacts'}.</Hint>
    </Column>
  );
};

const styles = StyleSheet.create({ area: { paddingVertical: SPACE.s } });
