import { endWindowsAt, pressOf, seedOwners, tokenOf } from '../../bench/rig/population';
import { RIG_SETTINGS } from '../../bench/rig/rig';
import { waitFor } from '../../bench/rig/waiting';
import { startRig } from '../support/processes';
import { startKannel } from './kannel';

const withKannel = async (settings: Record<string, string> = {}) => {
  const rig = await startRig();
  const kannel = await startKannel(rig.folder);
  const server = await rig.startServer({ ...kannel.settings, ...settings });
  await seedOwners(rig.db, 1);
  const call = async (method: string, path: string, body?: object) =>
    (await server.call({ method, path, body, token: tokenOf(1) })).body;
  const incident = async () => call('GET', `/incidents/${(await call('GET', '/incidents'))[0].id}`);
  const firstContact = async () => (await call('GET', '/contacts'))[0];
  return {
    kannel,
    server,
    call,
    incident,
    firstContact,
    number: (await firstContact()).phoneE164,
    async raiseAlarm() {
      await server.call(pressOf(1));
      await endWindowsAt(rig.db, Date.now());
    },
    allDelivered: () =>
      waitFor(
        'seven receipts',
        async () =>
          (await incident()).notifications.filter(({ status }) => status === 'delivered').length ===
          7,
      ),
  };
};

test.each([
  ['plain', 'Maya Shah', null, 1],
  ['non-Latin', 'मायादेवी शाह 🙂', null, 3],
  ['long', 'Zoé Müller', 'St Bartholomew [north] {annexe} € rooms', 2],
  ['long non-Latin', '李'.repeat(40), '楼'.repeat(40), 4],
])(
  'a %s alert arrives with its link whole, and receipts turn it to delivered',
  async (_, displayName, place, parts) => {
    const { kannel, call, number, raiseAlarm, allDelivered } = await withKannel();
    const carrier = await kannel.connectCarrier();
    await call('PATCH', '/me', { displayName });
    if (place)
      await call('POST', '/places', {
        kind: 'wifi',
        ssid: 'Library',
        name: place,
        floorLabel: place,
      });
    await raiseAlarm();

    const arrived = await waitFor('the text', () => carrier.textsTo(number)[0]);
    expect(arrived).toEqual({ parts, text: expect.stringContaining(`${displayName} needs help`) });
    expect(arrived.text).toContain(place ?? '51.50000,-0.12000');
    expect(await (await fetch(arrived.text.split(' ').at(-1))).text()).toContain(
      '51.50000, -0.12000',
    );
    await allDelivered();
    expect(kannel.logs()).not.toMatch(new RegExp(`51\\.5|${RIG_SETTINGS.KANNEL_PASSWORD}`));
  },
);

test('while the carrier is away the alerts show as queued, and then arrive once', async () => {
  const { kannel, server, number, incident, raiseAlarm, allDelivered } = await withKannel();
  await raiseAlarm();
  await waitFor(
    'Kannel to queue them',
    async () => (await server.metric('earshot_sends_total{lane="alarm",outcome="queued"}')) === 7,
  );
  expect(await incident()).toMatchObject({
    policeNotified: false,
    notifications: Array(7).fill({ status: 'queued' }),
  });

  const carrier = await kannel.connectCarrier();
  await allDelivered();
  await waitFor('the text', () => carrier.textsTo(number)[0]);
  expect(carrier.textsTo(number)).toHaveLength(1);
});

test('OK, STOP and START come back', async () => {
  const { kannel, number, incident, firstContact, raiseAlarm, allDelivered } = await withKannel();
  const carrier = await kannel.connectCarrier();
  await raiseAlarm();
  await allDelivered();

  carrier.reply(number, 'text ok');
  await waitFor('the answer', async () => (await incident()).answers.length === 1);
  const okAndThumbsUp = '%00O%00K%00+%D8%3D%DC%4D';
  carrier.reply((await incident()).notifications[1].target.slice(1), `ucs2 ${okAndThumbsUp}`);
  await waitFor('the answer with an emoji', async () => (await incident()).answers.length === 2);
  expect((await incident()).answers).toMatchObject([{ name: 'Contact 1' }, { name: 'Contact 2' }]);

  carrier.reply(number, 'text STOP');
  await waitFor('the stop', async () => (await firstContact()).textsStopped);
  carrier.reply(number, 'text Start');
  await waitFor('the start', async () => !(await firstContact()).textsStopped);
});

test('a wrong password is named in the log, and nothing shows as sent', async () => {
  const { server, incident, raiseAlarm } = await withKannel({ KANNEL_PASSWORD: 'wrong' });
  await raiseAlarm();
  await waitFor('the refusal', () => server.log().includes('KANNEL_LOGIN'));
  expect((await incident()).notifications).toMatchObject(Array(7).fill({ status: 'queued' }));
});
