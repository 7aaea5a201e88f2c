import type { Point } from './geo';
import { DAY, HOUR, MINUTE, SECOND } from './limits';
import type { LiveStatus, LiveView } from './schemas/liveView';

export const formatCoordinates = ({ lat, lng }: Point): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const formatDistance = (metres: number): string =>
  metres < 1000 ? `${Math.round(metres)} m` : `${Number((metres / 1000).toFixed(1))} km`;

export const formatAccuracy = (accuracyM: number | null): string =>
  accuracyM === null ? 'unknown' : `±${formatDistance(accuracyM)}`;

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const listOf = (names: string[]): string =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');

export const formatAge = (ms: number): string => {
  if (ms < 10 * SECOND) return 'just now';
  if (ms < MINUTE) return `${Math.floor(ms / SECOND)} s ago`;
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min ago`;
  if (ms < DAY) return `${Math.floor(ms / HOUR)} h ago`;
  return `${countOf(Math.floor(ms / DAY), 'day')} ago`;
};

/** Keeps a right-to-left name from reordering the sentence around it. */
export const isolated = (name: string): string =>
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/.test(name) ? `\u200E${name}\u200E` : name;

export const describeWhoIsOnIt = (answers: { name: string }[], isPast: boolean): string | null => {
  if (answers.length === 0) return null;
  const names = listOf(answers.map(({ name }) => isolated(name)));
  if (isPast) return `${names} answered.`;
  return `${names} ${answers.length === 1 ? 'is' : 'are'} on it.`;
};

export const describeHelpers = ({
  helpersOnTheWay,
  helpersArrived,
}: Pick<LiveView, 'helpersOnTheWay' | 'helpersArrived'>): string | null =>
  [
    helpersOnTheWay > 0 && `${countOf(helpersOnTheWay, 'helper')} on the way.`,
    helpersArrived > 0 && `${countOf(helpersArrived, 'helper')} said they are there.`,
  ]
    .filter(Boolean)
    .join(' ') || null;

interface StatusWording {
  label: string;
  tone: 'red' | 'amber' | 'green' | 'blue';
  headline: (who: string) => string;
  advice: string;
}

/** What a contact reads, the same on the live page, in the app and in a notification. */
export const LIVE_STATUS_WORDING: Record<LiveStatus, StatusWording> = {
  needsHelp: {
    label: 'Alarm on',
    tone: 'red',
    headline: who => `${who} needs help`,
    advice: 'If they may be in danger, call the police.',
  },
  forced: {
    label: 'Alarm on',
    tone: 'red',
    headline: who => `${who} was forced to cancel`,
    advice: 'They still need help. Do not call or text them. Call the police.',
  },
  allClear: {
    label: 'All clear',
    tone: 'green',
    headline: who => `The alarm for ${who} is over`,
    advice: 'It was closed with the PIN.',
  },
  unconfirmed: {
    label: 'Not confirmed safe',
    tone: 'amber',
    headline: who => `Check on ${who}`,
    advice: 'The alarm was closed without the PIN, so they are not confirmed safe. Call them.',
  },
  noSignal: {
    label: 'Not confirmed safe',
    tone: 'amber',
    headline: who => `No signal from ${who}`,
    advice: 'Nothing was heard for 2 hours. They are not confirmed safe.',
  },
  drill: {
    label: 'Practice',
    tone: 'blue',
    headline: who => `${who} is running a drill`,
    advice: 'This is practice: nobody is in danger. A real alarm shows a live map here.',
  },
};
