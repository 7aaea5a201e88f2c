import { DURATIONS, HOUR } from '@earshot/protocol';
import type { PhoneBase } from '../../types/phone.types';
import { watchPacedFixes } from '../pacedFixes';
import type { SendQueue } from '../queue/queueService';
import { runWhile } from '../runWhile';
import type { Surroundings } from '../surroundings';

/** The wearer's own phone keeps the map moving after the broadcast has ended. */
export interface OwnPosition {
  follow(press: string): void;
  /** While the button is heard, its sightings carry the position. */
  noteSighting(): void;
  /**
   * The phone cannot tell the duress PIN from the real one, by design. So after what looks like a
   * close it asks the server, with no position attached, and goes on only if that says so.
   */
  askWhetherToGoOn(press?: string): void;
}

const FOLLOW_FOR = HOUR;

export const createOwnPosition = (
  { device, stores: { ownAlarms }, detach }: PhoneBase,
  queue: SendQueue,
  surroundings: Surroundings,
): OwnPosition => {
  const { clock } = device;
  let sightedAt = -Infinity;

  const followed = (): string | undefined => ownAlarms.getState().following?.press;
  const timeLeft = (): number => (ownAlarms.getState().following?.until ?? 0) - clock.now();
  const stopFollowing = (): void => void ownAlarms.setState({ following: null });
  const follow = (press: string): void =>
    void ownAlarms.setState({ following: { press, until: clock.now() + FOLLOW_FOR } });

  runWhile([ownAlarms], followed, press => {
    const stopTimer = clock.after(timeLeft(), stopFollowing);
    const stopWatching = watchPacedFixes(device, fix => {
      if (timeLeft() <= 0 || clock.now() - sightedAt < DURATIONS.mapRefresh) return;
      const send = (): void => {
        if (followed() !== press) return;
        queue.add({ kind: 'position', press, observation: surroundings.observe(fix.at, fix) });
      };
      detach(surroundings.look().then(send));
    });
    return () => {
      stopTimer();
      stopWatching();
    };
  });

  queue.onSettled(({ item, reply }) => {
    if (item.kind !== 'position' || !reply || !('received' in reply)) return;
    if (!reply.wantsPosition) {
      queue.drop(other => other.kind === 'position' && other.press === item.press);
      if (followed() === item.press) stopFollowing();
    } else if (!item.observation) {
      follow(followed() ?? item.press);
    }
  });

  return {
    follow,
    noteSighting: () => void (sightedAt = clock.now()),
    askWhetherToGoOn(press = followed()) {
      if (press) queue.add({ kind: 'position', press, observation: null });
    },
  };
};
