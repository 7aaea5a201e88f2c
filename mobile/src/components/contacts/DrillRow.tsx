import { countOf, type Contact } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { startDrill } from '../../api/incidents';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { Dialog } from '../common/Dialog';
import { Row } from '../common/Row';

export const DrillRow = ({ contacts }: { contacts: Contact[] }): ReactNode => {
  const navigation = useNavigation();
  const { server } = usePhone();
  const [isAsking, setAsking] = useState(false);
  const drill = useAction(async () => {
    const { id } = await server.send(startDrill);
    setAsking(false);
    navigation.navigate('Incident', { id });
  });
  return (
    <>
      <Row
        icon="school"
        title="Run a drill"
        detail="Prove that a text reaches each number"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          icon="school"
          title="Run a drill?"
          message={`A text marked as practice goes to ${countOf(contacts.length, 'contact')}. It holds no location, and never goes to the police or helpers.`}
          onClose={() => setAsking(false)}
          confirm={{ label: 'Send', onPress: drill.run, isBusy: drill.isBusy }}
        />
      )}
    </>
  );
};
