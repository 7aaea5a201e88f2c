import { isolated, listOf, type Place, type PlaceMatch } from '@earshot/protocol';
import type { Presence } from '../stores/presenceStore';
import type { Tone } from '../theme';
import { clockTime } from '../utils/times';

export const PLACE_ICONS = { wifi: 'wifi', beacon: 'settings-input-antenna' } as const;

export const NO_WIFI_ON_IPHONE = 'An iPhone cannot scan for Wi-Fi names. Use a beacon instead.';

export const describeMatch = ({ kind, ssid, major, minor }: PlaceMatch): string =>
  kind === 'wifi' ? `Wi-Fi · ${isolated(ssid ?? '')}` : `Beacon · ${major} / ${minor}`;

export const describeWatchers = ({ watchers, notifyArrive, notifyLeave }: Place): string => {
  const events = [notifyArrive && 'arrive', notifyLeave && 'leave'].filter(Boolean).join(' or ');
  if (watchers.length === 0) return 'No watchers. Nobody is told.';
  if (!events) return 'Both notices are off. Nobody is told.';
  const names = watchers.map(({ name, textsStopped, lastTextFailed }) => {
    const trouble =
      (textsStopped && ' (replied STOP)') || (lastTextFailed && ' (last text failed)');
    return isolated(name) + (trouble || '');
  });
  return `Tells ${listOf(names)} when you ${events}.`;
};

interface StateWording {
  label: string;
  tone: Tone;
  detail: string;
}

export const describePresence = (
  { state, since, isPaused }: Presence,
  { kind }: PlaceMatch,
  now: number,
): StateWording => {
  if (isPaused) {
    const radio = kind === 'wifi' ? 'Wi-Fi' : 'Bluetooth';
    return {
      label: 'Paused',
      tone: 'amber',
      detail: `No fresh scan. Are ${radio} and location on?`,
    };
  }
  if (state === 'unknown')
    return { label: 'Checking', tone: 'grey', detail: 'This takes about a minute.' };
  const detail = `since ${clockTime(since, now)}`;
  return state === 'inside'
    ? { label: 'Inside', tone: 'green', detail }
    : { label: 'Outside', tone: 'grey', detail };
};
