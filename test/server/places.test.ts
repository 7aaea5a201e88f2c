import { randomUUID } from 'node:crypto';
import { DAY, HOUR, groupCode } from '@earshot/protocol';
import { PRIYA, SAM, signIn, signUp } from '../support/people';
import { asOwner, startServer, timeAt, times } from '../support/story';

const HOME = {
  kind: 'wifi',
  ssid: 'Shah',
  name: 'Home',
  watchers: [{ name: 'Sam', phoneE164: SAM }],
};
const PITCH = {
  kind: 'beacon',
  beaconUuid: 'f7826da6-4fa2-4e98-8024-bc5b71e0893e',
  major: 0,
  minor: 65535,
  name: 'Pitch',
};

const withPlace = async (details: object = {}, settings?: Record<string, string>) => {
  const server = await startServer(settings);
  const owner = asOwner(await signUp(server, 'Maya', { timeZone: 'Europe/Paris' }));
  const path = `/places/${(await owner.post('/places', { ...HOME, ...details })).body.id}`;
  return {
    server,
    owner,
    path,
    state: async () => (await owner.get(path)).body.insideState,
    async report(type: string, when: number, event: object = {}, phone = owner) {
      await server.at(when);
      const now = timeAt(when);
      return phone.post(`${path}/events`, {
        id: randomUUID(),
        type,
        at: now,
        sentAt: now,
        ...event,
      });
    },
  };
};

describe('notices', () => {
  test('an arrival is texted and pushed once, in the owner’s zone, though posted twice and after a restart', async () => {
    const { server, owner, report } = await withPlace();
    const sam = await signUp(server, 'Sam');
    await owner.link(SAM, sam);
    const event = { id: randomUUID() };
    await report('arrived', 30, event);
    await report('arrived', 31, event);
    await report('arrived', 1000);
    await server.at(2000);

    expect(server.textsTo(SAM)).toEqual(['Earshot: Maya arrived at Home at 13:00 CET.']);
    expect(server.push.sentTo(sam.id)).toMatchObject([
      { type: 'place', event: 'arrived', placeName: 'Home', at: timeAt(30) },
    ]);
  });

  test('a repeated event does not undo a later one', async () => {
    const { report, state } = await withPlace();
    const event = { id: randomUUID() };
    await report('arrived', 30, event);
    await report('left', 1000);
    await report('arrived', 1001, event);
    expect(await state()).toBe('outside');
  });

  test('first learning that the phone is outside is silent', async () => {
    const { server, report, state } = await withPlace();
    await report('left', 30);
    await server.at(2000);
    expect([await state(), server.told()]).toEqual(['outside', []]);
  });

  test('an exit is held for 5 minutes, and dropped on a return', async () => {
    const { server, report } = await withPlace();
    await report('arrived', 0);
    await report('left', 1000);
    await report('arrived', 1299);
    await report('left', 2000);
    await server.at(5000);
    expect(server.told()).toEqual(['0 arrived: Sam', '2300 left: Sam']);
  });

  test('arriving at 30 and leaving at 330 is sent at 630, with its true time', async () => {
    const { server, report } = await withPlace();
    await report('arrived', 30);
    await report('left', 330, { at: timeAt(30) });
    await server.at(2000);
    expect(server.told()).toEqual(['30 arrived: Sam', '630 left: Sam']);
    expect(server.textsTo(SAM)[1]).toBe('Earshot: Maya left Home, last seen there at 13:00 CET.');
  });

  test('being back at 500 sends nothing more', async () => {
    const { server, report } = await withPlace();
    await report('arrived', 30);
    await report('left', 330, { at: timeAt(30) });
    await report('arrived', 500);
    await server.at(2000);
    expect(server.told()).toEqual(['30 arrived: Sam']);
  });

  test('a phone that reports nothing for 8 hours has not left', async () => {
    const { server, report, state } = await withPlace();
    await report('arrived', 30);
    await server.advance(8 * HOUR);
    expect([await state(), server.told()]).toEqual(['inside', ['30 arrived: Sam']]);
  });

  test.each([
    ['that is switched off', { notifyArrive: false }, {}],
    ['queued for over 30 minutes', {}, { at: timeAt(199) }],
  ])(
    'an arrival %s changes the state, sends nothing and uses no window',
    async (_, details, event) => {
      const { server, report, state } = await withPlace(details);
      await report('arrived', 2000, event);
      expect(await state()).toBe('inside');
      await report('left', 2300, { at: timeAt(2000) });
      await server.at(5000);
      expect(server.told()).toEqual(['2300 left: Sam']);
    },
  );

  test('with leaving switched off, each true arrival is still sent', async () => {
    const { server, report } = await withPlace({ notifyLeave: false });
    await report('arrived', 0);
    await report('left', 1000);
    await report('arrived', 1400);
    await server.at(5000);
    expect(server.told()).toEqual(['0 arrived: Sam', '1400 arrived: Sam']);
  });

  test('a leave noticed on waking hours later is sent, with the time of the last match', async () => {
    const { server, report } = await withPlace();
    await report('arrived', 0);
    await report('left', 9000, { at: timeAt(600), noticedAt: timeAt(9000) });
    await server.at(9001);
    expect(server.textsTo(SAM)[1]).toContain('last seen there at 13:10 CET');
  });

  test('places follow the phone that signed in last, until another takes over', async () => {
    const { server, owner, report, state } = await withPlace();
    await report('arrived', 0);
    const tablet = await signIn(server, (await owner.get('/me')).body.email);
    expect(await state()).toBe('unknown');
    expect((await owner.get('/me')).body.watchesPlaces).toBe(false);
    expect((await report('left', 1000)).status).toBe(409);
    expect((await report('left', 1000, {}, tablet)).status).toBe(202);
    await server.at(2000);

    await owner.post('/me/places-phone');
    expect((await report('arrived', 3000, {}, tablet)).status).toBe(409);
    expect(server.told()).toEqual(['0 arrived: Sam']);
  });

  test('watcher texts have a daily budget, which alarms do not share', async () => {
    const { server, owner, report } = await withPlace({}, { WATCHER_TEXTS_PER_DAY: '1' });
    await owner.post('/contacts', { name: 'Priya', phoneE164: PRIYA });
    await report('arrived', 0);
    await report('left', 1000);
    await server.at(2000);
    await owner.post('/sos', {});
    await report('arrived', 90_000);
    await server.at(90_001);
    expect(server.told().filter(line => line.endsWith('Sam'))).toEqual([
      '0 arrived: Sam',
      '90000 arrived: Sam',
    ]);
    expect(server.told()).toContain('2010 needs help: Priya');
  });
});

describe('saving a place', () => {
  test('a Wi-Fi name is kept exactly, a UUID however it is typed, and an edit keeps the rest', async () => {
    const { owner, path, report } = await withPlace({ ssid: ' Café ' });
    await report('arrived', 0);
    expect((await owner.patch(path, { name: 'Flat' })).body).toMatchObject({
      ssid: ' Café ',
      insideState: 'inside',
      watchers: HOME.watchers,
    });
    const typed = { ...PITCH, beaconUuid: ' F7826DA64FA24E988024BC5B71E0893E', watchers: [] };
    expect((await owner.put(path, typed)).body).toMatchObject({
      ...PITCH,
      ssid: null,
      insideState: 'unknown',
      watchers: [],
    });
  });

  test('a bad field is refused by name, and nothing is saved', async () => {
    const { owner, path } = await withPlace();
    const before = (await owner.get('/places')).body;
    const watcher = (index: number) => ({ name: 'Sam', phoneE164: `07700 90000${index}` });
    for (const [place, field, sentence] of [
      [{ ...HOME, watchers: times(4, watcher) }, 'watchers', 'up to 3 watchers'],
      [{ ...HOME, watchers: [watcher(2), watcher(2)] }, 'watchers.1.phoneE164', 'Sam already has'],
      [{ ...HOME, ssid: 'é'.repeat(17) }, 'ssid', 'Wi-Fi name is too long'],
      [{ ...HOME, ssid: 'a\u0000' }, 'ssid', 'Wi-Fi name'],
      [{ ...PITCH, beaconUuid: 'f7826da6' }, 'beaconUuid', 'UUID'],
      [{ ...PITCH, major: 65536 }, 'major', 'major'],
      [{ ...PITCH, minor: -1 }, 'minor', 'minor'],
    ] as const) {
      for (const reply of [await owner.post('/places', place), await owner.put(path, place)]) {
        expect(reply.body.fields).toEqual({ [field]: expect.stringContaining(sentence) });
      }
    }
    expect((await owner.get('/places')).body).toEqual(before);
  });
});

describe('sharing', () => {
  test('a code yields the matching data alone, for 30 days', async () => {
    const { server, owner, path } = await withPlace({ floorLabel: 'flat 4B' });
    const friend = await signUp(server, 'Omar');
    const { code } = (await owner.post(`${path}/share`)).body;
    const lookUp = () => friend.get(`/shared-places/%20${groupCode(code).toLowerCase()}`);

    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{10}$/);
    await server.advance(30 * DAY - 1);
    expect((await lookUp()).body).toEqual({
      kind: 'wifi',
      ssid: 'Shah',
      beaconUuid: null,
      major: null,
      minor: null,
    });
    await server.advance(1);
    expect(await lookUp()).toMatchObject({
      status: 404,
      body: { error: 'That code is wrong or has expired.' },
    });
  });

  test('guessing codes is stopped after 20 in an hour', async () => {
    const { owner } = await withPlace();
    const guesses = await Promise.all(times(21, () => owner.get('/shared-places/AAAAAAAAAA')));
    expect(guesses.map(({ status }) => status).sort()).toEqual([...times(20, () => 404), 429]);
    expect((await owner.post('/links', { code: 'AAAAAAAAAA' })).status).toBe(429);
  });
});
