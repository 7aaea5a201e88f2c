import { DAY, HOUR, metresBetween, repeatEvery, type Point } from '@earshot/protocol';
import type { StrangerButton } from '../../stores/strangerButtonStore';
import type { PhoneBase } from '../../types/phone.types';
import { targetOf } from '../destinations';

// A transmitter hidden in someone's car would make their own phone report where they go. The
// warning never comes sooner than this, since it could also tip off an abductor.
const HEARD_OVER = 8 * HOUR;
const HEARD_APART_M = 500;

const REMEMBERED_FOR = 7 * DAY;
const SAME_SPOT_M = 100;
const MOST_SPOTS = 20;
const MOST_BUTTONS = 200;

export const TRAVELLING_BUTTON_TITLE = 'A panic button is travelling with you';

interface StalkingGuard {
  /** A stranger's button was heard in alarm. */
  note(buttonId: string, point: Point | null): void;
  withholdsLocation(buttonId: string): boolean;
}

/** Gives `button` itself when there is nothing new to remember. */
const withHearing = (button: StrangerButton, point: Point | null, now: number): StrangerButton => {
  const spots = point
    ? button.heardFrom.map(spot => ({ ago: now - spot.at, metres: metresBetween(spot, point) }))
    : [];
  const heard = { ...button, lastHeardAt: now };
  if (point && button.verdict === 'none') {
    if (spots.some(({ ago, metres }) => ago > HEARD_OVER && metres >= HEARD_APART_M)) {
      return { ...heard, heardFrom: [], verdict: 'travelling' };
    }
    if (spots.length < MOST_SPOTS && spots.every(({ metres }) => metres > SAME_SPOT_M)) {
      const spot = { lat: point.lat, lng: point.lng, at: now };
      return { ...heard, heardFrom: [...button.heardFrom, spot] };
    }
  }
  return now - button.lastHeardAt > HOUR ? heard : button;
};

export const createStalkingGuard = ({ device, stores, detach }: PhoneBase): StalkingGuard => {
  const store = stores.strangerButtons;
  const find = (id: string): StrangerButton | undefined =>
    store.getState().buttons.find(({ buttonId }) => buttonId === id);

  const forgetOld = (): void => {
    const oldest = device.clock.now() - REMEMBERED_FOR;
    store.setState(({ buttons }) => ({
      buttons: buttons
        .filter(({ lastHeardAt }) => lastHeardAt > oldest)
        .map(button => ({
          ...button,
          heardFrom: button.heardFrom.filter(({ at }) => at > oldest),
        })),
    }));
  };
  forgetOld();
  repeatEvery(device.clock, HOUR, forgetOld);

  return {
    withholdsLocation: buttonId => find(buttonId)?.verdict === 'withholdLocation',
    note(buttonId, point) {
      const now = device.clock.now();
      const before = find(buttonId) ?? {
        buttonId,
        lastHeardAt: now,
        heardFrom: [],
        verdict: 'none',
      };
      const after = withHearing(before, point, now);
      if (after === before) return;
      store.setState(({ buttons }) => ({
        buttons: [...buttons.filter(button => button !== before), after].slice(-MOST_BUTTONS),
      }));
      if (after.verdict === before.verdict) return;
      detach(
        device.notices.show({
          id: 'travelling-button',
          title: TRAVELLING_BUTTON_TITLE,
          body: 'Its owner can see where this phone hears it. You can stop that in Earshot.',
          tone: 'ordinary',
          target: targetOf('home'),
        }),
      );
    },
  };
};
