import { randomUUID } from 'node:crypto';
import { TEST_FLAG } from '@earshot/protocol';
import { BUTTON, LONDON, SAM, signUp } from '../support/people';
import {
  ALERTS_AT_10,
  CHILDS_BUTTON,
  activeAlarm,
  dumpOf,
  timeAt,
  times,
  usualCase,
} from '../support/story';

describe('what counts as a press', () => {
  test('two phones and a repeated post make one incident, two fixes and one activation', async () => {
    const { server, owner } = await usualCase();
    const passerBy = await signUp(server, 'Tom');
    await owner.hear({ counter: 7 });
    await server.at(20);
    const sighting = { id: randomUUID(), counter: 7 };
    await passerBy.hear(sighting);
    await passerBy.hear(sighting);

    expect(await owner.incidents()).toHaveLength(1);
    expect((await owner.incident()).fixes).toHaveLength(2);
    expect(await owner.button()).toMatchObject({ activationCount: 1, lastHeardAt: timeAt(20) });
  });

  test('a hundred test frames cannot use up the counter of a real press', async () => {
    const { server, owner } = await usualCase();
    await owner.hear(...times(100, index => ({ counter: 8 + index, flags: TEST_FLAG })));
    await server.at(1);
    await owner.hear({ counter: 8 });
    await server.at(11);
    expect(server.told()).toEqual(['11 needs help: Sam, Priya, police']);
  });

  test.each([
    ['wraps', 65535, 0, 200],
    ['starts again with a new battery', 1, 1, 600],
    ['recurs just after 90 s', 1, 1, 90.001],
  ])('a counter that %s opens a new incident', async (_, first, second, when) => {
    const { server, owner } = await usualCase();
    await owner.hear({ counter: first });
    await owner.cancel();
    await server.at(when);
    await owner.hear({ counter: second });
    expect((await owner.incidents()).map(({ state }) => state)).toEqual(['pending', 'cancelled']);
  });

  test('further presses join the incident, and repeat the alert at most every 5 minutes', async () => {
    const { server, owner } = await usualCase();
    for (const [counter, when] of [
      [7, 0],
      [8, 5],
      [9, 100],
      [10, 200],
    ]) {
      await server.at(when);
      await owner.hear({ counter });
    }
    await server.at(1000);

    expect(await owner.incidents()).toHaveLength(1);
    expect(server.told()).toEqual([
      ALERTS_AT_10,
      '190 nobody has answered: Sam, Priya',
      '310 pressed again: Sam, Priya, police',
      '610 nobody has answered: Sam, Priya',
    ]);
  });

  test('a cancelled press stays cancelled for its whole broadcast, and the next one has no cooldown', async () => {
    const { server, owner } = await usualCase();
    await owner.hear({ counter: 7 });
    await server.at(5);
    await owner.cancel();
    for (let second = 6; second <= 60; second++) {
      await server.at(second);
      await owner.hear({ counter: 7 });
    }
    expect(await owner.incidents()).toHaveLength(1);
    expect(await dumpOf(server.db)).not.toContain('-0.12');

    await owner.hear({ counter: 8 });
    await server.at(70);
    expect(server.told()).toEqual(['70 needs help: Sam, Priya, police']);
  });

  test('a late frame heard before the PIN is ignored, but not one heard before a close without it', async () => {
    const { server, owner } = await activeAlarm();
    await owner.cancel();
    await owner.hear({ counter: 8, heardAt: timeAt(9) });
    expect(await owner.incidents()).toHaveLength(1);

    await owner.hear({ counter: 9 });
    await server.at(30);
    await owner.resolve();
    await owner.hear({ counter: 10, heardAt: timeAt(25) });
    expect(await owner.incidents()).toHaveLength(3);
  });

  test('two children with a button each are two incidents', async () => {
    const { owner } = await usualCase(CHILDS_BUTTON);
    const other = { id: 'ZZ12CD34EF56', name: 'Clip', carriedByOwner: false, assigneeLabel: 'Mia' };
    await owner.post('/buttons', other);
    await owner.hear({ counter: 7 }, { counter: 7, buttonId: other.id });
    expect((await owner.incidents()).map(({ who }) => who)).toEqual(['Mia', 'Leo Shah']);
  });
});

describe('a test press', () => {
  test('is heard and counted, alerts nobody, and leaves no place or relay behind', async () => {
    const { server, owner } = await usualCase();
    const passerBy = await signUp(server, 'Tom');
    const mentions = async () => (await dumpOf(server.db)).split(passerBy.id).length;
    const before = await mentions();
    await passerBy.hear({ counter: 7, flags: TEST_FLAG, batteryPct: 87, wifiNames: ['Cafe Roma'] });
    await server.at(60);

    expect(await owner.button()).toMatchObject({
      activationCount: 1,
      batteryPct: 87,
      lastHeardAt: timeAt(0),
      lastTestAt: timeAt(0),
    });
    expect(await owner.incidents()).toEqual([]);
    expect(server.told()).toEqual([]);
    expect(await dumpOf(server.db)).not.toMatch(/-0\.12|Cafe Roma/);
    expect(await mentions()).toBe(before);
  });

  test('is flag bit 0 and no other, and a battery byte over 100 is no reading', async () => {
    const { owner } = await usualCase();
    await owner.hear({ counter: 7, flags: 0b11, batteryPct: 50 });
    expect(await owner.incidents()).toEqual([]);
    await owner.hear({ counter: 8, flags: 0b10, batteryPct: 255 });
    expect(await owner.incidents()).toHaveLength(1);
    expect((await owner.button()).batteryPct).toBeNull();
  });
});

describe('what a relay gives and learns', () => {
  test('the reply is the same for an alarm, a test press and an unknown button', async () => {
    const { server } = await usualCase();
    const passerBy = await signUp(server, 'Tom');
    const before = await dumpOf(server.db);
    const unknown = await passerBy.hear({
      counter: 7,
      buttonId: 'ZZZZZZZZZZZZ',
      wifiNames: ['Cafe'],
    });
    expect(await dumpOf(server.db)).toBe(before);

    const replies = [
      unknown,
      await passerBy.hear({ counter: 7 }),
      await passerBy.hear({ counter: 8, flags: TEST_FLAG }),
    ];
    expect(replies.map(({ status, body }) => [status, body])).toEqual(
      times(3, () => [202, { received: 1 }]),
    );
  });

  test('nobody learns who relayed, and only the owner sees the button ID', async () => {
    const { server, owner } = await usualCase();
    const passerBy = await signUp(server, 'Tom');
    await passerBy.hear({ counter: 7 });
    await server.at(10);

    const forOthers = JSON.stringify([
      server.sms.texts,
      await server.livePageOf(SAM),
      await server.liveDataOf(SAM),
      server.push.probes,
    ]);
    const forOwner = JSON.stringify([await owner.incident(), server.push.sentTo(owner.id)]);
    expect(forOthers).not.toContain(BUTTON);
    expect(forOthers + forOwner).not.toContain(passerBy.id);
    expect((await passerBy.get('/incidents')).body).toEqual([]);
  });
});

describe('clocks', () => {
  test('a frame posted 20 minutes late keeps its time, and still gets its ten seconds', async () => {
    const { server, owner } = await usualCase();
    await server.at(1200);
    await owner.hear({ counter: 7, heardAt: timeAt(0) });
    await server.at(1210);

    expect(server.told()).toEqual(['1210 needs help: Sam, Priya, police']);
    expect(server.textsTo(SAM)[0]).toContain('(12:00 GMT)');
    expect((await owner.incident()).fixes).toMatchObject([{ receivedAt: timeAt(0) }]);
  });

  test.each([
    ['an hour slow is corrected', -3500, -3520, 80],
    ['a day fast is corrected', 86_500, 86_480, 80],
    ['5 s slow is believed', 95, 75, 75],
    ['that hears in the future is held to now', 100, 500, 100],
  ])('a phone %s', async (_, sent, heard, expected) => {
    const { server, owner } = await usualCase();
    await server.at(100);
    const sighting = { buttonId: BUTTON, counter: 7, heardAt: timeAt(heard), fix: LONDON };
    await owner.post('/frames', { sentAt: timeAt(sent), sightings: [sighting] });
    expect((await owner.incident()).fixes[0].receivedAt).toBe(timeAt(expected));
  });

  test('the newest fix is the one heard last, not the one posted last', async () => {
    const { server, owner } = await activeAlarm();
    await owner.hear({ counter: 7, fix: { ...LONDON, lat: 51.502 } });
    await owner.hear({ counter: 7, heardAt: timeAt(4), fix: { ...LONDON, lat: 51.501 } });
    expect((await server.liveDataOf(SAM)).fixes.map(({ lat }) => lat)).toEqual([
      51.5, 51.501, 51.502,
    ]);
  });

  test('a frame is dropped at 35 minutes old, and not before', async () => {
    const { owner } = await usualCase();
    await owner.hear({ counter: 7, heardAt: timeAt(-35 * 60) });
    expect(await owner.incidents()).toEqual([]);
    await owner.hear({ counter: 7, heardAt: timeAt(-35 * 60 + 1) });
    expect(await owner.incidents()).toHaveLength(1);
  });
});

describe('bad data', () => {
  test('a good button ID raises the alarm whatever else is wrong', async () => {
    const { server, owner } = await usualCase();
    const flaws = [
      { fix: { lat: 91, lng: 0, accuracyM: 5 } },
      { fix: { lat: 0, lng: 0, accuracyM: 5 } },
      { fix: 'here', id: 'not an id', rssi: 'strong', batteryPct: -4 },
      { wifiNames: ['a\u0000b', '\ud800', 7, 'x'.repeat(500), ...times(5000, String)] },
      { wifiNames: 'Home', beacons: [{ uuid: 'x' }, null] },
      { counter: 70_000, flags: 'test', heardAt: 'yesterday' },
      { heardAt: '1970-01-01T00:00:00Z' },
      { buttonId: ' ab12-cd34-ef56 ' },
    ];
    for (const flaw of flaws) {
      const reply = await owner.post('/frames', { sightings: [{ buttonId: BUTTON, ...flaw }] });
      expect([flaw, reply.status, await owner.incident()]).toMatchObject([
        flaw,
        202,
        { state: 'pending', fixes: [] },
      ]);
      await owner.cancel();
      await server.advance(100_000);
    }
  });

  test('one bad sighting does not block its batch, nor a bad accuracy its fix', async () => {
    const { owner } = await usualCase();
    const good = { buttonId: BUTTON, counter: 7, fix: { ...LONDON, accuracyM: -1 } };
    await owner.post('/frames', { sightings: [null, 7, { buttonId: 'short' }, good] });
    expect((await owner.incident()).fixes).toMatchObject([{ lat: 51.5, accuracyM: null }]);
  });
});

describe('the wearer’s own phone, after the broadcast', () => {
  const position = () => ({
    id: randomUUID(),
    press: `${BUTTON}:7`,
    fix: { ...LONDON, lat: 51.501 },
  });

  test('moves the map until the close, and never opens an incident', async () => {
    const { server, owner } = await activeAlarm();
    await server.at(120);
    expect((await owner.post('/positions', position())).body.wantsPosition).toBe(true);
    await owner.cancel();
    expect((await owner.post('/positions', position())).body.wantsPosition).toBe(false);

    expect(await owner.incidents()).toHaveLength(1);
    expect((await owner.incident()).fixes.map(({ lat }) => lat)).toEqual([51.5, 51.501]);
    expect(await owner.button()).toMatchObject({ activationCount: 1, lastHeardAt: timeAt(0) });
  });

  test('a parent’s phone never stands in for a child’s button, nor a stranger’s for anyone', async () => {
    const { server, owner } = await activeAlarm(CHILDS_BUTTON);
    for (const person of [owner, await signUp(server, 'Tom')]) {
      expect((await person.post('/positions', position())).body.wantsPosition).toBe(false);
    }
    expect((await owner.incident()).fixes).toHaveLength(1);
  });
});
