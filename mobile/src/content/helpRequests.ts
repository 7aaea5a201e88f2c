import { formatDistance, isolated, type HelpRequest } from '@earshot/protocol';

const LABELS: Record<HelpRequest['status'], string> = {
  notified: 'Help request',
  declined: 'Declined',
  accepted: 'On your way',
  arrived: 'You are there',
};

export const STRANGER_NEEDS_HELP = 'Someone nearby needs help';

export const distanceAway = (metres: number): string =>
  `About ${formatDistance(Math.max(50, Math.round(metres / 50) * 50))} away.`;

export const helpRequestWording = ({
  status,
  person,
  distanceM,
}: HelpRequest): { label: string; title: string; detail: string } => ({
  label: LABELS[status],
  title: person ? `${isolated(person.firstName)} needs help` : STRANGER_NEEDS_HELP,
  detail: person ? 'Your location is shared until this ends.' : distanceAway(distanceM ?? 0),
});
