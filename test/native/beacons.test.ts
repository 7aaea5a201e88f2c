import { MINUTE, repeatEvery, SECOND } from '@earshot/protocol';
import { createBeaconMonitor } from '../../mobile/src/modules/beaconMonitor';
import { createBeaconScan } from '../../mobile/src/modules/beaconScan';
import { createEmitter, createSurroundings } from './support/surroundings';

const PITCH = { uuid: 'aaaaaaaa-0000-4000-8000-000000000001', major: 0, minor: 7 };
const GYM = { uuid: 'bbbbbbbb-0000-4000-8000-000000000002', major: 3, minor: 4 };
const inCapitals = beacon => ({ ...beacon, uuid: beacon.uuid.toUpperCase() });

describe('scanning', () => {
  const setUp = (platform, nearby = [PITCH, GYM]) => {
    const world = createSurroundings(platform);
    const events = createEmitter();
    const ranging = new Map();
    const system = { works: platform === 'ios', starts: [] };
    const report = ({ identifier, uuid }) =>
      events.emit('beaconsDidRange', {
        ...(platform === 'ios' ? { region: { identifier } } : { identifier }),
        beacons: nearby
          .filter(beacon => !uuid || beacon.uuid === uuid)
          .map(beacon => ({ rssi: -70, ...inCapitals(beacon) })),
      });
    const manager = {
      BeaconsEventEmitter: events,
      setForegroundScanPeriod: () => {},
      // Resolves before the service is connected.
      init: async () =>
        world.clock.after(300, () => {
          system.works = true;
          events.emit('beaconServiceConnected');
        }),
      async startRangingBeaconsInRegion(region) {
        system.starts.push(world.clock.now());
        if (system.works)
          ranging.set(
            region.identifier,
            repeatEvery(world.clock, SECOND, () => report(region)),
          );
      },
      stopRangingBeaconsInRegion({ identifier }) {
        ranging.get(identifier)?.();
        ranging.delete(identifier);
        return new Promise(() => {});
      },
    };
    const scan = createBeaconScan(manager, { ...world.needs, beaconUuid: PITCH.uuid });
    return {
      ...world,
      scan,
      system,
      ranging,
      finished: promise => world.after(7 * SECOND, promise),
    };
  };

  test('Android hears every beacon once, in one listen for all callers', async () => {
    const { scan, finished, system, ranging } = setUp('android');
    const [first, second] = await finished(Promise.all([scan([]), scan([GYM.uuid])]));
    expect(first).toEqual([PITCH, GYM]);
    expect(second).toEqual(first);
    expect([system.starts.length, ranging.size]).toEqual([1, 0]);
  });

  test('Android rests between listens, leaving scan starts for the buttons', async () => {
    const { scan, after, system } = setUp('android');
    expect(
      await after(
        MINUTE,
        scan([]).then(() => scan([])),
      ),
    ).toEqual([PITCH, GYM]);
    expect(system.starts[1] - system.starts[0]).toBeGreaterThan(10 * SECOND);
  });

  test('an iPhone hears the UUIDs asked for and ours, and callers do not cut each other off', async () => {
    const { scan, finished, clock } = setUp('ios');
    const first = scan([]);
    await clock.advance(5 * SECOND);
    const second = scan([GYM.uuid.toUpperCase(), PITCH.uuid]);
    expect(await finished(Promise.all([first, second]))).toEqual([[PITCH], [PITCH, GYM]]);
  });

  test('a beacon that is lost but still listed, or has no numbers, is not heard', async () => {
    const { scan, finished } = setUp('ios', [{ ...PITCH, rssi: 0 }, { uuid: PITCH.uuid }]);
    expect(await finished(scan([]))).toEqual([]);
  });

  test('ranging that fails without a word proves nothing', async () => {
    const { scan, finished, system } = setUp('ios');
    system.works = false;
    expect(await finished(scan([]))).toBeNull();
  });

  test.each([
    ['Bluetooth goes off', { obstacle: 'bluetoothOff' }],
    [
      'the app is hidden without "always" location',
      { visible: false, denied: ['backgroundLocation'] },
    ],
  ])('silence proves nothing when %s midway', async (_what, change) => {
    const { scan, finished, clock, phone } = setUp('android', []);
    const heard = scan([]);
    await clock.advance(3 * SECOND);
    Object.assign(phone, change);
    expect(await finished(heard)).toBeNull();
  });

  test('a listen that the phone slept through proves nothing', async () => {
    const { scan, finished, clock } = setUp('ios');
    const heard = scan([]);
    await clock.advance(2 * SECOND);
    const { now } = clock;
    clock.now = () => now() + 20 * MINUTE;
    expect(await finished(heard)).toBeNull();
  });
});

describe('monitoring', () => {
  const pitch = { id: 'pitch', ...PITCH };

  const setUp = (platform = 'ios') => {
    const world = createSurroundings(platform);
    const events = createEmitter();
    const kept = new Map([
      ['pitch', inCapitals({ identifier: 'pitch', ...PITCH })],
      ['deleted', inCapitals({ identifier: 'deleted', ...GYM })],
    ]);
    const manager = {
      BeaconsEventEmitter: events,
      getMonitoredRegions: async () => [...kept.values()],
      startMonitoringForRegion: jest.fn(async region =>
        kept.set(region.identifier, inCapitals(region)),
      ),
      stopMonitoringForRegion: async region => kept.delete(region.identifier),
    };
    const emit = (...names) => {
      names.forEach(name => events.emit(name, { identifier: 'pitch' }));
      return world.clock.advance(0);
    };
    return {
      ...world,
      kept,
      manager,
      emit,
      onCrossing: jest.fn(),
      monitor: createBeaconMonitor(manager, world.needs),
    };
  };

  test('the crossing that woke the app waits for the places to load, and order is kept', async () => {
    const { emit, monitor, onCrossing } = setUp();
    await emit('regionDidEnter');
    monitor([pitch], onCrossing);
    await emit('regionDidExit', 'regionDidEnter');
    expect(onCrossing.mock.calls).toEqual([true, false, true].map(inside => ['pitch', inside]));
  });

  test('a crossing asks for time to be confirmed and posted in', async () => {
    const { emit, needs } = setUp();
    await emit('regionDidEnter');
    expect(needs.stayAwake).toHaveBeenCalled();
  });

  test('switching Bluetooth off is not leaving', async () => {
    const { emit, monitor, onCrossing, phone } = setUp();
    monitor([pitch], onCrossing);
    phone.obstacle = 'bluetoothOff';
    await emit('regionDidExit');
    expect(onCrossing).not.toHaveBeenCalled();
  });

  test('regions from an earlier launch are left alone if wanted, and removed if not', async () => {
    const { monitor, onCrossing, clock, kept, manager } = setUp();
    monitor([pitch], onCrossing)();
    const stop = monitor([pitch], onCrossing);
    await clock.advance(0);
    expect([...kept.keys()]).toEqual(['pitch']);
    expect(manager.startMonitoringForRegion).not.toHaveBeenCalled();
    stop();
    await clock.advance(0);
    expect(kept.size).toBe(0);
  });

  test.each([
    ['ios', 20],
    ['android', 0],
  ])('of 25 places, %s monitors %d', async (platform, count) => {
    const { monitor, onCrossing, clock, manager } = setUp(platform);
    monitor(
      Array.from({ length: 25 }, (_, minor) => ({ ...GYM, id: `place-${minor}`, minor })),
      onCrossing,
    );
    await clock.advance(0);
    expect(manager.startMonitoringForRegion).toHaveBeenCalledTimes(count);
  });
});
