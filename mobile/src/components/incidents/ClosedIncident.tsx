import { DURATIONS, type Incident } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { deleteIncident } from '../../api/incidents';
import { incidentWording } from '../../content/incidents';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhone } from '../../hooks/usePhone';
import { BigMessage } from '../common/BigMessage';
import { Button } from '../common/Button';
import { ScreenFrame } from '../common/ScreenFrame';
import { Section } from '../common/Section';
import { TrailMap } from '../map/TrailMap';
import { PinSheet } from '../pin/PinSheet';
import { PeopleTold } from './PeopleTold';
import { Timeline } from './Timeline';

export const ClosedIncident = ({ incident }: { incident: Incident }): ReactNode => {
  const navigation = useNavigation();
  const { server } = usePhone();
  const [isDeleting, setDeleting] = useState(false);
  const { id, isTest, state, fixes, closedAt, serverTime } = incident;
  const { tone, title, detail } = incidentWording(incident);
  const headline = `${title} ${isTest || state === 'expired' ? 'has ended' : `was ${state}`}`;
  const canDelete = Date.parse(serverTime) - Date.parse(closedAt ?? '') >= DURATIONS.linkAfterClose;
  useAnnouncement(`${headline}. ${detail}`);

  return (
    <ScreenFrame
      title={isTest ? 'Drill' : 'Alarm'}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <BigMessage
        icon={tone === 'amber' ? 'priority-high' : 'check'}
        tone={tone}
        title={headline}
        message={detail}
      />
      <Timeline incident={incident} />
      <PeopleTold incident={incident} />
      {fixes.length > 0 && (
        <Section title="Trail">
          <TrailMap fixes={fixes} floorHint={null} />
        </Section>
      )}
      {canDelete && (
        <Button
          kind="plainDanger"
          icon="delete"
          label="Delete from History"
          onPress={() => setDeleting(true)}
        />
      )}
      {isDeleting && (
        <PinSheet
          title="Delete from History"
          message="Its timeline and trail are erased for good."
          onDone={pinHash => server.send(deleteIncident(id, pinHash)).then(navigation.goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </ScreenFrame>
  );
};
