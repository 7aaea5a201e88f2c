import { DAY, MINUTE, TEST_FLAG } from '@earshot/protocol';
import { SAM, signUp } from '../support/people';
import { ALERTS_AT_10, times, usualCase } from '../support/story';

test('an account that floods a button is slowed, and another at the same address still raises its alarm', async () => {
  const { server, owner } = await usualCase({}, { FRAME_POSTS_PER_MINUTE: '20' });
  const flooder = await signUp(server, 'Tom');
  const flood = async () => (await flooder.hear({ counter: 1, flags: TEST_FLAG })).status;
  const statuses = [];
  for (let post = 0; post < 42; post++) statuses.push(await flood());
  expect(statuses.slice(0, 20)).toEqual(times(20, () => 202));
  expect(statuses.slice(-2)).toEqual([429, 429]);

  await owner.hear({ counter: 7 });
  await server.at(10);
  expect(server.told()).toEqual([ALERTS_AT_10]);
  expect((await flooder.post('/sos', {})).status).toBe(200);
  await server.advance(MINUTE);
  expect(await flood()).toBe(202);
});

describe('after one account has raised ten alarms for an owner in a day', () => {
  const afterTenAlarms = async () => {
    const { server, owner } = await usualCase();
    const pest = await signUp(server, 'Tom');
    for (let counter = 0; counter < 10; counter++) {
      await pest.hear({ counter });
      await server.advance(10_000);
      await owner.resolve();
    }
    await server.at(100);
    expect(server.textsTo(SAM)).toHaveLength(20);
    server.sms.texts.length = 0;
    return {
      server,
      owner,
      pest,
      samWasTold: () =>
        server
          .told()
          .filter(line => line.includes('Sam'))
          .map(line => line.split(':')[0]),
    };
  };

  test('its further texts go one every 15 minutes, none is dropped, and next day all is as before', async () => {
    const { server, owner, pest, samWasTold } = await afterTenAlarms();
    for (const counter of [10, 11]) {
      await pest.hear({ counter });
      await server.advance(10_000);
      await owner.resolve();
    }
    await server.advance(DAY);
    await pest.hear({ counter: 12 });
    await server.advance(10_000);
    await owner.resolve();
    await server.advance(0);
    expect(samWasTold()).toEqual([
      '110 needs help',
      '1010 without the PIN',
      '1910 needs help',
      '2810 without the PIN',
      '86530 needs help',
      '86530 without the PIN',
    ]);
  });

  test('a held alert goes at once when any other phone hears the button', async () => {
    const { server, owner, pest, samWasTold } = await afterTenAlarms();
    await pest.hear({ counter: 10 });
    await server.at(110);
    await owner.cancel();
    await pest.hear({ counter: 11 });
    await server.at(130);
    await owner.hear({ counter: 11 });
    await server.at(131);
    expect(samWasTold()).toEqual(['110 needs help', '130 needs help']);

    await server.at(3600);
    expect(samWasTold().join()).not.toContain('all clear');
  });
});
