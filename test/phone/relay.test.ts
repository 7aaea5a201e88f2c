import { DAY, HOUR, MINUTE, SECOND, encodeFrame, toIso } from '@earshot/protocol';
import { MOST_QUEUED } from '../../mobile/src/services/queue/queueRules';
import { START } from '../support/fakeClock';
import { streetForEachTest } from './support/street';

const street = streetForEachTest();

const sightingsFrom = phone => phone.bodiesPostedTo('/frames').flatMap(body => body.sightings);

const withRadio = radio => device => ({
  ...device,
  radio: {
    scan(listener) {
      radio.hear = frame =>
        listener.onAdvertisement(encodeFrame({ flags: 0, batteryPct: 90, ...frame }), -60);
      return () => {};
    },
  },
});

describe('hearing a press', () => {
  test('it posts at once with no fix, again with one, then every 5 s', async () => {
    const phone = await street.strangersPhone();
    await street.press();
    await street.wait(12 * SECOND);

    expect(
      sightingsFrom(phone).map(({ heardAt, fix }) => [Date.parse(heardAt) - START, fix !== null]),
    ).toEqual([
      [0, false],
      [0, true],
      [5000, true],
      [10_000, true],
    ]);
    expect(street.texts()).toHaveLength(3);
    expect(phone.handset().notices).toEqual([]);
  });

  test('a fix from 30 s ago is not passed off as where the next press was', async () => {
    const phone = await street.strangersPhone();
    await street.press();
    await street.wait(86 * SECOND);
    street.move('School', 'passerBy', 'keyring');
    await street.press();

    expect(sightingsFrom(phone).slice(-2)).toMatchObject([
      { counter: 2, fix: null },
      { counter: 2, wifiNames: ['Elm School Guest'] },
    ]);
  });

  test('a location source that never answers delays nothing, and Wi-Fi still gives the hint', async () => {
    await street.owner.post('/places', { name: 'Home', kind: 'wifi', ssid: 'ShahFamily' });
    await street.strangersPhone(device => ({
      ...device,
      locator: { ...device.locator, locate: () => new Promise(() => {}) },
    }));
    street.move('Home', 'passerBy', 'keyring');

    await street.press();
    expect(await street.newestIncident()).toMatchObject({ state: 'pending' });
    await street.wait(10 * SECOND);
    expect(street.texts()[0]).toContain('Near Home, exact location not known yet');
  });

  test('a test press is posted with no location and no Wi-Fi name, even just after an alarm', async () => {
    const phone = await street.strangersPhone();
    street.move('Home', 'passerBy', 'keyring');
    await street.press();
    await street.press({ isTest: true });

    expect(sightingsFrom(phone).at(-1)).toMatchObject({ flags: 1, fix: null, wifiNames: [] });
  });

  test('with the relay switched off nothing is heard, after a restart too', async () => {
    const phone = await street.strangersPhone();
    await phone.app.stores.preferences.setState({ isRelayOn: false });
    await phone.restart();
    await street.press();

    expect(sightingsFrom(phone)).toEqual([]);
    expect(phone.app.stores.status.getState().radio).toBe('off');
  });
});

describe('the queue', () => {
  test('a frame is on disk before the first try, and goes after a restart with its own time', async () => {
    let onDiskAtFirstTry;
    const slowDisk = device => ({
      ...device,
      storage: {
        ...device.storage,
        setItem: (...entry) =>
          new Promise(setImmediate).then(() => device.storage.setItem(...entry)),
      },
    });
    const phone = await street.strangersPhone(slowDisk);
    phone.wire.intercept = () => {
      onDiskAtFirstTry ??= phone.disk.get('queue') ?? '';
      return new Promise(() => {});
    };
    await street.press();
    await street.wait(SECOND);
    expect(onDiskAtFirstTry).toContain('AB12CD34EF56');

    phone.kill();
    phone.wire.intercept = null;
    await street.wait(20 * MINUTE, MINUTE);
    await phone.restart();
    await street.wait(SECOND);

    expect((await street.newestIncident()).fixes[0].receivedAt).toBe(toIso(START));
    expect(phone.queued()).toEqual([]);
  });

  test.each([
    ['a captive portal’s page', () => new Response('<h1>Welcome</h1>')],
    ['a 200 that looks like ours', () => Response.json({ received: 1 })],
    ['a proxy’s empty 202', () => new Response('', { status: 202 })],
    ['a 503', () => Response.json({ error: 'Later.', code: 'try_later' }, { status: 503 })],
    ['a 400', () => Response.json({ error: 'No.', code: 'invalid' }, { status: 400 })],
    ['silence', (_, signal) => new Promise((__, reject) => (signal.onabort = reject))],
  ])('a frame stays queued through %s', async (_, answer) => {
    const phone = await street.strangersPhone();
    phone.wire.intercept = answer;
    await street.press();
    street.move('3 km away', 'passerBy');
    await street.wait(30 * SECOND);

    phone.wire.intercept = null;
    await street.wait(30 * SECOND);
    expect(street.texts()).toHaveLength(3);
  });

  test('frames are dropped after 30 minutes', async () => {
    const phone = await street.strangersPhone();
    phone.set({ isAirplaneMode: true });
    await street.press();
    await street.wait(32 * MINUTE, MINUTE);

    expect(phone.disk.get('queue')).not.toContain('AB12CD34EF56');
  });

  test('an iPhone stays awake for as long as an alarm waits to be sent', async () => {
    let watches = 0;
    const watch = () => ++watches && (() => watches--);
    const phone = await street.strangersPhone(device => ({
      ...device,
      platform: 'ios',
      locator: { ...device.locator, watch },
    }));
    phone.set({ isAirplaneMode: true });
    await street.press({ isTest: true });
    expect(watches).toBe(0);
    await street.press();
    expect(watches).toBe(1);

    phone.set({ isAirplaneMode: false });
    await street.wait(SECOND);
    expect(watches).toBe(0);
  });

  test('a full disk does not stop an alarm', async () => {
    await street.strangersPhone(device => ({
      ...device,
      storage: { ...device.storage, setItem: () => Promise.reject(new Error('Disk full')) },
    }));
    await street.press();
    await street.wait(10 * SECOND);

    expect(street.texts()).toHaveLength(3);
    expect(street.crashes.splice(0)).not.toEqual([]);
  });

  test('an hour of 50 buttons with no network leaves it bounded, and loses no button', async () => {
    const radio = {};
    const phone = await street.strangersPhone(withRadio(radio));
    phone.set({ isAirplaneMode: true });
    const buttonIds = Array.from({ length: 50 }, (_, index) => String(index).padStart(12, 'B'));

    for (let second = 0; second < 3600; second += 30) {
      buttonIds.forEach(buttonId => radio.hear({ buttonId, counter: Math.floor(second / 60) }));
      await street.wait(30 * SECOND, 30 * SECOND);
      expect(phone.queued().length).toBeLessThanOrEqual(MOST_QUEUED);
    }

    expect(new Set(phone.queued().map(({ sighting }) => sighting.buttonId)).size).toBe(50);
    expect([...phone.disk.values()].join().length).toBeLessThan(200_000);
    expect(street.server.clock.pendingTimers()).toBeLessThan(20);
  });

  test('a flood of test presses cannot push a real one out', async () => {
    const radio = {};
    const phone = await street.strangersPhone(withRadio(radio));
    phone.set({ isAirplaneMode: true });
    radio.hear({ buttonId: 'AB12CD34EF56', counter: 1 });
    for (let counter = 0; counter <= MOST_QUEUED; counter++)
      radio.hear({ buttonId: 'FLOODFLOOD00', counter, flags: 1 });

    phone.set({ isAirplaneMode: false });
    await street.wait(10 * SECOND);
    expect(street.texts()).toHaveLength(3);
  });
});

describe('a stranger’s button that travels with the phone', () => {
  const hearAgain = async (phone, after, spot) => {
    phone.kill();
    await street.wait(after, after);
    street.move(spot, 'passerBy', 'keyring');
    await phone.restart();
    await street.press();
    return phone.handset().notices.map(({ title }) => title);
  };

  test.each([
    ['sooner than 8 hours', 7.9 * HOUR, '3 km away'],
    ['nearer than 500 m', 9 * HOUR, 'School'],
    ['after more than a week', 8 * DAY, '3 km away'],
  ])('there is no warning %s', async (_, after, spot) => {
    const phone = await street.strangersPhone();
    await street.press();
    expect(await hearAgain(phone, after, spot)).toEqual([]);
  });

  test('it warns, and can go on relaying without the location', async () => {
    const phone = await street.strangersPhone();
    await street.press();
    expect(await hearAgain(phone, 8.1 * HOUR, '3 km away')).toEqual([
      'A panic button is travelling with you',
    ]);

    await phone.app.stores.strangerButtons.setState(({ buttons: [button] }) => ({
      buttons: [{ ...button, verdict: 'withholdLocation' }],
    }));
    await hearAgain(phone, DAY, 'Home');
    await street.wait(10 * SECOND);

    expect(await street.newestIncident()).toMatchObject({ state: 'active', fixes: [] });
    expect(JSON.stringify(phone.wire.requests)).not.toContain('ShahFamily');
  });
});
