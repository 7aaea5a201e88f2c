import { HOUR, MINUTE, SECOND } from '@earshot/protocol';
import { TRANSMITTERS } from '../../dev/simulator/world/cast';
import { SAM } from '../support/people';
import { streetForEachTest } from './support/street';

const street = streetForEachTest();

const { uuid: beaconUuid, major, minor } = TRANSMITTERS.fieldBeacon.beacon;
const BY_WIFI = { kind: 'wifi', ssid: 'ShahFamily' };
const BY_BEACON = { kind: 'beacon', beaconUuid, major, minor };
const ARRIVED = 'Earshot: Maya Shah arrived at Home at 12:00 GMT.';

const pass = ms => street.wait(ms, 5 * SECOND);
const presenceOn = phone => Object.values(phone.app.stores.presences.getState().byPlace)[0];

const phoneWatching = async (match, spot = 'Home') => {
  await street.owner.post('/places', {
    name: 'Home',
    ...match,
    watchers: [{ name: 'Sam', phoneE164: SAM }],
  });
  street.move('Home', 'fieldBeacon', 'schoolWifi');
  street.move(spot, 'owner');
  return street.ownersPhone();
};

test.each([BY_WIFI, BY_BEACON])(
  'two matches by $kind send “arrived”, and a restart repeats nothing',
  async match => {
    const phone = await phoneWatching(match);
    await pass(45 * SECOND);
    expect(street.texts()).toEqual([]);
    await pass(5 * SECOND);
    expect(street.texts()).toEqual([ARRIVED]);

    await phone.restart();
    await pass(2 * MINUTE);
    phone.disk.delete('presences');
    await phone.restart();
    await pass(2 * MINUTE);
    expect(phone.bodiesPostedTo('/events')).toHaveLength(1);
  },
);

test('becoming outside from unknown is silent', async () => {
  const phone = await phoneWatching(BY_WIFI, 'High Street');
  await pass(7 * MINUTE);
  expect(presenceOn(phone).state).toBe('outside');
  expect(street.texts()).toEqual([]);
});

test.each(['shahfamily', 'ShahFamily '])(
  'the network “ShahFamily” is not the place “%s”',
  async ssid => {
    await phoneWatching({ kind: 'wifi', ssid });
    await pass(2 * MINUTE);
    expect(street.texts()).toEqual([]);
  },
);

test('a leave comes 5 minutes after the last match, and no request holds a position or another network', async () => {
  const phone = await phoneWatching(BY_WIFI);
  await pass(10 * MINUTE);
  street.move('High Street', 'owner');
  await pass(295 * SECOND);
  expect(street.texts()).toEqual([ARRIVED]);

  await pass(5 * SECOND);
  expect(street.texts()).toEqual([
    ARRIVED,
    'Earshot: Maya Shah left Home, last seen there at 12:10 GMT.',
  ]);
  expect(JSON.stringify(phone.wire.requests)).not.toMatch(/"lat"|Elm School|ShahFamily/);
});

test('inside, then Wi-Fi off for 8 hours: the place is paused and nothing is sent', async () => {
  const phone = await phoneWatching(BY_WIFI);
  await pass(MINUTE);
  phone.set({ isWifiOn: false, isAirplaneMode: true });
  await street.wait(8 * HOUR, HOUR);
  phone.set({ isAirplaneMode: false });
  await pass(MINUTE);

  expect(presenceOn(phone)).toMatchObject({ state: 'inside', isPaused: true });
  expect(street.texts()).toEqual([ARRIVED]);
});

test('an arrival queued for over 30 minutes changes the state and sends nothing', async () => {
  const phone = await phoneWatching(BY_WIFI);
  phone.set({ isAirplaneMode: true });
  await street.wait(40 * MINUTE, MINUTE);
  phone.set({ isAirplaneMode: false });
  await pass(MINUTE);

  expect((await street.owner.get('/places')).body).toMatchObject([{ insideState: 'inside' }]);
  expect(street.texts()).toEqual([]);
});

test.each([false, true])(
  'an iPhone that steps out and back sends no “left” (offline: %s)',
  async isAirplaneMode => {
    const phone = await phoneWatching(BY_BEACON);
    phone.set({ platform: 'ios' });
    await phone.restart();
    await pass(10 * MINUTE);

    phone.set({ isAirplaneMode });
    street.move('High Street', 'owner');
    await pass(2 * MINUTE);
    street.move('Home', 'owner');
    // Suspended again before it could confirm the return with a scan.
    phone.set({ isBluetoothOn: false });
    await pass(5 * MINUTE);
    phone.set({ isAirplaneMode: false });
    await pass(MINUTE);

    expect(street.texts()).toEqual([ARRIVED]);
  },
);
