import { DURATIONS, LIMITS, SECOND, type Incident } from '@earshot/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { incidentById, openIncidents } from '../api/incidents';
import { assigneeOf } from '../content/incidents';
import type { AlarmRef } from '../services/alarms/ownAlarmService';
import { awaitsServer, type OwnPress } from '../stores/ownAlarmStore';
import type { StackRoutes } from '../types/navigation.types';
import { usePhone } from './usePhone';
import { useRepeatOnScreen } from './useRepeatOnScreen';
import { useKnown } from './useServerData';

interface Alarm {
  press: OwnPress | undefined;
  query: UseQueryResult<Incident>;
  /** All that a PIN typed now would cover. */
  covered: AlarmRef;
}

// A receipt comes with no push, so the screen looks more often while one is expected.
const pollEvery = (incident: Incident | undefined): number => {
  if (!incident || incident.state === 'pending') return SECOND;
  const expectsReceipt = incident.notifications.some(
    ({ status }) => status === 'queued' || status === 'sent',
  );
  return expectsReceipt ? 3 * SECOND : DURATIONS.mapRefresh;
};

/** Joins what this phone heard with what the server knows. */
export const useAlarm = (asked: StackRoutes['Incident']): Alarm => {
  const { server, stores } = usePhone();
  const ownPresses = useStore(stores.ownAlarms, ({ presses }) => presses);
  const press = ownPresses.find(({ key }) => key === asked.press);
  const incidentId = asked.id ?? press?.incidentId ?? null;

  const query = useQuery({
    ...server.queryFor(incidentById(incidentId ?? '')),
    enabled: incidentId !== null,
  });
  useRepeatOnScreen(
    incidentId ? pollEvery(query.data) : null,
    () => void query.refetch({ cancelRefetch: false }),
  );

  // The list is kept on the phone, so the PIN can be typed even if the incident cannot be fetched.
  const listed = useKnown(openIncidents).data?.find(({ id }) => id === incidentId);
  const known = query.data ?? listed;
  const assignee = press ? press.assignee : known && assigneeOf(known);
  const heard = ownPresses.filter(own =>
    awaitsServer(own) ? own.assignee === assignee : incidentId && own.incidentId === incidentId,
  );
  const keys = new Set([...(known?.presses ?? []), ...heard].map(({ key }) => key));
  return {
    press,
    query,
    covered: { incidentId, presses: [...keys].slice(-LIMITS.sightingsPerPost) },
  };
};
