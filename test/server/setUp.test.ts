import { CONTACT_LIMIT_MESSAGE } from '@earshot/protocol';
import { BUTTON, SAM, signUp } from '../support/people';
import { CHILDS_BUTTON, GRAN, activeAlarm, asOwner, times, usualCase } from '../support/story';

describe('buttons', () => {
  test('another account’s is "Already registered", and one’s own can be registered again', async () => {
    const { server, owner } = await usualCase();
    const button = { id: ' ab12-cd34 ef56', name: 'Clip' };
    const other = await signUp(server, 'Tom');
    expect(await other.post('/buttons', button)).toMatchObject({
      status: 409,
      body: { error: 'Already registered' },
    });
    expect(await owner.post('/buttons', button)).toMatchObject({
      status: 201,
      body: { id: BUTTON, name: 'Clip' },
    });
  });

  test('removing one takes the PIN, and its new owner gets none of its history', async () => {
    const { server, owner } = await activeAlarm();
    await owner.cancel();
    expect((await owner.delete(`/buttons/${BUTTON}`)).status).toBe(400);
    expect((await owner.delete(`/buttons/${BUTTON}`, owner.pin('0000'))).status).toBe(403);
    expect((await owner.delete(`/buttons/${BUTTON}`, owner.pin())).status).toBe(204);

    const next = asOwner(await signUp(server, 'Tom'));
    expect((await next.post('/buttons', { id: BUTTON, name: 'Mine' })).body).toMatchObject({
      activationCount: 0,
      lastHeardAt: null,
    });
    expect(await next.incidents()).toEqual([]);
    await next.hear({ counter: 7 });
    expect(await next.incidents()).toMatchObject([{ who: 'Tom' }]);
    expect(await owner.incidents()).toHaveLength(1);
  });

  test('handing one to a child stops calling strangers to it', async () => {
    const { owner } = await usualCase();
    expect((await owner.button()).askHelpers).toBe(true);
    await owner.patch(`/buttons/${BUTTON}`, CHILDS_BUTTON);
    expect(await owner.button()).toMatchObject({ ...CHILDS_BUTTON, askHelpers: false });
  });
});

describe('contacts', () => {
  test('are saved from a national number, get no welcome text, and keep the order given', async () => {
    const { server, owner } = await usualCase();
    const added = await owner.post('/contacts', { name: ' Gran\n', phoneE164: '(07700) 900-003' });
    expect(added.body).toMatchObject({ name: 'Gran', phoneE164: GRAN, order: 3 });
    const [sam, priya, gran] = (await owner.contacts()).map(({ id }) => id);

    expect((await owner.put('/contacts/order', { ids: [gran, gran, sam] })).status).toBe(409);
    await owner.put('/contacts/order', { ids: [gran, sam, priya] });
    await owner.delete(`/contacts/${sam}`);
    expect(await owner.contacts()).toMatchObject([
      { name: 'Gran', order: 1 },
      { name: 'Priya', order: 2 },
    ]);
    await server.at(3600);
    expect(server.told()).toEqual([]);
  });

  test('a country that the operator does not text is refused when the number is saved', async () => {
    const { server, owner } = await usualCase({}, { SMS_COUNTRIES: 'gb, ie' });
    const person = { name: 'Luc', phoneE164: '+33 6 39 98 00 01' };
    for (const reply of [
      await owner.post('/contacts', person),
      await owner.post('/places', { kind: 'wifi', ssid: 'a', name: 'Home', watchers: [person] }),
      await server.anyone.post('/auth/request', { phone: person.phoneE164 }),
    ]) {
      expect(reply.body.error).toBe('This service can text only phone numbers in GB and IE.');
    }
    expect(await owner.contacts()).toHaveLength(2);
  });
});

test('a bad field gets a sentence under its name', async () => {
  const { owner } = await usualCase();
  for (const [method, path, body, field, sentence] of [
    [
      'post',
      '/contacts',
      { name: 'Gran', phoneE164: '0770' },
      'phoneE164',
      'Check the phone number',
    ],
    [
      'post',
      '/contacts',
      { name: 'Gran', phoneE164: '999' },
      'phoneE164',
      'Check the phone number',
    ],
    [
      'post',
      '/contacts',
      { name: 'Gran', phoneE164: '07700 900001' },
      'phoneE164',
      'Sam already has this phone number.',
    ],
    ['post', '/contacts', { name: '  ', phoneE164: GRAN }, 'name', 'Enter a name.'],
    ['post', '/contacts', { name: 'x'.repeat(41), phoneE164: GRAN }, 'name', '40 characters'],
    ['patch', '/me', { displayName: 'Win at prizes.com' }, 'displayName', 'web address'],
    ['patch', '/me', { timeZone: 'Mars/Olympus' }, 'timeZone', 'time zone'],
    ['patch', '/me', { regionCode: 'Britain' }, 'regionCode', 'region'],
    ['post', '/buttons', { id: 'AB12', name: 'Clip' }, 'id', '12 letters and digits'],
    [
      'post',
      '/buttons',
      { id: BUTTON, name: 'Clip', carriedByOwner: false },
      'assigneeLabel',
      'who carries it',
    ],
    [
      'post',
      '/auth/request',
      { email: 'maya@example.com\r\nBcc: x@example.com' },
      'email',
      'email address',
    ],
  ] as const) {
    const reply = await owner[method](path, body);
    expect([400, 409]).toContain(reply.status);
    expect(reply.body.fields).toEqual({ [field]: expect.stringContaining(sentence) });
  }
});

test('a request that cannot be read, or is past a ceiling, is refused with a sentence', async () => {
  const { server, owner } = await usualCase();
  const post = async (payload: string, type = 'application/json') => {
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': type };
    const reply = await server.api.inject({ method: 'POST', url: '/frames', headers, payload });
    return `${reply.statusCode} ${reply.json().error}`;
  };
  expect(await post('{"sightings": [')).toBe(
    '400 The request could not be read. Send its body as JSON.',
  );
  expect(await post('<frames/>', 'text/xml')).toBe(
    '400 The request could not be read. Send its body as JSON.',
  );
  expect(await post('{}')).toBe('400 Send the sightings as a list.');
  expect(await post(JSON.stringify({ sightings: times(101, () => ({})) }))).toBe(
    '400 Send at most 100 sightings at a time.',
  );
  expect(await post(JSON.stringify({ sightings: [], pad: 'x'.repeat(2 ** 20) }))).toBe(
    '413 The request is over 1 MB.',
  );
});

test('an account holds up to 6 contacts, 20 buttons and 50 places', async () => {
  const { owner } = await usualCase();
  for (const [path, most, make, sentence] of [
    [
      '/contacts',
      6,
      index => ({ name: 'A', phoneE164: SAM.replace(/.$/, index + 1) }),
      CONTACT_LIMIT_MESSAGE,
    ],
    [
      '/buttons',
      20,
      index => ({ name: 'A', id: String(index).padStart(12, 'B') }),
      'You can have up to 20 buttons.',
    ],
    [
      '/places',
      50,
      () => ({ name: 'A', kind: 'wifi', ssid: 'A' }),
      'You can have up to 50 places.',
    ],
  ] as const) {
    for (let index = (await owner.get(path)).body.length; index < most; index++)
      await owner.post(path, make(index));
    expect(await owner.post(path, make(most))).toMatchObject({
      status: 409,
      body: { error: sentence },
    });
    expect((await owner.get(path)).body).toHaveLength(most);
  }
});
