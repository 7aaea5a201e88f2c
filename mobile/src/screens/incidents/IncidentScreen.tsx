import { isOpen } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/common/Banner';
import { BigMessage } from '../../components/common/BigMessage';
import { Button } from '../../components/common/Button';
import { Loading } from '../../components/common/Loading';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ActiveIncident } from '../../components/incidents/ActiveIncident';
import { CancelPad } from '../../components/incidents/CancelPad';
import { ClosedIncident } from '../../components/incidents/ClosedIncident';
import { OpenDrill } from '../../components/incidents/OpenDrill';
import { PendingAlarm } from '../../components/incidents/PendingAlarm';
import { alarmName, assigneeOf } from '../../content/incidents';
import { useAlarm } from '../../hooks/useAlarm';
import type { ScreenProps } from '../../types/navigation.types';

export const IncidentScreen = ({ route }: ScreenProps<'Incident'>): ReactNode => {
  const { press, query, covered } = useAlarm(route.params);
  const incident = query.data;
  // Once a digit is typed the pad stays, so that the window's end does not snatch it away.
  const [padFor, setPadFor] = useState<object | null>(null);
  const showPad = (): void => setPadFor(route.params);

  if (incident && !isOpen(incident)) return <ClosedIncident incident={incident} />;
  if (incident?.isTest) return <OpenDrill incident={incident} />;
  if (incident?.state === 'active' && padFor !== route.params) {
    return <ActiveIncident incident={incident} onCancel={showPad} />;
  }

  const awaitsAPress = !route.params.id && !route.params.press;
  const renderAlarmStatus = (): ReactNode => {
    if (awaitsAPress) return null;
    if (incident?.state === 'pending') return <PendingAlarm incident={incident} />;
    if (incident) {
      return (
        <Banner
          tone="red"
          icon="notifications-active"
          title={`${alarmName(assigneeOf(incident))} is on`}
          message="Cancelling sends everyone an all-clear."
        >
          <Button kind="outlined" label="Back to the map" onPress={() => setPadFor(null)} />
        </Banner>
      );
    }
    if (press) return <PendingAlarm press={press} />;
    if (covered.incidentId) return <Loading query={query} />;
    return (
      <BigMessage
        icon="history"
        tone="grey"
        title="That was a while ago"
        message="If it raised an alarm, you will find it in History."
      />
    );
  };

  return (
    <ScreenFrame
      title="Alarm"
      explainsOffline={!incident}
      footer={
        (awaitsAPress || covered.presses.length > 0) && (
          <CancelPad alarm={covered} onTyping={showPad} />
        )
      }
    >
      {renderAlarmStatus()}
    </ScreenFrame>
  );
};
