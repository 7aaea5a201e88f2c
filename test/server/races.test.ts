import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createThrowAwayDatabase } from '../../dev/server/databases';
import { afterThisTest } from '../support/cleanUp';
import { LONDON, SAM, signIn, signUp, signUpOwner } from '../support/people';
import { ALERTS_AT_10, asOwner, rowsOf, startServer, timeAt, times } from '../support/story';

let database;
beforeAll(async () => {
  database = await createThrowAwayDatabase();
});
afterAll(() => database.drop());

const onARealPool = async () => {
  const server = await startServer({}, database.url);
  afterThisTest(() => sql`drop schema public cascade; create schema public`.execute(server.db));
  // With every connection open already, the racers start together.
  await Promise.all(times(10, () => sql`select`.execute(server.db)));
  return { server, owner: asOwner(await signUpOwner(server)) };
};

const crowdOf = (server, count: number) =>
  Promise.all(times(count, index => signIn(server, `${index}@example.com`)));

/** How many of the replies had each status. */
const tally = async (replies: Promise<{ status: number }>[]) => {
  const counts = {};
  for (const { status } of await Promise.all(replies)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
};

test('20 phones that post one press at once make one incident, one activation and three texts', async () => {
  const { server, owner } = await onARealPool();
  const crowd = await crowdOf(server, 20);
  expect(await tally(crowd.map(phone => phone.hear({ counter: 7 })))).toEqual({ 202: 20 });
  await server.at(10);

  expect(await owner.incidents()).toHaveLength(1);
  expect((await owner.incident()).fixes).toHaveLength(20);
  expect((await owner.button()).activationCount).toBe(1);
  expect(server.told()).toEqual([ALERTS_AT_10]);
});

test('presses that share a statement stay apart, and one that cannot be saved fails alone', async () => {
  const { server } = await onARealPool();
  const crowd = (await crowdOf(server, 6)).map(asOwner);
  const buttonId = (index: number) => `BUTTON00000${index}`;
  await Promise.all(
    crowd.map((person, index) => person.post('/buttons', { id: buttonId(index), name: 'Mine' })),
  );
  await sql`alter table fixes add check (lat <> 0)`.execute(server.db);

  const replies = await Promise.all(
    crowd.map((person, lat) => person.hear({ buttonId: buttonId(lat), fix: { lat, lng: 1 } })),
  );
  expect(replies.map(({ status }) => status)).toEqual([503, 202, 202, 202, 202, 202]);
  expect(server.takeErrors()).toHaveLength(1);

  const others = crowd.slice(1);
  await Promise.all(
    others.map((person, index) =>
      person.hear({ buttonId: buttonId(index + 1), fix: { lat: index + 1, lng: 2 } }),
    ),
  );
  expect(await Promise.all(others.map(person => person.incident()))).toMatchObject(
    others.map(({ id }, index) => ({
      ownerId: id,
      fixes: [{ lat: index + 1 }, { lat: index + 1 }],
    })),
  );
});

test('different presses and an SOS, all at once, are one incident that counts each', async () => {
  const { owner } = await onARealPool();
  const id = randomUUID();
  expect(
    await tally(times(10, counter => [owner.hear({ counter }), owner.sos({ id })]).flat()),
  ).toEqual({ 200: 10, 202: 10 });
  expect((await owner.incidents()).map(({ presses }) => presses.length)).toEqual([11]);
});

test('a cancel that races the end of the window leaves nobody with an alert and no all-clear', async () => {
  const { server, owner } = await onARealPool();
  const pin = owner.pin();
  for (let round = 0; round < 10; round++) {
    await owner.hear({ counter: round });
    const path = `/incidents/${(await owner.incident()).id}/cancel`;
    await server.clock.advance(10_000);
    const activateAfterAHeadStart = async () => {
      for (let trip = 0; trip < round * 2; trip++) await sql`select`.execute(server.db);
      await server.loop.runDue();
    };
    const [reply] = await Promise.all([owner.post(path, pin), activateAfterAHeadStart()]);
    await server.advance(1000);

    expect(reply.body.state).toBe('cancelled');
    const gists = server.textsTo(SAM).map(text => /SOS|all clear/.exec(text)[0]);
    expect([[], ['SOS', 'all clear']]).toContainEqual(gists);
    server.sms.texts.length = 0;
  }
});

test('frames that race a cancel in the countdown leave no fix and no new incident', async () => {
  const { server, owner } = await onARealPool();
  await owner.hear({ counter: 7 });
  const keepHearing = async () => {
    for (let frame = 0; frame < 25; frame++) await owner.hear({ counter: 7 });
  };
  await Promise.all([owner.cancel(), ...times(4, keepHearing)]);
  expect(await owner.incidents()).toMatchObject([{ state: 'cancelled' }]);
  expect(await rowsOf(server.db, 'fixes')).toEqual([]);
});

test('racing requests get no seventh contact, third drill or sixth guess at the PIN', async () => {
  const { owner } = await onARealPool();
  const wrongPin = owner.pin('0000');
  expect(
    await tally(
      times(10, index => owner.post('/contacts', { name: 'A', phoneE164: `+44770090010${index}` })),
    ),
  ).toEqual({ 201: 4, 409: 6 });
  expect(await tally(times(10, () => owner.post('/drills')))).toEqual({ 200: 2, 429: 8 });
  expect(await tally(times(10, () => owner.post('/me/pin-check', wrongPin)))).toEqual({
    403: 5,
    429: 5,
  });
});

test('of many who race for a button, an invitation or a sign-in code, one wins', async () => {
  const { server, owner } = await onARealPool();
  const crowd = await crowdOf(server, 5);
  const invitation = (await owner.post('/invitations', { phoneE164: SAM })).body;
  await server.anyone.post('/auth/request', { email: 'new@example.com' });
  const proof = { email: 'new@example.com', code: server.mail.mails.at(-1).subject.slice(0, 6) };

  expect(
    await tally(crowd.map(person => person.post('/buttons', { id: 'ZZ12CD34EF56', name: 'Mine' }))),
  ).toEqual({ 201: 1, 409: 4 });
  expect(await tally(crowd.map(person => person.post('/links', invitation)))).toEqual({
    200: 1,
    404: 4,
  });
  expect(await tally(crowd.map(person => person.post('/auth/verify', proof)))).toEqual({
    200: 1,
    400: 4,
  });
});

test('an arrival posted ten times at once sends one notice', async () => {
  const { server, owner } = await onARealPool();
  const place = await owner.post('/places', {
    kind: 'wifi',
    ssid: 'Shah',
    name: 'Home',
    watchers: [{ name: 'Sam', phoneE164: SAM }],
  });
  const event = { id: randomUUID(), type: 'arrived', at: timeAt(0), sentAt: timeAt(0) };
  expect(
    await tally(times(10, () => owner.post(`/places/${place.body.id}/events`, event))),
  ).toEqual({ 202: 10 });
  await server.at(1000);
  expect(server.told()).toEqual(['0 arrived: Sam']);
});

test('a helper’s position that races the close is not left behind', async () => {
  const { server, owner } = await onARealPool();
  const helper = await signUp(server, 'Hana', { helperOptIn: true });
  await owner.hear({ counter: 7 });
  await server.at(10);
  await helper.post(`/probes/${server.push.probes[0].payload.id}/reply`, LONDON);
  await server.at(13);
  const path = `/help-requests/${(await helper.get('/help-requests')).body[0].id}`;
  await helper.post(`${path}/response`, { status: 'accepted' });
  const keepMoving = async () => {
    while ((await helper.post(`${path}/position`, LONDON)).status === 204);
  };
  await Promise.all([owner.cancel(), ...times(4, keepMoving)]);
  expect(await rowsOf(server.db, 'help_requests')).toMatchObject([{ lastLat: null }]);
});
