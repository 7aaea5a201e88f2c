import { HOUR, MINUTE, SECOND } from '@earshot/protocol';
import { createLocator } from '../../mobile/src/modules/locator';
import { createSurroundings } from './support/surroundings';

const MAX_AGE = 30 * SECOND;

const setUp = (platform = 'android') => {
  const world = createSurroundings(platform);
  const watches = new Set();
  const geolocation = {
    getCurrentPosition: jest.fn(),
    watchPosition(onPosition, onError, options) {
      const watch = { onPosition, onError, options };
      watches.add(watch);
      return watch;
    },
    clearWatch: watch => watches.delete(watch),
  };
  const position = (ageMs, accuracy = 8) => ({
    coords: { latitude: 51.5, longitude: -0.12, accuracy },
    timestamp: world.clock.now() - ageMs,
  });
  return {
    ...world,
    geolocation,
    watches,
    position,
    locator: createLocator(
      { geolocation, deviceInfo: { isLocationEnabled: async () => false } },
      world.needs,
    ),
    deliver: (...details) => watches.forEach(watch => watch.onPosition(position(...details))),
    fail: code => watches.forEach(watch => watch.onError({ code })),
  };
};

test('an old or invalid fix is passed over, and the watch ends with the first good one', async () => {
  const { locator, deliver, after, clock, watches } = setUp('ios');
  const fix = locator.locate(MAX_AGE);
  deliver(HOUR);
  deliver(HOUR - 100);
  deliver(0, -1);
  expect(await after(SECOND, fix)).toBe('still waiting');

  deliver(2 * SECOND);
  expect(await fix).toEqual({ lat: 51.5, lng: -0.12, accuracyM: 8, at: clock.now() - 2 * SECOND });
  expect([watches.size, clock.pendingTimers()]).toEqual([0, 0]);
});

test('a source that never answers gives null after 20 s, and is switched off', async () => {
  const { locator, after, watches } = setUp();
  expect(await after(20 * SECOND, locator.locate(MAX_AGE))).toBeNull();
  expect(watches.size).toBe(0);
});

test("the system's recent fix answers at once, and is reused while it is young enough", async () => {
  const { locator, geolocation, position, after } = setUp();
  const first = locator.locate(MAX_AGE);
  const [answer, , options] = geolocation.getCurrentPosition.mock.calls[0];
  expect(options).toMatchObject({
    maximumAge: MAX_AGE,
    timeout: SECOND,
    showLocationDialog: false,
  });
  answer(position(20 * SECOND));

  expect(await after(0, locator.locate(MAX_AGE))).toBe(await first);
  expect(await after(0, locator.locate(10 * SECOND))).toBe('still waiting');
});

test('a phone whose clock is 5 min fast still gets a fix, but not from a repeated old one', async () => {
  const { locator, deliver, clock, after } = setUp();
  const fix = locator.locate(MAX_AGE);
  deliver(5 * MINUTE);
  await clock.advance(2 * SECOND);
  deliver(5 * MINUTE + 2 * SECOND);
  expect(await after(2 * SECOND, fix)).toBe('still waiting');
  deliver(5 * MINUTE + 2 * SECOND);
  expect(await fix).toMatchObject({ at: clock.now() });
});

test.each([
  ['android', 0],
  ['ios', -1],
])(
  'callers on %s share one unfiltered watch, which ends with the last',
  async (platform, distanceFilter) => {
    const { locator, watches, deliver } = setUp(platform);
    const onFix = jest.fn();
    const stop = locator.watch(onFix);
    const fix = locator.locate(MAX_AGE);
    deliver(HOUR);
    deliver(0);
    expect(onFix.mock.calls).toEqual([[await fix]]);
    expect([...watches]).toMatchObject([
      { options: { distanceFilter, forceRequestLocation: true } },
    ]);
    stop();
    expect(watches.size).toBe(0);
  },
);

test('with location off, Android answers null at once and a watch keeps trying', async () => {
  const { locator, fail, after, clock, deliver } = setUp();
  const onFix = jest.fn();
  locator.watch(onFix);
  const fix = locator.locate(MAX_AGE);
  fail(2);
  expect(await after(0, fix)).toBeNull();
  expect(await locator.isSwitchedOn()).toBe(false);

  await clock.advance(5 * SECOND);
  deliver(0);
  expect(onFix).toHaveBeenCalledTimes(1);
});

test('an iPhone waits out a passing error, but not a denial', async () => {
  const { locator, fail, after } = setUp('ios');
  const fix = locator.locate(MAX_AGE);
  fail(2);
  expect(await after(SECOND, fix)).toBe('still waiting');
  fail(1);
  expect(await after(0, fix)).toBeNull();
});

test.each([
  ['its first position', ({ deliver }) => deliver(0)],
  ['an error', ({ fail }) => fail(2)],
  ['10 s', ({ clock }) => clock.advance(10 * SECOND)],
])('an Android watch that may still be beginning is cleared only after %s', async (_, proceed) => {
  const rig = setUp();
  const fix = rig.locator.locate(MAX_AGE);
  rig.geolocation.getCurrentPosition.mock.calls[0][0](rig.position(0));
  expect(await fix).toMatchObject({ lat: 51.5 });
  expect(rig.watches.size).toBe(1);

  await proceed(rig);
  expect([rig.watches.size, rig.clock.pendingTimers()]).toEqual([0, 0]);
});
