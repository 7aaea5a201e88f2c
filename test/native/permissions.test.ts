import { createPermissions } from '../../mobile/src/modules/permissions';

const shortName = permission => permission.split('.').at(-1);

const setUp = (platform, { refuses = [], statuses = {}, accuracy = 'full' } = {}) => {
  const asked = [];
  const check = permission => statuses[shortName(permission)] ?? 'denied';
  const ask = names => {
    asked.push(names);
    names.filter(name => !refuses.includes(name)).forEach(name => (statuses[name] = 'granted'));
  };
  const prompts = {
    checkMultiple: async list => Object.fromEntries(list.map(one => [one, check(one)])),
    // What an iPhone answers when its Bluetooth is off, whatever the user chose.
    async requestMultiple(list) {
      ask(list.map(shortName));
      return Object.fromEntries(list.map(one => [one, 'unavailable']));
    },
    checkNotifications: async () => ({ status: check('NOTIFICATIONS') }),
    requestNotifications: async () => ask(['NOTIFICATIONS']),
    checkLocationAccuracy: async () => accuracy,
    openSettings: jest.fn(async () => {}),
  };
  const linking = { sendIntent: jest.fn(async () => {}) };
  const notifee = { isBatteryOptimizationEnabled: async () => true };
  return {
    asked,
    prompts,
    linking,
    ...createPermissions({ prompts, linking, notifee }, { platform }),
  };
};

test.each([
  ['android', [['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'], ['ACCESS_BACKGROUND_LOCATION']]],
  ['ios', [['LOCATION_WHEN_IN_USE'], ['LOCATION_ALWAYS']]],
])('%s is asked for location in use, and only then for always', async (platform, order) => {
  const { request, asked } = setUp(platform);
  expect(await request('backgroundLocation')).toBe(true);
  expect(asked).toEqual(order);
});

test.each([
  [
    'android',
    { refuses: ['ACCESS_FINE_LOCATION'], statuses: { ACCESS_BACKGROUND_LOCATION: 'granted' } },
  ],
  ['ios', { accuracy: 'reduced', statuses: { LOCATION_ALWAYS: 'granted' } }],
])('approximate location on %s is not enough', async (platform, choices) => {
  const { request, isGranted, asked } = setUp(platform, choices);
  expect([await request('backgroundLocation'), await isGranted('backgroundLocation')]).toEqual([
    false,
    false,
  ]);
  expect(asked).toHaveLength(1);
});

test.each(['bluetooth', 'notifications', 'camera'])(
  '%s is checked without a prompt, and granted by one',
  async name => {
    const { request, isGranted, asked } = setUp('ios');
    expect([await isGranted(name), asked.length]).toEqual([false, 0]);
    expect([await request(name), asked.length]).toEqual([true, 1]);
  },
);

test('"unavailable" means not needed on an old Android, but missing on an iPhone', async () => {
  const statuses = {
    BLUETOOTH_SCAN: 'unavailable',
    BLUETOOTH_CONNECT: 'unavailable',
    BLUETOOTH: 'unavailable',
  };
  expect(await setUp('android', { statuses }).isGranted('bluetooth')).toBe(true);
  expect(await setUp('ios', { statuses }).isGranted('bluetooth')).toBe(false);
});

test('a request with no screen to prompt on is a refusal', async () => {
  const { request, prompts } = setUp('android');
  prompts.requestMultiple = () => Promise.reject(new Error('E_INVALID_ACTIVITY'));
  expect(await request('camera')).toBe(false);
});

test("Android opens the page in question, or the app's own if the phone lacks it", async () => {
  const { openSettings, isBatteryRestricted, linking, prompts } = setUp('android');
  expect(await isBatteryRestricted()).toBe(true);
  await openSettings('battery');
  expect(linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  );
  linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));
  await openSettings('bluetooth');
  expect(prompts.openSettings).toHaveBeenCalledTimes(1);
});

test("an iPhone has only the app's own page, and no battery setting", async () => {
  const { openSettings, isBatteryRestricted, prompts } = setUp('ios');
  await openSettings('location');
  expect(prompts.openSettings).toHaveBeenCalledTimes(1);
  expect(await isBatteryRestricted()).toBe(false);
});
