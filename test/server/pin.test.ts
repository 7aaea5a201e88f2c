import { DAY, HOUR } from '@earshot/protocol';
import { signIn, signUp } from '../support/people';
import { ALERTS_AT_10, dumpOf, rowsOf, startServer, timeAt, usualCase } from '../support/story';

const check = async (owner, pin?: string) =>
  (await owner.post('/me/pin-check', owner.pin(pin))).status;

test('each account has its own salt at cost 6, the same on every phone', async () => {
  const server = await startServer();
  const saltOf = async (email: string) =>
    (await (await signIn(server, email)).get('/me')).body.pinSalt;
  const salt = await saltOf('maya@example.com');
  expect(salt).toMatch(/^\$2b\$06\$/);
  expect(await saltOf('maya@example.com')).toBe(salt);
  expect(await saltOf('sam@example.com')).not.toBe(salt);
});

test('a copy of the database cancels nothing', async () => {
  const { server, owner } = await usualCase();
  await owner.hear({ counter: 7 });
  const [{ pinHash }] = await rowsOf(server.db, 'users');
  const reply = await owner.post(`/incidents/${(await owner.incident()).id}/cancel`, { pinHash });

  expect(reply).toMatchObject({ status: 403, body: { code: 'wrong_pin' } });
  expect(await dumpOf(server.db)).not.toContain(owner.pin().pinHash);
});

test('five misses lock the PIN for 15 minutes, and the alarm goes out on time', async () => {
  const { server, owner } = await usualCase();
  await owner.hear({ counter: 7 });
  for (let miss = 0; miss < 5; miss++) expect((await owner.cancel('0000')).status).toBe(403);
  expect((await owner.cancel()).body).toEqual({
    code: 'pin_locked',
    error: 'Too many wrong PINs. Try again in 15 min.',
  });
  await server.at(899);
  expect(server.told()[0]).toBe(ALERTS_AT_10);
  expect((await owner.cancel()).body.code).toBe('pin_locked');
  await server.at(900);
  expect((await owner.cancel()).body.state).toBe('cancelled');
});

test('the right PIN forgives earlier misses', async () => {
  const { owner } = await usualCase();
  for (let round = 0; round < 2; round++) {
    for (let miss = 0; miss < 4; miss++) await check(owner, '0000');
    expect(await check(owner)).toBe(204);
  }
});

test('changing the PIN takes the old one, and a PIN in the clear is refused', async () => {
  const { owner } = await usualCase();
  const change = async (current?: string, next = owner.pin('1111')) =>
    (await owner.put('/me/pin', { ...next, currentPinHash: current && owner.pin(current).pinHash }))
      .status;
  expect(await change()).toBe(403);
  expect(await change('0000')).toBe(403);
  expect(await change('2468', { pinHash: '1111' })).toBe(400);
  expect(await change('2468')).toBe(204);
  expect([await check(owner, '2468'), await check(owner, '1111')]).toEqual([403, 204]);
});

test('with no PIN set, none can be made up during an alarm', async () => {
  const server = await startServer();
  const person = await signIn(server, 'maya@example.com');
  const { id } = (await person.post('/sos', {})).body;
  expect((await person.put('/me/pin', person.pin())).status).toBe(409);
  expect((await person.post(`/incidents/${id}/cancel`, { pinHash: '' })).status).toBe(403);
});

describe('a forgotten PIN', () => {
  const askForReset = async (server, owner) => {
    await server.anyone.post('/auth/request', { email: (await owner.get('/me')).body.email });
    const code = server.mail.mails.at(-1).subject.slice(0, 6);
    return owner.post('/me/pin-reset', { code, ...owner.pin('1111') });
  };

  test('is replaced 24 hours after a fresh sign-in code', async () => {
    const { server, owner } = await usualCase();
    await askForReset(server, owner);
    expect((await owner.get('/me')).body.pinResetAt).toBe(timeAt(86_400));
    await server.advance(DAY - 1);
    expect(await check(owner, '1111')).toBe(403);
    await server.advance(1);
    expect([await check(owner, '2468'), await check(owner, '1111')]).toEqual([403, 204]);
  });

  test('is not replaced with a used code, or with another account’s', async () => {
    const { server, owner } = await usualCase();
    await server.anyone.post('/auth/request', { email: 'thief@example.com' });
    for (const { subject } of server.mail.mails) {
      const reply = await owner.post('/me/pin-reset', {
        code: subject.slice(0, 6),
        ...owner.pin('1111'),
      });
      expect(reply.body.code).toBe('wrong_code');
    }
  });

  test('stays if its owner stops the reset', async () => {
    const server = await startServer();
    const owner = await signUp(server, 'Maya');
    await askForReset(server, owner);
    expect((await owner.delete('/me/pin-reset', owner.pin('1111'))).status).toBe(403);
    await owner.delete('/me/pin-reset', owner.pin());
    await server.advance(2 * DAY);
    expect(await check(owner)).toBe(204);
  });

  test('is not replaced during an alarm', async () => {
    const { server, owner } = await usualCase();
    await askForReset(server, owner);
    await server.advance(DAY - 60_000);
    await owner.hear({ counter: 7 });
    await server.advance(HOUR / 6);
    expect((await owner.cancel('1111')).status).toBe(403);
    await owner.resolve();
    await server.advance(60_000);
    expect(await check(owner, '1111')).toBe(204);
  });
});
