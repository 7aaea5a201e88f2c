import {
  MINUTE,
  isTestFrame,
  pressKey,
  type FramesPost,
  type OwnPosition,
  type Sos,
} from '@earshot/protocol';
import { randomUUID } from 'node:crypto';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import { tryLater } from '../core/refusal';
import { fromPhoneClock, plus } from '../core/time';
import { judgePresses, type Signal, type Verdict } from './judgePresses';
import {
  readButtonSource,
  readPositionSource,
  readSosSource,
  type Source,
  type SourceQuery,
} from './readSource';
import { saveVerdict } from './saveVerdict';

// Five minutes more than a phone keeps a frame, so that the server is never the one to drop it.
const OLDEST_FRAME = 35 * MINUTE;
const MOST_TRIES = 100;

/** Reads, judges and saves. It goes round again only when another request got in first. */
const hear = async (
  context: Context,
  relayId: string,
  signals: Signal[],
  read: (db: Database, query: SourceQuery) => Promise<Source | undefined>,
  judge: (source: Source, signals: Signal[]) => Verdict,
): Promise<Source | undefined> => {
  const keys = signals.map(({ key }) => key);
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const now = context.now();
    const source = await read(context.db, { relayId, keys, now });
    if (!source) return undefined;
    const heard = { source, signals, relayId, now };
    const result = await saveVerdict(context.db, heard, judge(source, signals));
    if (!result) continue;
    if (result.isDue) context.wake();
    return source;
  }
  throw tryLater();
};

export const hearFrames = async (
  context: Context,
  relayId: string,
  { sentAt, sightings }: FramesPost,
): Promise<void> => {
  const now = context.now();
  const byButton = new Map<string, Signal[]>();
  for (const sighting of sightings) {
    if (!sighting) continue;
    const { buttonId, batteryPct, rssi } = sighting;
    const stamped = fromPhoneClock(sighting.heardAt, sentAt, now);
    const seemsOld = plus(stamped, OLDEST_FRAME) <= now;
    // Without `sentAt`, an old frame cannot be told from a wrong clock.
    if (seemsOld && sentAt !== null) continue;
    const at = seemsOld ? now : stamped;
    const signals = byButton.get(buttonId) ?? [];
    const isTest = isTestFrame(sighting);
    signals.push({ key: pressKey(sighting), at, isTest, batteryPct, rssi, observation: sighting });
    byButton.set(buttonId, signals);
  }

  // A failure for one button must not keep the others from being heard.
  const failures: unknown[] = [];
  for (const [buttonId, signals] of byButton) {
    await hear(
      context,
      relayId,
      signals.sort((a, b) => a.at.getTime() - b.at.getTime()),
      (db, query) => readButtonSource(db, { ...query, buttonId }),
      judgePresses,
    ).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
};

const ownSignal = (key: string, observation: Sos, now: Date): Signal => {
  const stamped = fromPhoneClock(observation.heardAt, observation.sentAt, now);
  const oldest = plus(now, -OLDEST_FRAME);
  const at = stamped < oldest ? oldest : stamped;
  return { key, at, isTest: false, batteryPct: null, rssi: null, observation };
};

/** An SOS is a press whose key never recurs. Gives that key. */
export const hearSos = async (context: Context, ownerId: string, sos: Sos): Promise<string> => {
  const signal = ownSignal(sos.id ?? randomUUID(), sos, context.now());
  await hear(context, ownerId, [signal], readSosSource, (source, signals) =>
    judgePresses(source, signals, Infinity),
  );
  return signal.key;
};

/** Adds a fix, and is never a press. Says whether the phone should go on. */
export const hearOwnPosition = async (
  context: Context,
  ownerId: string,
  position: OwnPosition,
): Promise<boolean> => {
  const signal = ownSignal(position.press, position, context.now());
  const source = await hear(context, ownerId, [signal], readPositionSource, ({ open }) => {
    const joins = (position.fix && open[0]) ?? null;
    return { newPresses: [], opensId: null, joins, inAlarm: joins ? [signal] : [] };
  });
  return Boolean(source?.open.length);
};
