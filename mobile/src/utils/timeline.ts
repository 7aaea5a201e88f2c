import {
  isolated,
  listOf,
  type Delivery,
  type Incident,
  type MessageKind,
} from '@earshot/protocol';
import { hasLeft } from './deliveries';

export interface Moment {
  at: string;
  text: string;
}

const MESSAGE_NAMES: Record<MessageKind, string> = {
  alert: 'Alarm',
  pressedAgain: '“Pressed again”',
  reminder: 'Reminder',
  located: 'Location',
  forced: '“Forced to cancel”',
  allClear: 'All-clear',
  unconfirmed: '“Not confirmed safe”',
  noSignal: '“No signal”',
  drill: 'Drill',
};

const outcomeOf = (text: Delivery): string => {
  if (hasLeft(text)) return 'texted to';
  return text.status === 'failed' ? 'did not reach' : 'waiting to go to';
};

const textMoments = (deliveries: Delivery[]): Moment[] => {
  const groups = new Map<string, Moment & { names: string[] }>();
  for (const delivery of deliveries.filter(({ channel }) => channel === 'sms')) {
    const moment = {
      at: delivery.createdAt,
      text: `${MESSAGE_NAMES[delivery.kind]} ${outcomeOf(delivery)}`,
    };
    const key = moment.at + moment.text;
    groups.set(key, {
      ...moment,
      names: [...(groups.get(key)?.names ?? []), isolated(delivery.name)],
    });
  }
  return [...groups.values()].map(({ at, text, names }) => ({
    at,
    text: `${text} ${listOf(names)}`,
  }));
};

const endingOf = ({ state, isTest, closedWithPin }: Incident): string => {
  if (isTest) return 'Drill ended';
  if (state === 'expired') return 'Ended after 2 hours with no signal';
  return `${state === 'cancelled' ? 'Cancelled' : 'Resolved'} ${closedWithPin ? 'with' : 'without'} the PIN`;
};

export const timelineOf = (incident: Incident): Moment[] =>
  [
    // A button's press is named by its ID and counter, and an SOS by an id alone.
    ...incident.presses.map(({ at, key }) => ({
      at,
      text: key.includes(':') ? 'Button pressed' : 'SOS held on the phone',
    })),
    ...incident.answers.map(({ at, name }) => ({ at, text: `${isolated(name)} answered` })),
    ...(incident.closedAt ? [{ at: incident.closedAt, text: endingOf(incident) }] : []),
    ...textMoments(incident.notifications),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
