import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import {
  TEXTS_PER_ALARM,
  buttonOf,
  endWindowsAt,
  pressOf,
  seedOwners,
  tokenOf,
} from '../../bench/rig/population';
import { RIG_SETTINGS } from '../../bench/rig/rig';
import { BUILT_SERVER } from '../../bench/rig/serverProcess';
import { waitFor } from '../../bench/rig/waiting';
import { setPoliceNumber } from '../../server/src/police/queries';
import { afterThisTest } from '../support/cleanUp';
import { POLICE, PRIYA, SAM } from '../support/people';
import { connectPhone } from '../support/phoneSocket';
import { startRig } from '../support/processes';

const startMailServer = async () => {
  const mails: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _, done) {
      mails.push(await readText(stream));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => new Promise(closed => smtp.close(closed)));
  return { mails, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
};

const withAlertsHandedOver = async answer => {
  const rig = await startRig();
  rig.gateway.answer = answer;
  const server = await rig.startServer();
  await seedOwners(rig.db, 2);
  await server.call(pressOf(1));
  await endWindowsAt(rig.db, Date.now());
  await waitFor('the alerts', () => rig.gateway.handed.length === TEXTS_PER_ALARM);
  return {
    rig,
    server,
    get: (path: string, token?: string) => server.call({ method: 'GET', path, token }),
  };
};

test('the built server signs a user in by mail, and ten seconds after a press sends three texts', async () => {
  const [rig, smtp] = [await startRig(), await startMailServer()];
  rig.gateway.answer = ({ headers }) => (headers['x-kannel-to'] === PRIYA ? 'queued' : 'accepted');
  const server = await rig.startServer({ SMTP_URL: smtp.url });
  await setPoliceNumber(rig.db, { regionCode: 'GB', smsNumber: POLICE, source: 'A test' });

  const email = 'maya@example.com';
  await server.call({ method: 'POST', path: '/auth/request', body: { email } });
  const [, code] = /^Subject: (\d{6})/m.exec(smtp.mails[0]);
  const { token } = (
    await server.call({ method: 'POST', path: '/auth/verify', body: { email, code } })
  ).body;
  const call = async (method: string, path: string, body?: object) =>
    (await server.call({ method, path: path.replace(RIG_SETTINGS.PUBLIC_URL, ''), body, token }))
      .body;
  await call('POST', '/buttons', { id: buttonOf(1), name: 'Keyring' });
  for (const phoneE164 of [SAM, PRIYA])
    await call('POST', '/contacts', { name: 'A friend', phoneE164 });
  const pressedAt = Date.now();
  await server.call({ ...pressOf(1), token });
  await waitFor('three texts', () => rig.gateway.taken.size === 3);

  const toSam = rig.gateway.handed.find(({ headers }) => headers['x-kannel-to'] === SAM);
  expect(toSam.at - pressedAt).toBeGreaterThanOrEqual(10_000);
  expect(toSam.headers).toMatchObject({
    'x-kannel-password': RIG_SETTINGS.KANNEL_PASSWORD,
    'x-kannel-coding': '0',
  });
  expect(await call('GET', toSam.text.split(' ').at(-1))).toContain('51.50000, -0.12000');

  await call('GET', String(toSam.headers['x-kannel-dlr-url']).replace('%d', '1'));
  const [{ id }] = await call('GET', '/incidents');
  await waitFor(
    'the police to count as told',
    async () => (await call('GET', `/incidents/${id}`)).policeNotified,
  );
  expect((await call('GET', `/incidents/${id}`)).notifications).toMatchObject([
    { target: SAM, status: 'delivered' },
    { target: PRIYA, status: 'queued' },
    { target: POLICE, status: 'sent' },
  ]);
  expect(await call('GET', '/api/docs')).toContain('swagger-ui');
});

test.each(['main', 'admin'])('the build of %s holds no stand-in', name => {
  const { sources } = JSON.parse(readFileSync(join(BUILT_SERVER, `${name}.js.map`), 'utf8'));
  expect(sources).toContain(`../src/${name}.ts`);
  expect(
    sources.filter(source => !/^\.\.\/src\/|\/protocol\/src\/|\/node_modules\//.test(source)),
  ).toEqual([]);
});

test('while the database is away everything is 503, and afterwards nobody is signed out', async () => {
  const { rig, server, get } = await withAlertsHandedOver(() => 'accepted');
  const link = new URL(rig.gateway.handed[0].text.split(' ').at(-1)).pathname;
  const connected = await connectPhone(server.url, tokenOf(2));
  await rig.database.allowConnections(false);
  await rig.database.cutConnections();
  await waitFor('the outage to be noticed', () =>
    server.log().includes('deadlines could not be read'),
  );

  const replies = [
    await server.call(pressOf(2)),
    await get('/me', tokenOf(1)),
    await get('/health'),
    await get(link),
  ];
  expect(replies.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
  expect(replies[3].body).toContain('Not updating');
  const connecting = await connectPhone(server.url);
  connecting.send({ token: tokenOf(1) });
  expect(await connecting.closeCode).toBe(1013);

  await rig.database.allowConnections(true);
  expect((await server.call(pressOf(2))).status).toBe(202);
  expect(await connected.received(1)).toMatchObject([{ type: 'incident', state: 'pending' }]);
  expect((await get('/health')).status).toBe(200);
});

test('SIGTERM lets the texts in flight finish, and waits for no phone that has gone silent', async () => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const { rig, server } = await withAlertsHandedOver(() => released);
  (await connectPhone(server.url, tokenOf(1))).socket.pause();

  const exitCode = server.stop('SIGTERM');
  await waitFor('the shutdown to begin', () => server.log().includes('finishing'));
  release('accepted');

  expect(await exitCode).toBe(0);
  const texts = await rig.db
    .selectFrom('notifications')
    .select(['status', 'dueAt'])
    .distinct()
    .where('lane', '=', 'alarm')
    .execute();
  expect(texts).toEqual([{ status: 'sent', dueAt: null }]);
  // Shorter than the 30 s that a socket is given to say goodbye.
}, 29_000);

test('metrics count lateness, the outbox, failures and sockets, and are not on the public port', async () => {
  const { server, get } = await withAlertsHandedOver(() => 'refused');
  await connectPhone(server.url, tokenOf(1));
  await waitFor(
    'the failures',
    async () =>
      (await server.metric('earshot_sends_total{lane="alarm",outcome="failed"}')) >=
      TEXTS_PER_ALARM,
  );

  expect(await server.metric('earshot_lateness_seconds_count{job="incidents"}')).toBe(1);
  expect(await server.metric('earshot_outbox_depth{lane="alarm"}')).toBe(TEXTS_PER_ALARM);
  expect(await server.metric('earshot_sockets')).toBe(1);
  expect((await get('/metrics')).status).toBe(404);
  await waitFor('the cause to be logged', () => server.log().includes('KANNEL_403'));
});
