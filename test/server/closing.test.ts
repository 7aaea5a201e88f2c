import { BUTTON, PRIYA, SAM, signIn } from '../support/people';
import { ALERTS_AT_10, GRAN, activeAlarm, dumpOf, timeAt, usualCase } from '../support/story';

describe('cancelling', () => {
  test('the right PIN at 9.999 s sends nothing, and erases where the button was', async () => {
    const { server, owner } = await usualCase();
    await owner.post('/places', { kind: 'wifi', ssid: 'Shah', name: 'Home' });
    await owner.hear({ counter: 7, wifiNames: ['Shah'] });
    await server.at(9.999);
    const { body } = await owner.cancel();
    expect(await dumpOf(server.db)).not.toMatch(/-0\.12|Near Home/);
    await server.at(3 * 3600);

    expect(body).toMatchObject({ state: 'cancelled', closedWithPin: true, fixes: [] });
    expect(server.told()).toEqual([]);
  });

  test('the PIN after the alerts gives everyone one all-clear, however often it is sent', async () => {
    const { server, owner } = await activeAlarm();
    await server.at(60);
    expect((await owner.cancel()).body.state).toBe('cancelled');
    expect((await owner.cancel()).status).toBe(200);
    await server.at(3 * 3600);

    expect(server.told()).toEqual([ALERTS_AT_10, '60 all clear: Sam, Priya, police']);
    expect((await server.liveDataOf(SAM)).status).toBe('allClear');
  });

  test('the PIN drops a retry and a held "pressed again", and still stands that contact down', async () => {
    const { server, owner } = await usualCase();
    server.sms.outcomeFor = ({ to, text }) =>
      to === SAM && text.includes('SOS') ? 'failed' : 'sent';
    await owner.hear({ counter: 7 });
    await server.at(12);
    await owner.hear({ counter: 8 });
    await owner.cancel();
    await server.at(1000);
    expect(server.told()).toEqual([ALERTS_AT_10, '12 all clear: Sam, Priya, police']);
  });

  test('an all-clear that is being retried never follows the next alarm’s alert', async () => {
    const { server, owner } = await activeAlarm();
    server.sms.outcomeFor = ({ text }) => (text.includes('all clear') ? 'failed' : 'sent');
    await owner.cancel();
    await owner.hear({ counter: 8 });
    await server.at(190);
    expect(server.told().at(-1)).toBe('20 needs help: Sam, Priya, police');
  });

  test('an all-clear waits for an alert that is still with the gateway', async () => {
    const { server, owner } = await usualCase();
    server.sms.outcomeFor = ({ to, text }) =>
      to === SAM && text.includes('SOS')
        ? new Promise(resolve => server.clock.after(8000, () => resolve('sent')))
        : 'sent';
    await owner.hear({ counter: 7 });
    await server.at(11);
    await owner.cancel();
    await server.at(18);
    expect(server.told()).toEqual([
      ALERTS_AT_10,
      '11 all clear: Priya, police',
      '18 all clear: Sam',
    ]);
  });
});

describe('a PIN typed offline', () => {
  const sendPin = (owner, counters: number[], typed: number, sent: number) =>
    owner.post('/presses/cancel', {
      ...owner.pin(),
      presses: counters.map(counter => `${BUTTON}:${counter}`),
      typedAt: timeAt(typed),
      sentAt: timeAt(sent),
    });

  test('sent right behind its frames, tells nobody', async () => {
    const { server, owner } = await usualCase();
    await server.at(300);
    await owner.hear({ counter: 7, heardAt: timeAt(0) }, { counter: 8, heardAt: timeAt(20) });
    expect((await sendPin(owner, [7, 8], 25, 300)).body.state).toBe('cancelled');
    await server.at(400);
    expect(server.told()).toEqual([]);
  });

  test.each([
    ['a later press has joined', 8],
    ['the counter that it names has come round again', 7],
  ])('is refused when %s', async (_, counter) => {
    const { server, owner } = await activeAlarm();
    await server.at(150);
    await owner.hear({ counter });
    expect(await sendPin(owner, [7], 5, 150)).toMatchObject({
      status: 409,
      body: { code: 'pressed_again' },
    });
    expect((await owner.incident()).state).toBe('active');
  });

  test('does not cover a press heard after it was typed and posted after it', async () => {
    const { server, owner } = await usualCase();
    await server.at(300);
    await owner.hear({ counter: 7, heardAt: timeAt(0) });
    await sendPin(owner, [7], 5, 300);
    await owner.hear({ counter: 8, heardAt: timeAt(100) });
    await server.at(310);
    expect(server.told()).toEqual(['310 needs help: Sam, Priya, police']);
  });
});

describe('resolving', () => {
  test('is refused during the countdown', async () => {
    const { server, owner } = await usualCase();
    await owner.hear({ counter: 7 });
    expect((await owner.resolve()).status).toBe(409);
    await server.at(10);
    expect(server.told()).toEqual([ALERTS_AT_10]);
  });

  test('without the PIN is no all-clear: unsent alerts still go first, and police are not stood down', async () => {
    const { server, owner } = await usualCase();
    server.sms.outcomeFor = ({ to }) => (to === SAM ? 'failed' : 'sent');
    await owner.hear({ counter: 7 });
    await server.at(12);
    server.sms.outcomeFor = () => 'sent';
    expect((await owner.resolve()).body).toMatchObject({ state: 'resolved', closedWithPin: false });
    await server.at(1000);

    expect(server.told()).toEqual([
      ALERTS_AT_10,
      '12 without the PIN: Priya',
      '15 needs help: Sam',
      '15 without the PIN: Sam',
    ]);
    expect(server.textsTo(PRIYA)[1]).toContain(
      'closed without the PIN, not confirmed safe: call them',
    );
    expect((await server.liveDataOf(SAM)).status).toBe('unconfirmed');
  });

  test('with the PIN is the true all-clear, and with a wrong one changes nothing', async () => {
    const { server, owner } = await activeAlarm();
    expect((await owner.resolve(owner.pin('0000'))).status).toBe(403);
    expect((await owner.incident()).state).toBe('active');
    expect((await owner.resolve(owner.pin())).body).toMatchObject({
      state: 'resolved',
      closedWithPin: true,
    });
    await server.at(11);
    expect(server.told()).toEqual([ALERTS_AT_10, '10 all clear: Sam, Priya, police']);
  });
});

test('two hours after the last fix the alarm expires, and contacts read where it was last seen', async () => {
  const { server, owner } = await activeAlarm();
  await server.at(60);
  await owner.hear({ counter: 7 });
  await server.at(7259);
  expect((await owner.incident()).state).toBe('active');
  await server.at(7260);

  expect((await owner.incident()).state).toBe('expired');
  expect(server.told().at(-1)).toBe('7260 no signal: Sam, Priya');
  expect(server.textsTo(SAM).at(-1)).toContain(
    'no signal for 2 h, not confirmed safe. Last seen 12:01 GMT. At 51.50000,-0.12000',
  );
  expect((await owner.cancel()).status).toBe(409);
});

describe('a phone in the wrong hands', () => {
  test.each([0, 10])(
    '%d s into an alarm, it cannot take away who is told, even with the PIN',
    async when => {
      const { server, owner } = await usualCase();
      await owner.hear({ counter: 7 });
      await server.at(when);
      const sam = `/contacts/${(await owner.contacts())[0].id}`;
      const attempts = [
        await owner.patch(sam, { phoneE164: GRAN }),
        await owner.delete(sam),
        await owner.delete(`/buttons/${BUTTON}`, owner.pin()),
        await owner.put('/me/pin', { ...owner.pin('1111'), currentPinHash: owner.pin().pinHash }),
        await owner.setDuressPin(),
        await owner.delete('/me', owner.pin()),
      ];
      for (const reply of attempts)
        expect(reply).toMatchObject({ status: 409, body: { code: 'alarm_open' } });

      await owner.cancel();
      expect((await owner.delete(sam)).status).toBe(204);
    },
  );

  test('a contact added during the alarm is alerted, and hears how it ended', async () => {
    const { server, owner } = await activeAlarm();
    await server.at(30);
    await owner.post('/contacts', { name: 'Gran', phoneE164: GRAN });
    await server.at(40);
    await owner.cancel();
    await server.at(41);
    expect(server.told()).toEqual([
      ALERTS_AT_10,
      '30 needs help: Gran',
      '40 all clear: Sam, Priya, Gran, police',
    ]);
  });

  test('signing out ends nothing', async () => {
    const { server, owner } = await usualCase();
    const { email } = (await owner.get('/me')).body;
    await owner.hear({ counter: 7 });
    await owner.post('/me/sign-out');
    await server.at(10);
    expect(server.told()).toEqual([ALERTS_AT_10]);
    expect((await (await signIn(server, email)).get('/incidents')).body).toMatchObject([
      { state: 'active' },
    ]);
  });
});
