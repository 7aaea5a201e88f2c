import { describeWhoIsOnIt, isOpen, isolated, type IncidentSummary } from '@earshot/protocol';
import type { Tone } from '../theme';

export const alarmName = (assignee: string | null): string =>
  assignee === null ? 'Your alarm' : `Alarm for ${isolated(assignee)}`;

export const assigneeOf = ({
  aboutOwner,
  who,
}: Pick<IncidentSummary, 'aboutOwner' | 'who'>): string | null => (aboutOwner ? null : who);

interface IncidentWording {
  label: string;
  tone: Tone;
  title: string;
  detail: string;
}

export const incidentWording = (incident: IncidentSummary): IncidentWording => {
  const { state, isTest, closedWithPin, activatedAt } = incident;
  const isOn = isOpen(incident);
  const answers =
    describeWhoIsOnIt(incident.answers, isTest || !isOn) ??
    (isOn ? 'Nobody has answered yet.' : 'Nobody answered.');
  if (isTest) return { label: 'Practice', tone: 'blue', title: 'Your drill', detail: answers };

  const title = alarmName(assigneeOf(incident));
  if (state === 'pending')
    return { label: 'Starting', tone: 'red', title, detail: 'Enter your PIN if it was a mistake.' };
  if (state === 'active') return { label: 'Alarm on', tone: 'red', title, detail: answers };
  if (state === 'expired') {
    return {
      label: 'No signal',
      tone: 'amber',
      title,
      detail: 'Nothing was heard for 2 hours. There was no all-clear.',
    };
  }
  const label = state === 'cancelled' ? 'Cancelled' : 'Resolved';
  if (!activatedAt) return { label, tone: 'grey', title, detail: 'Nobody was told.' };
  return closedWithPin
    ? { label, tone: 'green', title, detail: 'It was closed with the PIN.' }
    : {
        label,
        tone: 'amber',
        title,
        detail: 'It was closed without the PIN, so there was no all-clear.',
      };
};
