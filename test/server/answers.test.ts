import { randomUUID } from 'node:crypto';
import { DAY } from '@earshot/protocol';
import { POLICE, PRIYA, SAM, signUp } from '../support/people';
import {
  ALERTS_AT_10,
  GRAN,
  activeAlarm,
  asOwner,
  dumpOf,
  linkIn,
  startServer,
  timeAt,
  usualCase,
} from '../support/story';

const answersOf = async owner => (await owner.incident()).answers.map(({ name }) => name);

describe('"I’m on it"', () => {
  test('one tap on the page, with no script, buzzes the owner once and shows to the others', async () => {
    const { server, owner } = await activeAlarm();
    const page = `https://earshot.example${linkIn(server.textsTo(SAM)[0])}`;
    const [, action] = /<form method="post" action="(.+?)"/.exec(
      (await server.livePageOf(SAM)).body,
    );
    for (let tap = 0; tap < 2; tap++) {
      const headers = { 'content-type': 'application/x-www-form-urlencoded' };
      const reply = await server.api.inject({
        method: 'POST',
        url: new URL(action, page).pathname,
        headers,
      });
      expect([reply.statusCode, new URL(reply.headers.location, `${page}/answer`).href]).toEqual([
        303,
        page,
      ]);
    }
    await server.at(11);

    expect(server.push.sentTo(owner.id).filter(({ type }) => type === 'answer')).toMatchObject([
      { name: 'Sam' },
    ]);
    expect((await server.livePageOf(PRIYA)).body).toContain('Sam is on it.');
    expect((await server.livePageOf(SAM)).body).not.toContain('<form');
  });

  test.each([
    [SAM, 'OK'],
    ['447700900001', ' ok! 👍'],
    ['00447700900001', 'Okay.'],
  ])('%s replying "%s" is an answer', async (from, text) => {
    const { server, owner } = await activeAlarm();
    await server.hearReply(from, text);
    expect(await answersOf(owner)).toEqual(['Sam']);
  });

  test('opening the link, another reply, a stranger or a missing secret changes nothing', async () => {
    const { server } = await activeAlarm();
    const before = await dumpOf(server.db);
    await server.livePageOf(SAM);
    await server.liveDataOf(SAM);
    await server.anyone.get(`${linkIn(server.textsTo(SAM)[0])}/answer`);
    for (const text of ['I’m driving', 'ok what happened', 'OK?', 'not ok', 'don’t stop', ''])
      await server.hearReply(SAM, text);
    for (const text of ['OK', 'STOP']) {
      await server.hearReply(GRAN, text);
      expect((await server.hearReply(SAM, text, '')).status).toBe(404);
      expect((await server.hearReply(SAM, text, 'a guess')).status).toBe(404);
    }
    expect(await dumpOf(server.db)).toBe(before);
  });

  test('with no secret set, no reply is believed', async () => {
    const server = await startServer({ SMS_REPLY_SECRET: undefined });
    expect((await server.hearReply(SAM, 'OK', '')).status).toBe(404);
  });

  test('an OK still answers the alarm when a place notice has come since', async () => {
    const { server, owner } = await activeAlarm();
    const watchers = [{ name: 'Sam', phoneE164: SAM }];
    const place = await owner.post('/places', {
      name: 'Home',
      kind: 'wifi',
      ssid: 'Home',
      watchers,
    });
    const event = { id: randomUUID(), type: 'arrived', at: timeAt(10), sentAt: timeAt(10) };
    await owner.post(`/places/${place.body.id}/events`, event);
    await server.at(20);
    expect(server.textsTo(SAM).at(-1)).toContain('arrived');

    await server.hearReply(SAM, 'OK');
    expect(await answersOf(owner)).toHaveLength(1);
  });

  test('counts only from a contact, and only while the alarm is on', async () => {
    const { server, owner } = await activeAlarm();
    await server.hearReply(POLICE, 'OK');
    await server.anyone.post(`${linkIn((await owner.shareLink()).body.url)}/answer`);
    await owner.cancel();
    await server.hearReply(SAM, 'OK');
    expect(await answersOf(owner)).toEqual([]);
  });
});

describe('reminders', () => {
  test('go 3 and 10 minutes after the alert, with the newest location', async () => {
    const { server, owner } = await activeAlarm();
    await server.at(50);
    await owner.hear({ counter: 7, fix: { lat: 51.502, lng: -0.12 } });
    await server.at(3600);
    expect(server.told()).toEqual([
      ALERTS_AT_10,
      '190 nobody has answered: Sam, Priya',
      '610 nobody has answered: Sam, Priya',
    ]);
    expect(server.textsTo(SAM)[1]).toContain('51.50200,-0.12000');
  });

  test('stop for everyone at the first answer', async () => {
    const { server } = await activeAlarm();
    await server.at(200);
    await server.hearReply(PRIYA, 'OK');
    await server.at(3600);
    expect(server.told()).toHaveLength(2);
  });
});

describe('STOP', () => {
  test('after an alarm stops that owner’s alarms alone, is shown to them, and holds until START', async () => {
    const { server, owner } = await activeAlarm();
    const other = asOwner(await signUp(server, 'Omar'));
    await other.post('/contacts', { name: 'Sam', phoneE164: SAM });
    await server.hearReply(SAM, 'Stop');
    await owner.cancel();
    await server.at(40 * 86_400);
    await owner.hear({ counter: 8 });
    await other.sos();
    await server.advance(60_000);

    expect(server.textsTo(SAM).slice(1)).toEqual([expect.stringContaining('Omar needs help')]);
    expect(await owner.contacts()).toMatchObject([{ textsStopped: true }, { textsStopped: false }]);
    expect((await owner.incident()).notifications[0]).toMatchObject({
      name: 'Sam',
      status: 'failed',
      stopped: true,
    });

    await server.hearReply(SAM, 'start');
    await server.advance(180_000);
    expect(server.textsTo(SAM)).toContainEqual(expect.stringContaining('nobody has answered Maya'));
  });

  const arrive = async owner => {
    const watchers = [{ name: 'Sam', phoneE164: SAM }];
    const { id } = (
      await owner.post('/places', { kind: 'wifi', ssid: 'Shah', name: 'Home', watchers })
    ).body;
    await owner.post(`/places/${id}/events`, {
      id: randomUUID(),
      type: 'arrived',
      at: timeAt(0),
      sentAt: timeAt(0),
    });
  };
  const drill = owner => owner.post('/drills');

  test.each([
    ['place notice', arrive],
    ['drill', drill],
  ])('after a %s stops notices and drills, and no alarm', async (_, send) => {
    const { server, owner } = await usualCase();
    await send(owner);
    await server.at(1);
    await server.hearReply(SAM, 'STOP');
    await arrive(owner);
    await drill(owner);
    await owner.hear({ counter: 7 });
    await server.at(20);
    expect(server.textsTo(SAM).slice(1)).toEqual([expect.stringContaining('needs help')]);
  });
});

describe('a drill', () => {
  test('is marked as practice, reaches only contacts, and shows who got it and who answered', async () => {
    const { server, owner } = await usualCase();
    await owner.post('/drills');
    await server.at(60);
    await server.hearReply(SAM, 'OK');

    expect((await server.livePageOf(SAM)).body).toContain('This is practice');
    expect(await owner.incident()).toMatchObject({
      isTest: true,
      fixes: [],
      answers: [{ name: 'Sam' }],
      notifications: [
        { name: 'Sam', status: 'delivered' },
        { name: 'Priya', status: 'delivered' },
      ],
    });
    await server.advance(3 * DAY);
    expect(server.told()).toEqual(['0 PRACTICE: Sam, Priya']);
    expect(server.push.probes).toEqual([]);
  });

  test('blocks no edit, and ending it with the PIN sends no all-clear', async () => {
    const { server, owner } = await usualCase();
    await owner.post('/drills');
    await server.at(1);
    expect((await owner.delete(`/contacts/${(await owner.contacts())[0].id}`)).status).toBe(204);
    expect((await owner.resolve(owner.pin())).body.state).toBe('resolved');
    await server.at(60);
    expect(server.told()).toEqual(['0 PRACTICE: Sam, Priya']);
  });

  test('can be run twice a day, and one with no contacts does not count', async () => {
    const server = await startServer();
    const owner = await signUp(server, 'Maya');
    const drill = async () => (await owner.post('/drills')).status;
    expect(await drill()).toBe(409);
    await owner.post('/contacts', { name: 'Sam', phoneE164: SAM });
    expect([await drill(), await drill(), await drill()]).toEqual([200, 200, 429]);
    await server.advance(DAY);
    expect(await drill()).toBe(200);
  });

  test.each(['press', 'SOS'])('a real %s during one is a full alarm', async kind => {
    const { server, owner } = await usualCase();
    await owner.post('/drills');
    await (kind === 'SOS' ? owner.sos() : owner.hear({ counter: 7 }));
    await server.at(10);
    expect(server.told()).toEqual(['0 PRACTICE: Sam, Priya', ALERTS_AT_10]);
  });
});
