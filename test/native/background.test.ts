import { SECOND } from '@earshot/protocol';
import { createBackgroundWork } from '../../mobile/src/modules/background';
import { createEmitter, createSurroundings } from './support/surroundings';

const setUp = (platform = 'android', currentState = 'active') => {
  const world = createSurroundings(platform);
  const android = { answer: 'agrees', log: [], tasks: new Map() };
  const service = {
    // Resolves at once. Android runs the task later, if it agrees.
    async start(task) {
      if (android.answer === 'throws') throw new Error('ForegroundServiceStartNotAllowedException');
      android.log.push('start');
      if (android.answer !== 'agrees') return;
      world.clock.after(200, () => {
        android.log.push('running');
        task().then(() => android.log.push('task ended'));
      });
    },
    stop: async () => void android.log.push('stop'),
  };
  const appState = { ...createEmitter(), currentState };
  const appRegistry = {
    registerHeadlessTask: (name, provide) => android.tasks.set(name, provide()),
  };
  return {
    ...world,
    android,
    appState,
    work: createBackgroundWork({ service, appState, appRegistry }, world.needs),
  };
};

test('the service starts once, however often it is asked for', async () => {
  const { work, after, android } = setUp();
  expect(await after(SECOND, Promise.all([work.keepAlive(), work.keepAlive()]))).toEqual([
    true,
    true,
  ]);
  expect(android.log).toEqual(['start', 'running']);
});

test.each([
  ['bluetooth', 'active', false],
  ['location', 'active', false],
  ['backgroundLocation', 'background', false],
  ['backgroundLocation', 'active', true],
])('without %s, while %s, Android would allow a start: %s', async (denied, state, allowed) => {
  const { work, after, android, phone } = setUp('android', state);
  phone.denied = [denied];
  expect(await after(SECOND, work.keepAlive())).toBe(allowed);
  expect(android.log.includes('start')).toBe(allowed);
});

test.each(['throws', 'says nothing'])(
  'a start at which Android %s is no success, and can be repeated',
  async answer => {
    const { work, after, android } = setUp();
    android.answer = answer;
    expect(await after(10 * SECOND, work.keepAlive())).toBe(false);
    android.answer = 'agrees';
    expect(await after(SECOND, work.keepAlive())).toBe(true);
  },
);

test('a switch flicked quickly never stops a service that is still starting', async () => {
  const { work, after, android } = setUp();
  await after(SECOND, Promise.all([work.keepAlive(), work.release(), work.keepAlive()]));
  expect(android.log).toEqual(['start', 'running', 'stop', 'task ended', 'start', 'running']);
});

test('a service that Android restarted by itself is held while the app loads, then let go', async () => {
  const { android, after } = setUp('android', 'background');
  const task = android.tasks.get('relay')();
  expect(await after(29 * SECOND, task)).toBe('still waiting');
  expect(await after(SECOND, task)).toBeUndefined();
});

test('an iPhone runs no service, and is kept alive only by "always" location', async () => {
  const { work, android, phone } = setUp('ios');
  expect(await work.keepAlive()).toBe(true);
  phone.denied = ['backgroundLocation'];
  expect(await work.keepAlive()).toBe(false);
  await work.release();
  expect([android.log.length, android.tasks.size]).toEqual([0, 0]);
});

test('only the active state is visible', () => {
  const { work, appState } = setUp('ios', 'inactive');
  const seen = [work.isAppVisible()];
  const stop = work.onVisibilityChange(visible => seen.push(visible));
  appState.emit('change', 'active');
  appState.emit('change', 'background');
  stop();
  appState.emit('change', 'active');
  expect(seen).toEqual([false, true, false]);
});
