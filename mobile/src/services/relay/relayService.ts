import {
  DURATIONS,
  SECOND,
  decodeFrame,
  isTestFrame,
  pressKey,
  withDeadline,
  type BroadcastFrame,
  type PanicButton,
} from '@earshot/protocol';
import { myButtons } from '../../api/buttons';
import type { Stores } from '../../stores';
import type { PhoneBase } from '../../types/phone.types';
import type { SendQueue } from '../queue/queueService';
import { runWhile } from '../runWhile';
import { NOTHING_OBSERVED, type Surroundings } from '../surroundings';
import { createStalkingGuard } from './stalkingGuard';

const BETWEEN_POSTS = 5 * SECOND;
const REPEAT_WAITS_FOR_FIX = SECOND;

interface HeardPress {
  frame: BroadcastFrame;
  rssi: number | null;
  firstHeardAt: number;
  heardAt: number;
  postedAt: number;
  awaitsFix: boolean;
}

interface Parts {
  queue: SendQueue;
  surroundings: Surroundings;
  onOwnFrame(key: string, button: PanicButton): void;
}

/** A phone that the server has signed out still has its account id, and goes on listening. */
export const isRelaying = ({ status, preferences }: Stores): boolean => {
  const { isRelayOn, accountId } = preferences.getState();
  return isRelayOn && (accountId !== null || status.getState().token !== null);
};

/** From advertisement bytes to a sighting in the queue. */
export const startRelay = (base: PhoneBase, { queue, surroundings, onOwnFrame }: Parts): void => {
  const { device, stores, server, detach } = base;
  const { clock } = device;
  const guard = createStalkingGuard(base);
  const presses = new Map<string, HeardPress>();

  const ownButton = (id: string): PanicButton | undefined =>
    server.read(myButtons)?.find(button => button.id === id);

  const mayLocate = (frame: BroadcastFrame): boolean =>
    !isTestFrame(frame) && !guard.withholdsLocation(frame.buttonId);

  /** Says whether the sighting had a fix. */
  const post = (press: HeardPress): boolean => {
    const { frame, rssi, heardAt } = press;
    const isOwn = ownButton(frame.buttonId) !== undefined;
    const observation = {
      ...surroundings.observe(heardAt),
      ...(!mayLocate(frame) && NOTHING_OBSERVED),
    };
    press.postedAt = clock.now();
    queue.add({ kind: 'sighting', sighting: { ...frame, ...observation, rssi }, isOwn });
    if (!isOwn && !isTestFrame(frame)) guard.note(frame.buttonId, observation.fix);
    return observation.fix !== null;
  };

  // The first post raises the alarm, so it waits for nothing.
  const report = async (press: HeardPress, isFirst: boolean): Promise<void> => {
    const wentWithFix = isFirst && post(press);
    if (!mayLocate(press.frame)) return;
    const looking = surroundings.look();
    if (!isFirst) await withDeadline(clock, REPEAT_WAITS_FOR_FIX, looking, null);
    if ((isFirst ? wentWithFix : post(press)) || press.awaitsFix) return;
    press.awaitsFix = true;
    if (await looking) post(press);
    press.awaitsFix = false;
  };

  const hear = (frame: BroadcastFrame, rssi: number | null): void => {
    const now = clock.now();
    for (const [key, { firstHeardAt }] of presses) {
      if (Math.abs(now - firstHeardAt) <= DURATIONS.press) break;
      presses.delete(key);
    }
    const key = pressKey(frame);
    const known = presses.get(key);
    const press = Object.assign(
      known ?? { firstHeardAt: now, postedAt: -Infinity, awaitsFix: false },
      { frame, rssi, heardAt: now },
    );
    presses.set(key, press);
    if (Math.abs(now - press.postedAt) < BETWEEN_POSTS) return;
    press.postedAt = now;
    detach(report(press, !known));
    const button = ownButton(frame.buttonId);
    if (button && !isTestFrame(frame)) onOwnFrame(key, button);
  };

  queue.onSettled(({ item }) => {
    if (item.kind === 'sighting' && item.isOwn) detach(server.refresh(myButtons));
  });

  runWhile(
    [stores.status, stores.preferences],
    () => isRelaying(stores),
    () => {
      const stop = device.radio.scan({
        onState: radio => stores.status.setState({ radio }),
        onAdvertisement(serviceData, rssi) {
          const frame = decodeFrame(serviceData);
          if (frame) hear(frame, rssi);
        },
      });
      return () => {
        stop();
        stores.status.setState({ radio: 'off' });
      };
    },
  );
};
