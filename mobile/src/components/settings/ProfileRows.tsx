import { formatPhoneNumber, type Account } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { RegionSheet, regionName } from './RegionSheet';
import { useNameForm } from './useNameForm';

const NameSheet = ({ onClose }: { onClose(): void }): ReactNode => {
  const { fields, ...form } = useNameForm(onClose);
  return (
    <Sheet title="Change your name" onClose={onClose} {...form}>
      {fields}
    </Sheet>
  );
};

export const ProfileRows = ({ account }: { account: Account }): ReactNode => {
  const { displayName, email, phone, regionCode, policeNumber } = account;
  const [sheet, setSheet] = useState<'name' | 'region' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <Row
        icon="person"
        title={displayName || 'Add your name'}
        detail={email ?? formatPhoneNumber(phone ?? '')}
        onPress={() => setSheet('name')}
      />
      <Row
        icon="public"
        title="Region"
        detail={regionCode ? regionName(regionCode) : 'Not set'}
        onPress={() => setSheet('region')}
      />
      <Row
        icon="local-police"
        tone={policeNumber ? 'blue' : 'grey'}
        title="Police number"
        detail={
          policeNumber
            ? `${formatPhoneNumber(policeNumber)} is texted for alarms in this region`
            : 'None available. The police are not texted in this region.'
        }
      />
      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'region' && <RegionSheet onClose={close} />}
    </>
  );
};
