import { DAY, metresBetween, pointAt } from '@earshot/protocol';
import { openProbesFor } from '../../server/src/helpers/probes';
import { LONDON, SAM, signIn } from '../support/people';
import {
  CHILDS_BUTTON,
  activeAlarm,
  dumpOf,
  rowsOf,
  timeAt,
  times,
  usualCase,
} from '../support/story';

const HERE = { lat: 51.504321, lng: -0.123456 };
const TRACE_OF_HERE = /51\.5043|0\.12345/;

let helpers = 0;

const signUpHelper = async (server, helperOptIn = true) => {
  const person = await signIn(server, `helper${helpers++}@example.com`);
  await person.patch('/me', { helperOptIn });
  const requests = async () => (await person.get('/help-requests')).body;
  const path = () =>
    `/help-requests/${server.push.sentTo(person.id).findLast(({ type }) => type === 'helpRequest').requestId}`;
  return {
    ...person,
    requests,
    request: async () => (await person.get(path())).body,
    replyFrom: point =>
      person.post(`/probes/${server.push.probes.at(-1).payload.probeId}/reply`, point),
    respond: (status: string) => person.post(`${path()}/response`, { status }),
    moveTo: point => person.post(`${path()}/position`, point),
  };
};

const askedHelper = async () => {
  const { server, owner } = await usualCase();
  const helper = await signUpHelper(server);
  await owner.post('/places', { kind: 'wifi', ssid: 'Attic', name: 'Home', floorLabel: 'flat 4B' });
  await owner.hear({ counter: 7, wifiNames: ['Attic'] });
  await server.at(10);
  await helper.replyFrom(HERE);
  await server.at(13);
  return { server, owner, helper };
};

const whoIsAsked = (people): Promise<boolean[]> =>
  Promise.all(people.map(async person => (await person.get('/help-requests')).body.length > 0));

describe('finding helpers', () => {
  test('a probe holds only a wide cell, and goes out at the first fix and after each 500 m move', async () => {
    const { server, owner } = await usualCase();
    await owner.hear({ counter: 7, fix: null });
    await server.at(10);
    const counts = [server.push.probes.length];
    for (const north of [0, 450, 510, 600]) {
      await owner.hear({ counter: 7, fix: pointAt(LONDON, { east: 0, north }) });
      await server.advance(5000);
      counts.push(server.push.probes.length);
    }
    expect(counts).toEqual([0, 1, 1, 2, 2]);
    expect(server.push.probes[0]).toEqual({
      exceptUserId: owner.id,
      payload: {
        id: expect.any(String),
        type: 'probe',
        probeId: expect.any(String),
        cell: { south: 51.5, north: 51.55, west: -0.15, east: -0.1 },
      },
    });
  });

  test('after 3 s those at 500 and 990 m are asked, and those at 1,010 m and 3 km are not', async () => {
    const { server } = await activeAlarm();
    const people = [];
    for (const lat of [51.5045, 51.5089, 51.5091, 51.527]) {
      people.push(await signUpHelper(server));
      expect((await people.at(-1).replyFrom({ lat, lng: -0.12 })).status).toBe(204);
    }
    await server.at(12.999);
    expect(await whoIsAsked(people)).toEqual([false, false, false, false]);
    await server.at(13);
    expect(await whoIsAsked(people)).toEqual([true, true, false, false]);
  });

  test('of 25 in range the nearest 20 are asked, and a latecomer finds no place', async () => {
    const { server } = await activeAlarm();
    const people = [];
    for (let rank = 25; rank > 0; rank--) {
      people.unshift(await signUpHelper(server));
      await people[0].replyFrom(pointAt(LONDON, { east: rank * 30, north: 0 }));
    }
    await server.at(13);
    people.push(await signUpHelper(server));
    await people.at(-1).replyFrom(LONDON);
    await server.at(20);
    expect(await whoIsAsked(people)).toEqual(times(26, index => index < 20));
  });

  test('never the owner, nor someone opted out before or after replying, nor a second reply', async () => {
    const { server, owner } = await activeAlarm();
    await owner.patch('/me', { helperOptIn: true });
    await owner.post(`/probes/${server.push.probes[0].payload.id}/reply`, HERE);
    const [optedOut, optsOut, prowler] = [
      await signUpHelper(server, false),
      await signUpHelper(server),
      await signUpHelper(server),
    ];
    await prowler.replyFrom({ lat: 51.54, lng: -0.12 });
    for (const person of [optedOut, optsOut, prowler]) await person.replyFrom(HERE);
    await optsOut.patch('/me', { helperOptIn: false });
    await server.at(20);
    expect(await whoIsAsked([owner, optedOut, optsOut, prowler])).toEqual([
      false,
      false,
      false,
      false,
    ]);
  });

  test('a phone that connects later is probed, and fills a free place at once', async () => {
    const { server, owner } = await askedHelper();
    const latecomer = await signUpHelper(server);
    expect(await openProbesFor(server.db, latecomer.id)).toEqual([server.push.probes[0].payload]);
    await latecomer.replyFrom(HERE);
    await server.advance(0);
    expect(await whoIsAsked([latecomer])).toEqual([true]);
    for (const { id } of [latecomer, owner]) expect(await openProbesFor(server.db, id)).toEqual([]);
  });

  test.each([
    [undefined, 0],
    [true, 1],
  ])(
    'strangers are called to a child only if the owner chose so (%s)',
    async (askHelpers, probes) => {
      const { server } = await activeAlarm({ ...CHILDS_BUTTON, askHelpers });
      expect(server.push.probes).toHaveLength(probes);
    },
  );
});

describe('what a helper learns', () => {
  test('before Accept, only a point on the grid and the distance to that point', async () => {
    const { server, helper } = await askedHelper();
    const request = await helper.request();
    const distanceM = metresBetween(HERE, request.area);

    expect(request).toEqual({
      id: request.id,
      status: 'notified',
      needed: true,
      askedAt: timeAt(13),
      serverTime: timeAt(13),
      area: request.area,
      distanceM,
      person: null,
    });
    expect(server.push.sentTo(helper.id)).toEqual([
      { id: expect.any(String), type: 'helpRequest', requestId: request.id, distanceM },
    ]);
    expect(metresBetween(request.area, LONDON)).toBeGreaterThan(10);
    expect(distanceM).not.toBe(metresBetween(HERE, LONDON));
    expect((await helper.respond('arrived')).status).toBe(409);
  });

  test('after it, the newest fix, the floor and a first name, until they withdraw', async () => {
    const { owner, helper } = await askedHelper();
    await owner.hear({ counter: 7, fix: { ...LONDON, lat: 51.501 }, wifiNames: ['Attic'] });
    const floorHint = 'Near Home, flat 4B';
    expect((await helper.respond('accepted')).body.person).toEqual({
      firstName: 'Maya',
      floorHint,
      fix: { ...LONDON, lat: 51.501, floorHint, receivedAt: timeAt(13) },
    });
    expect((await helper.respond('declined')).body.person).toBeNull();
  });

  test('after the close, only that help is no longer needed', async () => {
    const { server, owner, helper } = await askedHelper();
    await helper.respond('accepted');
    await owner.cancel();
    await server.at(14);

    expect(server.push.sentTo(helper.id).at(-1)).toMatchObject({
      type: 'helpEnded',
      wasHelping: true,
    });
    expect(await helper.requests()).toEqual([]);
    expect(await helper.request()).toMatchObject({ needed: false, area: null, person: null });
    expect((await helper.respond('accepted')).body.error).toBe('Help is no longer needed.');
  });

  test('an account accepts at most three requests a day', async () => {
    const { server, owner, helper } = await askedHelper();
    const statuses = [(await helper.respond('accepted')).status];
    for (const [counter, wait] of [
      [8, 0],
      [9, 0],
      [10, 0],
      [11, DAY],
    ]) {
      await owner.cancel();
      await server.advance(wait);
      await owner.hear({ counter });
      await server.advance(10_000);
      await helper.replyFrom(HERE);
      await server.advance(3000);
      statuses.push((await helper.respond('accepted')).status);
    }
    expect(statuses).toEqual([200, 200, 200, 429, 200]);
  });
});

describe('what others learn of a helper', () => {
  test('the owner and the live page see how many are on the way, and how many are there', async () => {
    const { server, owner, helper } = await askedHelper();
    await helper.respond('accepted');
    expect((await owner.incident()).helpersOnTheWay).toBe(1);
    expect((await server.livePageOf(SAM)).body).toContain('1 helper on the way.');
    await helper.respond('arrived');
    expect(await owner.incident()).toMatchObject({ helpersOnTheWay: 0, helpersArrived: 1 });
  });

  test.each(['a withdrawal', 'the close'])(
    'a position is stored only between Accept and %s',
    async end => {
      const { server, owner, helper } = await askedHelper();
      expect((await helper.moveTo(HERE)).status).toBe(409);
      expect(await dumpOf(server.db)).not.toMatch(TRACE_OF_HERE);
      expect(await rowsOf(server.db, 'probe_replies')).toMatchObject([{ distanceM: null }]);

      await helper.respond('accepted');
      await helper.moveTo(HERE);
      expect((await owner.incident()).helperPositions).toEqual([HERE]);

      await (end === 'the close' ? owner.resolve() : helper.respond('declined'));
      expect((await helper.moveTo(HERE)).status).toBe(409);
      expect(await dumpOf(server.db)).not.toMatch(TRACE_OF_HERE);
    },
  );
});
