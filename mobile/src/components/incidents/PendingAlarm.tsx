import { DURATIONS, type Incident } from '@earshot/protocol';
import type { ReactNode } from 'react';
import { assigneeOf } from '../../content/incidents';
import { usePhoneNow } from '../../hooks/useNow';
import { useStatus } from '../../hooks/usePhone';
import { NOT_SENT_AFTER } from '../../services/alarms/ownAlarmService';
import type { OwnPress } from '../../stores/ownAlarmStore';
import { Countdown } from './Countdown';
import { NotSent } from './NotSent';

type Props = { incident: Incident } | { press: OwnPress };

/**
 * One component renders both the local `press` and the server's pending `incident`, so that
 * `Countdown` stays mounted across the change and does not repeat its vibration or announcement.
 */
export const PendingAlarm = (props: Props): ReactNode => {
  const now = usePhoneNow();
  const clockOffset = useStatus('clockOffset');

  if ('incident' in props) {
    const endsAt = Date.parse(props.incident.activatesAt) - clockOffset;
    return <Countdown endsAt={endsAt} assignee={assigneeOf(props.incident)} />;
  }

  const { press } = props;
  const hasTimedOut = press.stage === 'queued' && now - press.heardAt >= NOT_SENT_AFTER;
  if (hasTimedOut || press.stage === 'ignored') return <NotSent press={press} />;
  return <Countdown endsAt={press.heardAt + DURATIONS.cancelWindow} assignee={press.assignee} />;
};
