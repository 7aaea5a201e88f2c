import { DAY, HOUR, MINUTE, TEST_FLAG } from '@earshot/protocol';
import { BUTTON, SAM, signUp } from '../support/people';
import { activeAlarm, dumpOf, linkIn, rowsOf, usualCase } from '../support/story';

test('who relayed is erased 24 hours after the close, and every position after 30 days', async () => {
  const { server, owner } = await usualCase();
  const passerBy = await signUp(server, 'Tom');
  await owner.post('/places', { kind: 'wifi', ssid: 'Shah', name: 'Home' });
  await passerBy.hear({ counter: 7, wifiNames: ['Shah'] });
  await server.at(60);
  await owner.resolve();
  const records = async () =>
    JSON.stringify([await rowsOf(server.db, 'incidents'), await rowsOf(server.db, 'fixes')]);

  await server.advance(DAY - 1);
  expect(await records()).toContain(passerBy.id);
  await server.advance(1);
  expect(await records()).not.toContain(passerBy.id);
  expect(await dumpOf(server.db)).not.toContain(linkIn(server.textsTo(SAM)[0]).slice(3));

  await server.advance(29 * DAY - 1);
  expect((await owner.incident()).fixes).toHaveLength(1);
  await server.advance(1);
  expect(await dumpOf(server.db)).not.toMatch(/51\.5|Near Home/);
});

test('sign-in codes, counts, test presses, share codes and idle sign-ins erase themselves', async () => {
  const { server, owner } = await usualCase();
  await server.anyone.post('/auth/request', { email: 'curious@example.com' });
  await owner.hear({ counter: 7, flags: TEST_FLAG });
  const place = await owner.post('/places', { kind: 'wifi', ssid: 'Shah', name: 'Home' });
  await owner.post(`/places/${place.body.id}/share`);

  for (const [table, lasts] of [
    ['sign_in_codes', 10 * MINUTE],
    ['presses', HOUR],
    ['allowances', DAY],
    ['place_shares', 30 * DAY],
    ['phones', 365 * DAY],
  ] as const) {
    expect(await rowsOf(server.db, table)).not.toEqual([]);
    await server.at(lasts / 1000);
    expect(await rowsOf(server.db, table)).toEqual([]);
  }
});

describe('deleting an account', () => {
  test('takes the PIN and removes all of it at once', async () => {
    const { server, owner } = await activeAlarm();
    await owner.cancel();
    await owner.link(SAM, await signUp(server, 'Someone else'));
    await owner.post('/places', {
      kind: 'wifi',
      ssid: 'Shah',
      name: 'Home',
      watchers: [{ name: 'Sam', phoneE164: SAM }],
    });
    await server.at(20);
    await server.hearReply(SAM, 'STOP');
    const { email } = (await owner.get('/me')).body;

    expect((await owner.delete('/me', owner.pin('0000'))).status).toBe(403);
    expect((await owner.delete('/me', owner.pin())).status).toBe(204);
    expect((await owner.get('/me')).status).toBe(401);
    const dump = await dumpOf(server.db);
    for (const trace of [owner.id, email, 'Shah', SAM, BUTTON, '51.5'])
      expect(dump).not.toContain(trace);
  });

  test('leaves the fixes that it relayed for others, without its id', async () => {
    const { server, owner } = await usualCase();
    const passerBy = await signUp(server, 'Tom');
    await passerBy.hear({ counter: 7 });
    await passerBy.delete('/me', passerBy.pin());
    await server.at(10);
    expect(await owner.incident()).toMatchObject({ state: 'active', fixes: [{ lat: 51.5 }] });
    expect(await dumpOf(server.db)).not.toContain(passerBy.id);
  });

  test('lets an all-clear that has not yet gone still go', async () => {
    const { server, owner } = await activeAlarm();
    await owner.cancel();
    await owner.delete('/me', owner.pin());
    await server.advance(HOUR);
    expect(server.told().at(-1)).toBe('10 all clear: Sam, Priya, police');
    expect(await dumpOf(server.db)).not.toContain(SAM);
  });
});
