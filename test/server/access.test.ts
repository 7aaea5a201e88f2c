import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { BUTTON, LONDON, SAM, callsTo, signUp } from '../support/people';
import { GRAN, dumpOf, linkIn, timeAt, usualCase } from '../support/story';

const PUBLIC_ROUTES = [
  'get /auth/link/{token}',
  'get /health',
  'get /health/reachable',
  'get /m/{token}',
  'get /m/{token}/data',
  'get /sms/receipts/{token}',
  'get /sms/replies',
  'post /auth/request',
  'post /auth/verify',
  'post /m/{token}/answer',
];

// A share code is meant for others, and a probe's reply is the same whoever sends it.
const FOR_ANY_ACCOUNT = ['get /shared-places/{code}', 'post /probes/{id}/reply'];

/** Maya has one of everything. Gives each route of the OpenAPI document, aimed at her things. */
const everyRoute = async () => {
  const { server, owner } = await usualCase();
  const helper = await signUp(server, 'Hana', { helperOptIn: true });
  const place = (await owner.post('/places', { kind: 'wifi', ssid: 'Shah', name: 'Home' })).body;
  const link = (await owner.link(SAM, helper)).body;
  await owner.hear({ counter: 7 });
  await server.at(10);
  const probeId = server.push.probes[0].payload.id;
  await helper.post(`/probes/${probeId}/reply`, LONDON);
  await server.at(13);
  const incidentId = (await owner.incident()).id;
  const things = {
    buttons: BUTTON,
    contacts: (await owner.contacts())[0].id,
    'followed-alarms': incidentId,
    'help-requests': (await helper.get('/help-requests')).body[0].id,
    incidents: incidentId,
    link: /link\/(\w+)/.exec(server.mail.mails[0].text)[1],
    links: link.id,
    m: linkIn(server.textsTo(SAM)[0]).slice(3),
    phones: (await owner.get('/me/phones')).body[0].id,
    places: place.id,
    probes: probeId,
    receipts: server.sms.texts[0].receiptToken,
    'shared-places': (await owner.post(`/places/${place.id}/share`)).body.code,
  };
  const aim = (path: string) =>
    path.replace(/([\w-]+)\/\{\w+\}/g, (_, kind) => {
      if (!things[kind]) throw new Error(`Give Maya one of "${kind}" in this test.`);
      return `${kind}/${things[kind]}`;
    });
  const { paths } = (await server.anyone.get('/api/docs/json')).body;
  const routes = Object.keys(paths).flatMap(path =>
    Object.keys(paths[path]).map(method => ({
      name: `${method} ${path}`,
      method,
      url: aim(path),
      isPublic: paths[path][method].security.length === 0,
    })),
  );
  return { server, owner, things, routes };
};

/** Calls a route with a body that every route accepts. */
const call = (person, { method, url }, pin = { pinHash: 'none' }) =>
  person[method](
    url,
    method === 'get'
      ? undefined
      : {
          ...pin,
          ...LONDON,
          id: randomUUID(),
          name: 'Taken',
          phoneE164: GRAN,
          status: 'accepted',
          type: 'arrived',
          presses: [`${BUTTON}:7`],
          ...Object.fromEntries(['at', 'sentAt', 'typedAt'].map(field => [field, timeAt(13)])),
        },
  );

test('every route but the public ones refuses a missing or made-up token', async () => {
  const { server, routes } = await everyRoute();
  expect(
    routes
      .filter(({ isPublic }) => isPublic)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(PUBLIC_ROUTES);
  expect(routes.length).toBeGreaterThan(60);
  for (const route of routes.filter(({ isPublic }) => !isPublic)) {
    for (const token of [undefined, 'madeUp']) {
      expect([route.name, (await call(callsTo(server, token), route)).status]).toEqual([
        route.name,
        401,
      ]);
    }
  }
});

test('to another account, every id of Maya’s is 404 and changes nothing', async () => {
  const { server, routes } = await everyRoute();
  const other = await signUp(server, 'Tom', { helperOptIn: true });
  const pin = other.pin();
  const before = await dumpOf(server.db);
  for (const route of routes) {
    const namesHerThing = route.name.includes('{') || route.name === 'post /presses/cancel';
    if (route.isPublic || !namesHerThing || FOR_ANY_ACCOUNT.includes(route.name)) continue;
    expect([route.name, (await call(other, route, pin)).status]).toEqual([route.name, 404]);
  }
  expect(await dumpOf(server.db)).toBe(before);
});

test('no list shows another account anything of Maya’s', async () => {
  const { server, owner, things, routes } = await everyRoute();
  const other = await signUp(server, 'Tom', { helperOptIn: true });
  const hers = new RegExp([owner.id, 'Maya', '51\\.5', ...Object.values(things)].join('|'));
  for (const route of routes.filter(
    ({ name, isPublic }) => !isPublic && /^get [^{]+$/.test(name),
  )) {
    const { status, body } = await call(other, route);
    expect([route.name, status]).toEqual([route.name, 200]);
    expect(JSON.stringify(body)).not.toMatch(hers);
  }
});

test('the log holds no position, number, name, code or token, from any route or failure', async () => {
  const { server, owner, things, routes } = await everyRoute();
  await server.hearReply(SAM, 'OK');
  await server.anyone.get(`/m/${things.m}/no-such-page`);
  await server.anyone.get(`/m/${things.m}%zz`);
  await server.api.injectWS(`/m/${things.m}`).then(socket => socket.terminate());
  server.sms.outcomeFor = sms => Promise.reject(new Error(`Refused:\n  at ${JSON.stringify(sms)}`));
  await server.anyone.post('/auth/request', { phone: SAM });
  await sql`alter table fixes add check (lat < 0) not valid`.execute(server.db);
  expect((await owner.hear({ counter: 7 })).status).toBe(503);
  for (const route of routes.filter(({ name }) => name !== 'post /me/sign-out'))
    await call(owner, route);
  await server.at(20);

  const log = server.logLines
    .map(line => line.replace(/"(time|pid)":\d+|"hostname":".*?"/g, ''))
    .join('');
  expect(log).toContain('"route":"/m/:token"');
  expect(log).toContain('a message was not taken');
  const codes = server.mail.mails.map(({ subject }) => subject.slice(0, 6));
  for (const secret of [
    '51.5',
    '7700900',
    'Maya',
    '@example',
    'replies-in-tests',
    owner.token,
    owner.id,
    ...codes,
    ...Object.values(things),
  ]) {
    expect(log).not.toContain(secret);
  }
  expect(server.takeErrors().map(({ msg }) => msg)).toEqual([
    'a sign-in code could not be sent',
    'request failed',
  ]);
});
