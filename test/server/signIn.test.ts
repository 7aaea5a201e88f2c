import { DAY, HOUR, MINUTE } from '@earshot/protocol';
import { SAM, callsTo, signIn, signUp } from '../support/people';
import { dumpOf, startServer, times, usualCase } from '../support/story';

const email = 'maya@example.com';

const atSignIn = async (settings?: Record<string, string>) => {
  const server = await startServer(settings);
  const request = async (payload: object, from: object = {}) =>
    (await server.api.inject({ method: 'POST', url: '/auth/request', payload, ...from }))
      .statusCode;
  return {
    server,
    request,
    verify: async (proof: object) => (await server.anyone.post('/auth/verify', proof)).status,
    async newMail() {
      await request({ email });
      const [, code, linkToken] = /^(\d{6}).*\/auth\/link\/(\w+)/s.exec(
        server.mail.mails.at(-1).text,
      );
      return { code, linkToken, wrongCode: code === '000000' ? '000001' : '000000' };
    },
  };
};

describe('a code and its link', () => {
  test('work once between them, and neither they nor the token are stored', async () => {
    const { server, newMail, verify } = await atSignIn();
    const { code, linkToken } = await newMail();
    expect(await dumpOf(server.db)).not.toMatch(new RegExp(`\\b${code}\\b|${linkToken}`));
    const typed = { email: ' Maya@Example.COM ', code: `${code.slice(0, 3)} - ${code.slice(3)} ` };
    const { token, user } = (await server.anyone.post('/auth/verify', typed)).body;

    expect(user).toMatchObject({ email, hasPin: false, helperOptIn: false });
    expect(await dumpOf(server.db)).not.toContain(token);
    expect([await verify({ email, code }), await verify({ linkToken })]).toEqual([400, 400]);
  });

  test('last ten minutes, and a code only for its own address', async () => {
    const { server, newMail, verify } = await atSignIn();
    await server.at(1);
    const [first, second] = [await newMail(), await newMail()];
    await server.advance(10 * MINUTE - 1);
    expect(await verify({ email: 'sam@example.com', code: first.code })).toBe(400);
    expect(await verify({ email, code: first.code })).toBe(200);
    await server.advance(1);
    expect([
      await verify({ email, code: second.code }),
      await verify({ linkToken: second.linkToken }),
    ]).toEqual([400, 400]);
  });

  test('five guesses spend the code, but neither they, a new request nor a mail scanner spend the link', async () => {
    const { server, newMail, verify } = await atSignIn();
    const { code, wrongCode, linkToken } = await newMail();
    for (let guess = 0; guess < 5; guess++) await verify({ email, code: wrongCode });
    expect(await verify({ email, code })).toBe(400);
    await newMail();
    expect((await server.anyone.get(`/auth/link/${linkToken}`)).body).toContain(
      `earshot://sign-in/${linkToken}`,
    );
    expect(await verify({ linkToken })).toBe(200);
  });

  test('after 20 wrong guesses only links work, for a day', async () => {
    const { server, newMail, verify } = await atSignIn();
    for (let guess = 0; guess < 20; guess++) await verify({ email, code: '000000' });
    const { code, linkToken } = await newMail();
    expect([await verify({ email, code }), await verify({ linkToken })]).toEqual([429, 200]);
    await server.advance(DAY);
    expect(await verify({ email, code: (await newMail()).code })).toBe(200);
  });
});

describe('asking for a code', () => {
  test('gets the same reply for a known and an unknown address', async () => {
    const server = await startServer();
    await signIn(server, email);
    for (const address of [email, 'nobody@example.com']) {
      const { status, body } = await server.anyone.post('/auth/request', { email: address });
      expect([status, body]).toEqual([202, {}]);
    }
  });

  test.each([
    [
      'directly, whatever address they claim',
      (ip, claimed) => ({ remoteAddress: ip, headers: { 'x-forwarded-for': claimed } }),
    ],
    [
      'through the proxy',
      (ip, claimed) => ({ headers: { 'x-forwarded-for': `${claimed}, ${ip}` } }),
    ],
  ])('a stranger who asks %s is stopped after five, and locks nobody out', async (_, from) => {
    const { server, request } = await atSignIn();
    const statuses = await Promise.all(
      times(6, index => request({ email }, from('203.0.113.9', `192.0.2.${index}`))),
    );
    expect(statuses.sort()).toEqual([202, 202, 202, 202, 202, 429]);
    expect(await request({ email }, from('198.51.100.1', '203.0.113.9'))).toBe(202);
    await server.advance(HOUR);
    expect(await request({ email }, from('203.0.113.9', '192.0.2.1'))).toBe(202);
  });

  test('by phone number, as people write it, sends a text', async () => {
    const { server, request } = await atSignIn();
    await request({ phone: '07700 900001', regionCode: 'GB' });
    const code = server.textsTo(SAM)[0].slice(0, 6);
    const { body } = await server.anyone.post('/auth/verify', { phone: '+44 7700 900001', code });
    expect(body.user).toMatchObject({ phone: SAM, email: null });
  });

  test('by phone has a daily budget, of which one requester gets a tenth, and mail still works', async () => {
    const { request } = await atSignIn({ SIGN_IN_TEXTS_PER_DAY: '10' });
    const from = (index: number) => request({ phone: SAM }, { remoteAddress: `192.0.2.${index}` });
    const statuses = [await from(0)];
    for (let index = 0; index <= 10; index++) statuses.push(await from(index));
    expect(statuses).toEqual([202, 429, ...times(9, () => 202), 429]);
    expect(await request({ email })).toBe(202);
  });

  test('says so when the mail cannot be sent', async () => {
    const { server, request } = await atSignIn();
    server.mail.send = () => Promise.reject(new Error('No mail today'));
    expect(await request({ email })).toBe(503);
    expect(server.takeErrors()).toHaveLength(1);
  });
});

describe('a sign-in', () => {
  test('lasts a year from its last use', async () => {
    const server = await startServer();
    const person = await signUp(server, 'Maya');
    const statuses = [];
    for (const days of [364, 364, 365]) {
      await server.advance(days * DAY);
      statuses.push((await person.get('/me')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('can be ended from another phone, with the PIN', async () => {
    const { server, owner } = await usualCase();
    const lost = await signIn(server, (await owner.get('/me')).body.email);
    const phones = (await owner.get('/me/phones')).body;
    const path = `/me/phones/${phones.find(({ isThisPhone }) => !isThisPhone).id}`;

    expect((await owner.delete(path, owner.pin('0000'))).status).toBe(403);
    expect((await lost.get('/me')).status).toBe(200);
    await owner.delete(path, owner.pin());
    expect([(await lost.get('/me')).status, (await owner.get('/me')).status]).toEqual([401, 200]);
  });

  test('made again on the same device replaces the old one', async () => {
    const { server, newMail } = await atSignIn();
    const signInOnPixel = async () => {
      const { linkToken } = await newMail();
      const reply = await server.anyone.post('/auth/verify', {
        linkToken,
        deviceId: 'a1',
        deviceName: 'Pixel',
      });
      return callsTo(server, reply.body.token);
    };
    const [old, fresh] = [await signInOnPixel(), await signInOnPixel()];
    expect((await old.get('/me')).status).toBe(401);
    expect((await fresh.get('/me/phones')).body).toMatchObject([
      { name: 'Pixel', isThisPhone: true },
    ]);
  });
});
