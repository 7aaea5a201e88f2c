import { LIVE_STATUS_WORDING, isHelping, isolated } from '@earshot/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { followedAlarms } from '../../api/followedAlarms';
import { helpRequests } from '../../api/helpRequests';
import { helpRequestWording } from '../../content/helpRequests';
import { usePolled } from '../../hooks/useServerData';
import { clockTime } from '../../utils/times';
import { StatusCard } from '../common/StatusCard';

/** Alarms of people who have this user as a contact, and strangers' requests for help. */
export const OthersAlarmCards = (): ReactNode => {
  const navigation = useNavigation();
  const alarms = usePolled(followedAlarms).data?.filter(
    ({ status, canAnswer }) => status !== 'drill' || canAnswer,
  );
  const requests = usePolled(helpRequests).data?.filter(
    request => request.status === 'notified' || isHelping(request),
  );

  return (
    <>
      {alarms?.map(({ id, status, who, startedAt, serverTime }) => {
        const { label, tone, headline, advice } = LIVE_STATUS_WORDING[status];
        return (
          <StatusCard
            key={id}
            label={label}
            tone={tone}
            title={headline(isolated(who))}
            detail={status === 'drill' ? 'Answer it, as you would an alarm.' : advice}
            time={clockTime(startedAt, serverTime)}
            action={{ label: 'Open', onPress: () => navigation.navigate('FollowedAlarm', { id }) }}
          />
        );
      })}
      {requests?.map(request => (
        <StatusCard
          key={request.id}
          tone="red"
          {...helpRequestWording(request)}
          time={clockTime(request.askedAt, request.serverTime)}
          action={{
            label: 'Open',
            onPress: () => navigation.navigate('HelpRequest', { id: request.id }),
          }}
        />
      ))}
    </>
  );
};
