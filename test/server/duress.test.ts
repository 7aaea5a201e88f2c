import { DAY, HOUR } from '@earshot/protocol';
import { BUTTON, LONDON, PIN, PRIYA, SAM, signUp } from '../support/people';
import { ALERTS_AT_10, CHILDS_BUTTON, DURESS_PIN, GRAN, linkIn, usualCase } from '../support/story';

const withDuressPin = async (button?: object) => {
  const story = await usualCase(button);
  await story.owner.setDuressPin();
  return story;
};

const forcedAt = async (seconds: number) => {
  const story = await withDuressPin();
  await story.owner.hear({ counter: 7 });
  await story.server.at(seconds);
  await story.owner.cancel(DURESS_PIN);
  return story;
};

describe('the owner’s phone cannot tell the duress PIN from the real one', () => {
  /** Plays the story once with each PIN. `look` notes all that the phone has got or can fetch. */
  const seenWithEachPin = async (play, button?: object) => {
    const runs = [];
    for (const pin of [PIN, DURESS_PIN]) {
      const { server, owner } = await withDuressPin(button);
      const seen = [];
      const look = async (...replies) => {
        await server.advance(1000);
        const incidents = (await owner.incidents()).map(({ id }) => `/incidents/${id}`);
        for (const path of [
          '/me',
          '/buttons',
          '/contacts',
          '/incidents',
          '/incidents?open=true',
          ...incidents,
        ]) {
          replies.push(await owner.get(path));
        }
        seen.push(
          replies.map(({ status, body }) => ({ status, body })),
          server.push.sentTo(owner.id),
        );
      };
      await play({ server, owner, pin, look });
      const random = ['id', 'ownerId', 'incidentId', 'email', 'pinSalt'];
      runs.push(
        JSON.parse(
          JSON.stringify(seen, (key, value) => (random.includes(key) ? undefined : value)),
        ),
      );
    }
    return runs;
  };

  test.each([
    ['a cancel during the countdown', 5, 'cancel'],
    ['a cancel after the alerts', 20, 'cancel'],
    ['a resolve', 20, 'resolve'],
  ])('after %s, whatever happens next', async (_, when, action) => {
    const [real, duress] = await seenWithEachPin(async ({ server, owner, pin, look }) => {
      const helper = await signUp(server, 'Hana', { helperOptIn: true });
      await owner.hear({ counter: 7 });
      await server.at(when);
      const shared = linkIn((await owner.shareLink()).body.url);
      const path = `/incidents/${(await owner.incident()).id}`;
      await look(await owner.post(`${path}/${action}`, owner.pin(pin)));

      await server.at(30);
      await helper.hear({ counter: 7, fix: { ...LONDON, lat: 51.501 } });
      for (const { payload } of server.push.probes)
        await helper.post(`/probes/${payload.id}/reply`, LONDON);
      await server.at(40);
      for (const { id } of (await helper.get('/help-requests')).body) {
        await helper.post(`/help-requests/${id}/response`, { status: 'accepted' });
        await helper.post(`/help-requests/${id}/position`, LONDON);
      }
      server.sms.outcomeFor = ({ to }) => (to === PRIYA ? 'failed' : 'delivered');
      await server.at(400);
      await server.hearReply(SAM, 'OK');
      await look(
        await owner.cancel(pin),
        await owner.resolve(),
        await owner.shareLink(),
        await owner.delete(path, owner.pin(pin)),
        await owner.post('/me/pin-check', owner.pin(pin)),
        await owner.get(`${shared}/data`),
      );
      await server.advance(3 * HOUR);
      await look();
    });
    expect(duress).toEqual(real);
  });

  test.each([
    ['during the countdown', 5],
    ['after the alerts', 20],
  ])('when it is pressed again after a cancel %s, and cancelled again', async (_, when) => {
    const [real, duress] = await seenWithEachPin(async ({ server, owner, pin, look }) => {
      await owner.hear({ counter: 7 });
      await server.at(when);
      await owner.cancel(pin);
      await server.at(100);
      await look(await owner.hear({ counter: 8, fix: { ...LONDON, lat: 51.501 } }));
      await server.at(115);
      const shared = `${linkIn((await owner.shareLink()).body.url)}/data`;
      await look(
        await owner.get(shared),
        await owner.delete(`/contacts/${(await owner.contacts())[0].id}`),
      );
      await look(await owner.cancel(pin), await owner.get(shared));
      await server.at(120);
      await look(await owner.hear({ counter: 8, fix: { ...LONDON, lat: 51.502 } }));
    });
    expect(duress).toEqual(real);
  });

  test('when a number had already failed', async () => {
    const [real, duress] = await seenWithEachPin(async ({ server, owner, pin, look }) => {
      server.sms.outcomeFor = ({ to }) => (to === PRIYA ? 'failed' : 'delivered');
      await owner.hear({ counter: 7 });
      await server.at(170);
      await look(await owner.cancel(pin));
    });
    expect(duress).toEqual(real);
  });

  test('when its own number is a contact, by the texts that it gets or their link', async () => {
    const [real, duress] = await seenWithEachPin(async ({ server, owner, pin, look }) => {
      await owner.post('/contacts', { name: 'Me', phoneE164: GRAN, isOwnNumber: true });
      await owner.hear({ counter: 7 });
      await server.at(20);
      await owner.cancel(pin);
      await server.advance(3 * HOUR);
      await look({ body: server.textsTo(GRAN).length }, { body: await server.liveDataOf(GRAN) });
    }, CHILDS_BUTTON);
    expect(duress).toEqual(real);
  });
});

describe('meanwhile the alarm goes on', () => {
  test('typed during the countdown, the alerts go on time and say not to call', async () => {
    const { server } = await forcedAt(5);
    await server.at(10);
    expect(server.told()).toEqual(['10 forced to cancel: Sam, Priya, police']);
    expect(server.textsTo(SAM)[0]).toMatch(
      /Maya Shah was forced to cancel.*51\.50000.*Do not call them\./,
    );
  });

  test('typed later, everyone is told, and the phone’s positions still move the map', async () => {
    const { server, owner } = await forcedAt(20);
    await server.at(100);
    const position = { press: `${BUTTON}:7`, fix: { ...LONDON, lat: 51.501 } };
    expect((await owner.post('/positions', position)).body.wantsPosition).toBe(true);

    expect(server.told()).toEqual([ALERTS_AT_10, '20 forced to cancel: Sam, Priya, police']);
    expect(await server.liveDataOf(SAM)).toMatchObject({
      state: 'active',
      status: 'forced',
      fixes: [{ lat: 51.5 }, { lat: 51.501 }],
    });
  });

  test('a new press is "pressed again" on the same link, and no PIN typed at it is an all-clear', async () => {
    const { server, owner } = await forcedAt(20);
    await server.hearReply(SAM, 'OK');
    await server.at(400);
    await owner.hear({ counter: 8 });
    await server.at(420);
    await owner.cancel(PIN);
    await server.at(500);

    expect(server.told().slice(2)).toEqual(['400 pressed again: Sam, Priya, police']);
    expect(new Set(server.textsTo(SAM).map(linkIn)).size).toBe(1);
    expect((await server.liveDataOf(SAM)).status).toBe('forced');
  });

  test('guarded edits fail as they would in an outage', async () => {
    const { owner } = await forcedAt(20);
    const attempts = [
      await owner.delete(`/contacts/${(await owner.contacts())[0].id}`),
      await owner.post('/contacts', { name: 'Him', phoneE164: GRAN }),
      await owner.delete(`/buttons/${BUTTON}`, owner.pin(DURESS_PIN)),
      await owner.delete('/me', owner.pin(DURESS_PIN)),
      await owner.delete('/me', owner.pin()),
      await owner.post('/drills'),
    ];
    for (const { status, body } of attempts) {
      expect([status, body]).toEqual([
        503,
        { code: 'try_later', error: 'Earshot could not do that just now. Try again later.' },
      ]);
    }
  });

  test('its trail cannot be deleted until a day after its true end', async () => {
    const { server, owner } = await forcedAt(20);
    const remove = async () =>
      (await owner.delete(`/incidents/${(await owner.incident()).id}`, owner.pin())).status;
    await server.advance(DAY);
    expect(await remove()).toBe(503);
    await server.advance(2 * HOUR);
    expect(await remove()).toBe(204);
  });

  test('the real PIN in Settings shows it again, so that it can be closed', async () => {
    const { server, owner } = await forcedAt(20);
    await server.at(30);
    await owner.sos();
    await owner.post('/me/pin-check', owner.pin());
    expect(await owner.incidents()).toMatchObject([{ state: 'active', source: 'button' }]);

    await owner.cancel();
    await server.at(31);
    expect(server.told().at(-1)).toBe('30 all clear: Sam, Priya, police');
    expect((await server.liveDataOf(SAM)).status).toBe('allClear');
  });
});

test('the two PINs must differ, and a removed duress PIN is a wrong one', async () => {
  const { owner } = await withDuressPin();
  const mustDiffer = { status: 400, body: { error: 'Your PIN and your duress PIN must differ.' } };
  expect(await owner.setDuressPin(PIN)).toMatchObject(mustDiffer);
  expect(
    await owner.put('/me/pin', { ...owner.pin(DURESS_PIN), currentPinHash: owner.pin().pinHash }),
  ).toMatchObject(mustDiffer);

  await owner.delete('/me/duress-pin', owner.pin());
  await owner.hear({ counter: 7 });
  expect((await owner.cancel(DURESS_PIN)).status).toBe(403);
});
