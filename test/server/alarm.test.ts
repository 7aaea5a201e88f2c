import { SegmentedMessage } from 'sms-segments-calculator';
import { removePoliceNumber, setPoliceNumber } from '../../server/src/police/queries';
import { regionOfFix } from '../../server/src/police/regionOfFix';
import { POLICE, PRIYA, SAM, signUp } from '../support/people';
import {
  ALERTS_AT_10,
  CHILDS_BUTTON,
  GRAN,
  activeAlarm,
  dumpOf,
  linkIn,
  startServer,
  usualCase,
} from '../support/story';

const PARIS = { lat: 48.85, lng: 2.35, accuracyM: 10 };

test('a press texts both contacts and the police after ten seconds, each a link of their own to the map', async () => {
  const { server, owner } = await usualCase();
  await owner.hear({ counter: 7 });
  await server.at(9.999);
  expect(server.told()).toEqual([]);
  await server.at(10);

  expect(server.told()).toEqual([ALERTS_AT_10]);
  expect(new Set(server.sms.texts.map(({ text }) => linkIn(text))).size).toBe(3);
  expect((await server.livePageOf(POLICE)).body).toContain('51.50000, -0.12000');
  expect(await owner.incident()).toMatchObject({ state: 'active', policeNotified: true });
});

describe('the alert', () => {
  test('works without its link, in one GSM part that ends in the token', async () => {
    const { server } = await activeAlarm();
    const [text] = server.textsTo(SAM);
    expect(text.replace(/\/[A-Za-z0-9]{22}$/, '/TOKEN')).toBe(
      'Earshot SOS: Maya Shah needs help (12:00 GMT). At 51.50000,-0.12000 +/-12m. Reply OK if on it. https://earshot.example/m/TOKEN',
    );
    expect(new SegmentedMessage(text)).toMatchObject({ encodingName: 'GSM-7', segmentsCount: 1 });
  });

  test('asks for no reply where the gateway forwards none', async () => {
    const { server } = await activeAlarm({}, { SMS_REPLY_SECRET: undefined });
    expect(server.textsTo(SAM)[0]).toContain('+/-12m. Answer here: https://');
  });

  test('names the child who carries the button, and gives the time in the owner’s zone', async () => {
    const { server, owner } = await usualCase(CHILDS_BUTTON);
    await owner.patch('/me', { timeZone: 'Asia/Kolkata' });
    await owner.hear({ counter: 7 });
    await server.at(10);
    expect(server.textsTo(SAM)[0]).toContain('Leo Shah needs help (17:30 GMT+5:30)');
  });

  test.each([
    ['Maximiliana O’Featherstonehaugh-Cholmond', "Maximiliana O'..", 1],
    ['मायादेवी शाह', 'मायादेवी शाह', 3],
  ])('for %s shortens at most the name', async (displayName, shown, parts) => {
    const { server, owner } = await usualCase({}, { PUBLIC_URL: 'https://help.earshot.example' });
    await owner.patch('/me', { displayName });
    await owner.hear({ counter: 7 });
    await server.at(10);
    const [text] = server.textsTo(SAM);
    expect(text).toContain(`${shown} needs help (12:00 GMT). At 51.50000,-0.12000`);
    expect(new SegmentedMessage(text).segmentsCount).toBe(parts);
    expect((await server.livePageOf(SAM)).status).toBe(200);
  });

  test('fits what the gateway carries with the longest names, place and address', async () => {
    const longest = '🙂'.repeat(40);
    const { server, owner } = await usualCase(
      {},
      { PUBLIC_URL: `https://${'a'.repeat(60)}.${'b'.repeat(7)}.org` },
    );
    await owner.patch('/me', { displayName: longest, timeZone: 'Australia/Lord_Howe' });
    await owner.post('/places', { kind: 'wifi', ssid: 'Shah', name: longest, floorLabel: longest });
    await owner.setDuressPin('1357');
    await owner.hear({ counter: 7, wifiNames: ['Shah'], fix: { lat: -51.5, lng: -170.12 } });
    await server.at(10);
    await owner.cancel('1357');
    await server.at(3 * 3600);
    expect(server.textsTo(SAM)).toHaveLength(5);
    for (const text of server.textsTo(SAM)) {
      expect(new SegmentedMessage(text).segmentsCount).toBeLessThanOrEqual(4);
      expect(text).toMatch(/-51\.50000,-170\.12000.* https:\S+\/m\/\w{22}$/);
    }
  });

  test('goes on time with no fix, and is followed once when the first fix comes', async () => {
    const { server, owner } = await usualCase();
    await owner.hear({ counter: 7, fix: null });
    await server.at(10);
    expect(server.textsTo(SAM)[0]).toContain('Location not known yet');
    expect((await server.livePageOf(SAM)).body).toContain('The location is not known yet');

    for (const when of [20, 25]) {
      await server.at(when);
      await owner.hear({ counter: 7 });
    }
    await server.at(60);
    expect(server.told()).toEqual([ALERTS_AT_10, '20 location found: Sam, Priya, police']);
    expect(server.textsTo(SAM)[1]).toContain('51.50000,-0.12000');
  });

  test('goes once to a number that is both a contact and the police', async () => {
    const { server, owner } = await usualCase();
    await setPoliceNumber(server.db, { regionCode: 'GB', smsNumber: PRIYA, source: 'A test' });
    await owner.hear({ counter: 7 });
    await server.at(10);
    expect(server.told()).toEqual(['10 needs help: Sam, Priya']);
  });

  test.each([
    ['reaches the owner’s own number for a child’s button', CHILDS_BUTTON, 1],
    ['never rings in the wearer’s own pocket', {}, 0],
  ])('%s', async (_, button, count) => {
    const { server, owner } = await usualCase(button);
    await owner.post('/contacts', { name: 'Me', phoneE164: GRAN, isOwnNumber: true });
    await owner.hear({ counter: 7 });
    await server.at(10);
    expect(server.textsTo(GRAN)).toHaveLength(count);
  });
});

describe('the floor hint', () => {
  const HOME = { kind: 'wifi', ssid: 'Shah', name: 'Home', floorLabel: 'flat 4B' };
  const BEACON = { uuid: 'f7826da6-4fa2-4e98-8024-bc5b71e0893e', major: 1, minor: 2 };

  test('stands beside the coordinates everywhere, and no other network’s name is kept', async () => {
    const { server, owner } = await usualCase();
    await owner.post('/places', HOME);
    await owner.hear({ counter: 7, wifiNames: ['Next Door', 'Shah'] });
    await server.at(10);

    expect(server.textsTo(SAM)[0]).toContain('Near Home, flat 4B, 51.50000,-0.12000');
    expect((await server.livePageOf(SAM)).body).toContain('Near Home, flat 4B');
    expect((await owner.incident()).floorHint).toBe('Near Home, flat 4B');
    expect(await dumpOf(server.db)).not.toContain('Next Door');
  });

  test('comes only from the owner’s places, by exact name, a beacon before Wi-Fi', async () => {
    const { server, owner } = await usualCase();
    const passerBy = await signUp(server, 'Tom');
    await passerBy.post('/places', { kind: 'wifi', ssid: 'Toms', name: 'Tom’s flat' });
    await owner.post('/places', HOME);
    await owner.post('/places', {
      kind: 'beacon',
      beaconUuid: BEACON.uuid,
      ...BEACON,
      name: 'Pitch',
    });

    await passerBy.hear({ counter: 7, wifiNames: ['Toms', 'shah', 'Shah '] });
    expect((await owner.incident()).floorHint).toBeNull();
    await passerBy.hear({
      counter: 7,
      wifiNames: ['Shah'],
      beacons: [{ ...BEACON, uuid: BEACON.uuid.toUpperCase() }],
    });
    expect((await owner.incident()).floorHint).toBe('Near Pitch');
  });

  test('is withdrawn once the button is heard somewhere else', async () => {
    const { server, owner } = await usualCase();
    await owner.post('/places', HOME);
    await owner.hear({ counter: 7, wifiNames: ['Shah'] });
    await server.at(30);
    await owner.hear({ counter: 7, fix: { lat: 51.51, lng: -0.12 } });
    expect((await server.liveDataOf(SAM)).floorHint).toBeNull();
  });
});

describe('police', () => {
  test('none is known until an operator adds one', async () => {
    const server = await startServer();
    const person = await signUp(server, 'Maya');
    expect((await person.get('/me')).body.policeNumber).toBeNull();
    await setPoliceNumber(server.db, { regionCode: 'FR', smsNumber: '114', source: 'A test' });
    expect((await person.patch('/me', { regionCode: ' fr' })).body.policeNumber).toBe('114');
  });

  test('a region with no number texts only the contacts', async () => {
    const { server, owner } = await usualCase();
    await removePoliceNumber(server.db, 'GB');
    await owner.hear({ counter: 7 });
    await server.at(10);
    expect(server.told()).toEqual(['10 needs help: Sam, Priya']);
    expect((await owner.incident()).policeNotified).toBe(false);
  });

  test('abroad, the owner’s own police are no fallback', async () => {
    const { server, owner } = await usualCase();
    await owner.hear({ counter: 7, fix: PARIS });
    await server.at(10);
    expect(server.told()).toEqual(['10 needs help: Sam, Priya']);
  });

  test('the owner’s region serves until a fix shows where the incident is', async () => {
    const { server, owner } = await usualCase();
    await setPoliceNumber(server.db, { regionCode: 'FR', smsNumber: '114', source: 'A test' });
    await owner.hear({ counter: 7, fix: null });
    await server.at(20);
    await owner.hear({ counter: 7, fix: PARIS });
    await server.at(21);
    expect(server.told()).toEqual([
      ALERTS_AT_10,
      '20 location found: Sam, Priya, police',
      '20 needs help: 114',
    ]);
  });

  test.each([
    ['Paris', 48.85, 2.35, 'FR'],
    ['San Juan', 18.46, -66.1, 'PR'],
    ['Ceuta', 35.89, -5.32, 'ES'],
    ['Sark', 49.43, -2.36, 'GG'],
    ['Antarctica', -77.8, 166, null],
  ])('the region of a fix in %s', (_, lat, lng, region) => {
    expect(regionOfFix({ lat, lng })).toBe(region);
  });
});
