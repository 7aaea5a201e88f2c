import { decodeFrame, MINUTE, SECOND } from '@earshot/protocol';
import fc from 'fast-check';
import { createBluetooth } from '../../mobile/src/modules/bluetooth';
import { createRadio } from '../../mobile/src/modules/radio';
import { createSurroundings } from './support/surroundings';

const SERVICE = '0000fff0-0000-1000-8000-00805f9b34fb';
const PRESS = { serviceData: { [SERVICE]: 'QUIxMkNEMzRFRjU2AgEBVw==' }, rssi: -61 };

const setUp = (platform = 'android') => {
  const world = createSurroundings(platform);
  const chip = {
    power: 'PoweredOn',
    options: null,
    scans: [],
    starts: [],
    startError: null,
    onPower: null,
  };
  const killScans = errorCode =>
    chip.scans.splice(0).forEach(scan => scan.listener({ errorCode }, null));

  class BleManager {
    constructor(options) {
      chip.options = options;
    }
    state = async () => chip.power;
    onStateChange = listener => (chip.onPower = listener);
    // A stop ends only the latest scan, and a start resolves even when it fails.
    stopDeviceScan = async () => void chip.scans.pop();
    startDeviceScan = async (uuids, options, listener) => {
      chip.starts.push(world.clock.now());
      chip.scans.push({ uuids, options, listener });
      if (chip.startError) world.clock.after(20, () => killScans(chip.startError));
    };
  }

  const radio = createRadio(createBluetooth(BleManager, world.needs), {
    ...world.needs,
    buttonServiceUuid: SERVICE,
  });
  const states = [];
  const heard = [];
  return {
    ...world,
    chip,
    states,
    heard,
    killScans,
    listen: () =>
      radio.scan({
        onState: state => states.push(state),
        onAdvertisement: (bytes, rssi) => heard.push({ ...decodeFrame(bytes), rssi }),
      }),
    advertise: advertiser => chip.scans.forEach(scan => scan.listener(null, advertiser)),
    switchBluetooth(power) {
      Object.assign(chip, { power, scans: [] });
      chip.onPower?.(power);
    },
  };
};

const scanning = async (platform?) => {
  const rig = setUp(platform);
  const stop = rig.listen();
  await rig.clock.advance(10 * SECOND);
  return { ...rig, stop };
};

test('a filtered scan hands on the bytes of a press, and nothing from other gadgets', async () => {
  const { chip, advertise, heard, states } = await scanning();
  advertise({ serviceData: null });
  advertise({ serviceData: { '0000feaa-0000-1000-8000-00805f9b34fb': 'AAAA' } });
  advertise(PRESS);

  expect(chip.scans).toMatchObject([{ uuids: [SERVICE], options: { allowDuplicates: true } }]);
  expect(heard).toEqual([
    { buttonId: 'AB12CD34EF56', counter: 258, flags: 1, batteryPct: 87, rssi: -61 },
  ]);
  expect(states).toEqual(['starting', 'scanning']);
});

test('an iPhone is not prompted before onboarding, and is restorable once allowed', async () => {
  const { phone, chip, listen, clock, states, setVisible } = setUp('ios');
  phone.denied = ['bluetooth'];
  listen();
  await clock.advance(MINUTE);
  expect([chip.options, states.at(-1)]).toEqual([null, 'unauthorized']);

  phone.denied = ['location'];
  setVisible(true);
  await clock.advance(0);
  expect(chip.scans).toHaveLength(1);
  expect(chip.options).toEqual({
    restoreStateIdentifier: expect.any(String),
    restoreStateFunction: expect.any(Function),
  });
});

test('a relaunched iPhone scans as soon as its radio answers, without a timer', async () => {
  const { chip, listen, clock, switchBluetooth, advertise, heard } = setUp('ios');
  chip.power = 'Unknown';
  listen();
  await clock.advance(0);
  switchBluetooth('PoweredOn');
  await clock.advance(0);
  advertise(PRESS);
  expect(heard).toHaveLength(1);
});

test.each(['android', 'ios'])(
  '%s scans again after Bluetooth is switched off and on',
  async platform => {
    const { clock, switchBluetooth, states, chip } = await scanning(platform);
    switchBluetooth('PoweredOff');
    await clock.advance(10 * MINUTE);
    switchBluetooth('PoweredOn');
    await clock.advance(SECOND);
    expect(states).toEqual(['starting', 'scanning', 'bluetoothOff', 'starting', 'scanning']);
    expect(chip.scans).toHaveLength(1);
  },
);

test('a scan that dies shows as failed, and starts again after 30 s', async () => {
  const { clock, killScans, states, chip } = await scanning();
  killScans(600);
  await clock.advance(29 * SECOND);
  expect([states.at(-1), chip.scans.length]).toEqual(['failed', 0]);
  await clock.advance(2 * SECOND);
  expect([states.at(-1), chip.scans.length]).toEqual(['scanning', 1]);
});

test.each([
  [100, 'unsupported'],
  [101, 'unauthorized'],
  [102, 'bluetoothOff'],
  [600, 'failed'],
  [601, 'locationOff'],
])('starts that resolve but fail with %d show %s, and never scanning', async (code, state) => {
  const { chip, listen, clock, states } = setUp();
  chip.startError = code;
  listen();
  await clock.advance(2 * MINUTE);
  expect(states).toEqual(['starting', state]);
  expect(chip.starts.length).toBeGreaterThan(3);
});

test('Android notices location being switched off, though the scan reports nothing', async () => {
  const { phone, clock, states } = await scanning();
  phone.locationOn = false;
  await clock.advance(5 * SECOND);
  expect(states.at(-1)).toBe('locationOff');
  phone.locationOn = true;
  await clock.advance(6 * SECOND);
  expect(states.at(-1)).toBe('scanning');
});

test('Android renews its scan every 4 min, leaking none and showing no gap', async () => {
  const { clock, chip, states } = await scanning();
  await clock.advance(60 * MINUTE);
  expect([chip.starts.length, chip.scans.length]).toEqual([16, 1]);
  expect(states).toEqual(['starting', 'scanning']);
});

test('stopping leaves no scan and no timer', async () => {
  const { clock, chip, stop, switchBluetooth } = await scanning();
  stop();
  expect(chip.scans).toEqual([]);
  switchBluetooth('PoweredOn');
  await clock.advance(MINUTE);
  expect([chip.scans.length, clock.pendingTimers()]).toEqual([0, 0]);
});

test('whatever happens, starts stay 7 s apart and exactly one scan comes back', () => {
  const mishap = fc.constantFrom('off', 'on', 'dies', 'relisten');
  const story = fc.array(fc.tuple(mishap, fc.nat(12 * SECOND)), { maxLength: 15 });
  const property = fc.asyncProperty(story, async steps => {
    const { listen, clock, chip, states, switchBluetooth, killScans } = setUp();
    let stop = listen();
    const actions = {
      off: () => switchBluetooth('PoweredOff'),
      on: () => switchBluetooth('PoweredOn'),
      dies: () => killScans(600),
      relisten() {
        stop();
        stop = listen();
      },
    };
    for (const [action, ms] of [...steps, ['on', 40 * SECOND]]) {
      actions[action]();
      await clock.advance(ms);
    }
    const gaps = chip.starts.slice(1).map((at, index) => at - chip.starts[index]);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(7 * SECOND);
    expect([states.at(-1), chip.scans.length]).toEqual(['scanning', 1]);
  });
  return fc.assert(property, { seed: 3, numRuns: 40 });
});

test('a press asks for time to be posted in, and an advertisement with no data does not', async () => {
  const { advertise, needs } = await scanning('ios');
  advertise({ serviceData: null });
  expect(needs.stayAwake).not.toHaveBeenCalled();
  advertise(PRESS);
  expect(needs.stayAwake).toHaveBeenCalled();
});
