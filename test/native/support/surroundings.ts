import { EventEmitter } from 'node:events';
import { createFakeClock } from '../../support/fakeClock';

/** In the style of React Native's emitters, whose subscriptions remove themselves. */
export const createEmitter = () => {
  const events = new EventEmitter();
  const addListener = (name, listener) => {
    events.on(name, listener);
    return { remove: () => void events.off(name, listener) };
  };
  return { addListener, addEventListener: addListener, emit: events.emit.bind(events) };
};

/** The rest of the phone, as an adapter sees it. Tests change `phone` to change what it reports. */
export const createSurroundings = platform => {
  const phone = { denied: [], locationOn: true, visible: true, obstacle: null };
  const visibility = createEmitter();
  const clock = createFakeClock();
  const needs = {
    platform,
    clock,
    reportCrash: jest.fn(),
    stayAwake: jest.fn(),
    permissions: { isGranted: async name => !phone.denied.includes(name) },
    locator: { isSwitchedOn: async () => phone.locationOn },
    bluetooth: { findObstacle: async () => phone.obstacle },
    background: {
      isAppVisible: () => phone.visible,
      onVisibilityChange: listener => visibility.addListener('change', listener).remove,
    },
  };
  const setVisible = visible => {
    phone.visible = visible;
    visibility.emit('change', visible);
  };
  /** What a promise gives once `ms` have passed. */
  const after = async (ms, promise) => {
    await clock.advance(ms);
    return Promise.race([promise, 'still waiting']);
  };
  return { phone, clock, needs, setVisible, after };
};
