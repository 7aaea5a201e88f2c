import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { openIncidents } from '../../api/incidents';
import { alarmName } from '../../content/incidents';
import { usePhoneNow } from '../../hooks/useNow';
import { usePhone } from '../../hooks/usePhone';
import { usePolled } from '../../hooks/useServerData';
import { NOT_SENT_AFTER, PRESS_REMEMBERED_FOR } from '../../services/alarms/ownAlarmService';
import { awaitsServer, type OwnPress } from '../../stores/ownAlarmStore';
import { clockTime } from '../../utils/times';
import { StatusCard } from '../common/StatusCard';
import { IncidentCard } from '../incidents/IncidentCard';

const UnsentCard = ({ press }: { press: OwnPress }): ReactNode => {
  const navigation = useNavigation();
  const now = usePhoneNow();
  if (now - press.heardAt > PRESS_REMEMBERED_FOR) return null;
  const isLate = press.stage === 'queued' && now - press.heardAt >= NOT_SENT_AFTER;
  return (
    <StatusCard
      tone="red"
      label={isLate ? 'Not sent' : 'Sending'}
      title={alarmName(press.assignee)}
      detail={isLate ? 'Earshot cannot be reached.' : null}
      time={clockTime(press.heardAt, now)}
      action={{
        label: 'Open',
        onPress: () => navigation.navigate('Incident', { press: press.key }),
      }}
    />
  );
};

export const OwnAlarmCards = (): ReactNode => {
  const incidents = usePolled(openIncidents).data;
  const presses = useStore(usePhone().stores.ownAlarms, alarms => alarms.presses);
  const newestUnsent = new Map(presses.filter(awaitsServer).map(press => [press.assignee, press]));
  return (
    <>
      {[...newestUnsent.values()].map(press => (
        <UnsentCard key={press.key} press={press} />
      ))}
      {incidents?.map(incident => (
        <IncidentCard key={incident.id} incident={incident} />
      ))}
    </>
  );
};
