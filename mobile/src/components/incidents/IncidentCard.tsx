import { isOpen, type IncidentSummary } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { incidentWording } from '../../content/incidents';
import { clockTime, dayAndTime } from '../../utils/times';
import { StatusCard } from '../common/StatusCard';

export const IncidentCard = ({ incident }: { incident: IncidentSummary }): ReactNode => {
  const navigation = useNavigation();
  const { id, startedAt, serverTime } = incident;
  return (
    <StatusCard
      {...incidentWording(incident)}
      time={isOpen(incident) ? clockTime(startedAt, serverTime) : dayAndTime(startedAt)}
      action={{
        label: isOpen(incident) ? 'Open' : 'See what happened',
        onPress: () => navigation.navigate('Incident', { id }),
      }}
    />
  );
};
