import { DURATIONS, type Observation, type Point } from '@earshot/protocol';
import { randomUUID } from 'node:crypto';

/** A frame of one button, or an SOS, with its time on our clock. */
export interface Signal {
  key: string;
  at: Date;
  isTest: boolean;
  batteryPct: number | null;
  rssi: number | null;
  observation: Observation;
}

interface OpenIncident {
  id: string;
  /** By the duress PIN. */
  isHidden: boolean;
  coverForId: string | null;
  anchor: Point | null;
  paced: boolean;
}

/** What is already known about the source of the signals. */
export interface History {
  presses: { key: string; at: string }[];
  open: OpenIncident[];
  /** When a PIN last took one of its alarms back. */
  pinAt: Date | null;
}

export interface Verdict {
  newPresses: { key: string; at: Date; incidentId: string | null }[];
  opensId: string | null;
  /** With `opensId` too, this one is hidden and the new one is only its cover. */
  joins: OpenIncident | null;
  /** The signals that belong to an incident. No other leaves a position behind. */
  inAlarm: Signal[];
}

export const judgePresses = (
  history: History,
  signals: Signal[],
  pressLasts: number = DURATIONS.press,
): Verdict => {
  const known = history.presses.map(({ key, at }) => ({ key, at: new Date(at) }));
  const shown = history.open.find(incident => !incident.isHidden);
  const real = shown && !shown.coverForId ? shown : history.open.find(open => open.isHidden);
  const verdict: Verdict = { newPresses: [], opensId: null, joins: null, inAlarm: [] };

  for (const signal of signals) {
    const { key, at, isTest } = signal;
    const isNew = !known.some(
      press => press.key === key && Math.abs(at.getTime() - press.at.getTime()) <= pressLasts,
    );
    const wasTakenBack = history.pinAt !== null && at < history.pinAt;
    if (isNew && !isTest && !wasTakenBack && !(shown && real)) verdict.opensId ??= randomUUID();

    const incidentId = isTest ? null : (verdict.opensId ?? shown?.id ?? real?.id ?? null);
    if (incidentId) {
      verdict.inAlarm.push(signal);
      verdict.joins = real ?? null;
    }
    if (isNew) {
      known.push({ key, at });
      verdict.newPresses.push({ key, at, incidentId });
    }
  }
  return verdict;
};
