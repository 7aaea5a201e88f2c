import { MINUTE, SECOND } from '@earshot/protocol';
import { createWifi } from '../../mobile/src/modules/wifi';
import { createSurroundings } from './support/surroundings';

const network = (SSID, timestamp, level = -60) => ({ SSID, timestamp, level });
const CACHE = [network('Office', 900), network('(hidden SSID)', 1000)];
const refuse = () => Promise.reject({ code: 'locationServicesOff' });

const setUp = (rescan, overrides = {}) => {
  const world = createSurroundings('android');
  const manager = {
    loadWifiList: async () => CACHE,
    reScanAndLoadWifiList: jest.fn(rescan),
    isEnabled: async () => true,
    ...overrides,
  };
  return { ...world, scans: manager.reScanAndLoadWifiList, wifi: createWifi(manager, world.needs) };
};

test('a scan gives only names seen just now, exactly as written, strongest first', async () => {
  const { wifi } = setUp(async () => [
    ...CACHE,
    network('Home', 2000, -80),
    network('Home', 2001, -70),
    network('home ', 2002, -40),
    network('(hidden SSID)', 2003),
  ]);
  expect(await wifi.scan()).toEqual(['home ', 'Home']);
});

test.each([
  ['resolves with a sentence', async () => 'Only 4 scans are allowed in 2 minutes.'],
  ['returns the old list', async () => CACHE],
  ['rejects', refuse],
  ['never answers', () => new Promise(() => {})],
])('a scan that %s proves nothing, and does not block the next', async (_how, rescan) => {
  const { wifi, after, scans } = setUp(rescan);
  expect(await after(15 * SECOND, wifi.scan())).toBeNull();
  scans.mockResolvedValue([network('Home', 2000)]);
  expect(await wifi.scan()).toEqual(['Home']);
});

test.each([
  [true, []],
  [false, null],
])('an empty list counts only if Wi-Fi is on (%s)', async (isOn, names) => {
  const { wifi } = setUp(async () => [], { isEnabled: async () => isOn });
  expect(await wifi.scan()).toEqual(names);
});

test('callers share a scan, and together stay within four in two minutes', async () => {
  const { wifi, scans, clock } = setUp(async () => [network('Home', 2000)]);
  expect(await Promise.all([wifi.scan(), wifi.scan()])).toEqual([['Home'], ['Home']]);
  const more = [await wifi.scan(), await wifi.scan(), await wifi.scan(), await wifi.scan()];
  expect(more).toEqual([['Home'], ['Home'], ['Home'], null]);
  expect(scans).toHaveBeenCalledTimes(4);
  await clock.advance(2 * MINUTE);
  expect(await wifi.scan()).toEqual(['Home']);
});

test('the cached names cost no scan, and are empty when they cannot be read', async () => {
  const { wifi, scans } = setUp(refuse);
  expect(await wifi.cachedNames()).toEqual(['Office']);
  expect(scans).not.toHaveBeenCalled();
  expect(await setUp(refuse, { loadWifiList: refuse }).wifi.cachedNames()).toEqual([]);
});

test('an iPhone, where the library is not linked, sees no networks', async () => {
  const wifi = createWifi(undefined, createSurroundings('ios').needs);
  expect([await wifi.scan(), await wifi.cachedNames()]).toEqual([null, []]);
});
