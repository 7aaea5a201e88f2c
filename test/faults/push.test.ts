import { SOCKET_SIGNED_OUT } from '@earshot/protocol';
import { SCENE, endWindowsAt, pressOf, seedOwners, tokenOf } from '../../bench/rig/population';
import { waitFor } from '../../bench/rig/waiting';
import { signPhoneIn } from '../../server/src/auth/signIns';
import { enqueue, pushTo } from '../../server/src/notifications/outbox';
import { connectPhone } from '../support/phoneSocket';
import { startRig } from '../support/processes';

const withTwoServers = async () => {
  const rig = await startRig();
  const [here, there] = await Promise.all([rig.startServer(), rig.startServer()]);
  await seedOwners(rig.db, 4);
  const as = async (owner: number, method: string, path: string, body?: object) =>
    (await here.call({ method, path, body, token: tokenOf(owner) })).body;
  const raiseAlarm = async () => {
    await here.call(pressOf(1));
    await endWindowsAt(rig.db, Date.now());
    return `/incidents/${(await as(1, 'GET', '/incidents'))[0].id}`;
  };
  return { db: rig.db, here, there, as, raiseAlarm };
};

describe('across two server processes', () => {
  test('messages sent while a phone is away arrive once each and in order, on each of its owner’s phones', async () => {
    const { db, here, there, as } = await withTwoServers();
    const { id: userId } = await as(1, 'GET', '/me');
    const tablet = await signPhoneIn(db, { userId, name: 'Tablet' }, new Date());
    const names = Array.from({ length: 30 }, (_, index) => String(index));
    const send = (from: number, to: number) =>
      enqueue(
        db,
        names
          .slice(from, to)
          .map(name =>
            pushTo(userId, userId, { type: 'answer', incidentId: '', name, isDrill: false }),
          ),
        new Date(),
      );
    const seen = [];
    const readAndLeave = async (phone, count: number) => {
      for (const { id } of await phone.received(count)) phone.send({ ack: id });
      await phone.settle();
      phone.socket.terminate();
      seen.push(...phone.messages.map(({ name }) => name));
    };

    await send(0, 10);
    await readAndLeave(await connectPhone(here.url, tokenOf(1)), 10);
    await send(10, 20);
    const back = await connectPhone(there.url, tokenOf(1));
    await send(20, 30);
    await readAndLeave(back, 20);
    await readAndLeave(await connectPhone(here.url, tablet.token), 30);

    expect(seen).toEqual([...names, ...names]);
  });

  test('an alert is handed over again until it is acknowledged, and only then shows as delivered', async () => {
    const { here, there, as, raiseAlarm } = await withTwoServers();
    const [contact] = await as(1, 'GET', '/contacts');
    await as(2, 'POST', '/links', await as(1, 'POST', '/invitations', contact));
    const path = await raiseAlarm();
    const status = async () =>
      (await as(1, 'GET', path)).notifications.find(({ channel }) => channel === 'push').status;

    const dropped = await connectPhone(here.url, tokenOf(2));
    const [alert] = await dropped.received(1);
    dropped.socket.terminate();
    expect(await status()).not.toBe('delivered');

    const phone = await connectPhone(there.url, tokenOf(2));
    expect(await phone.received(1)).toEqual([alert]);
    phone.send({ ack: alert.id });
    await phone.settle();
    expect(await status()).toBe('delivered');
  });

  test('only helpers are probed, and one who was away never gets the request of a closed alarm', async () => {
    const { there, as, raiseAlarm } = await withTwoServers();
    for (const owner of [1, 2, 3]) await as(owner, 'PATCH', '/me', { helperOptIn: true });
    const [owner, helper, bystander] = await Promise.all(
      [1, 2, 4].map(n => connectPhone(there.url, tokenOf(n))),
    );
    const path = await raiseAlarm();
    const [probe] = await helper.received(1);
    expect(await (await connectPhone(there.url, tokenOf(3))).received(1)).toEqual([probe]);

    await as(2, 'POST', `/probes/${probe.probeId}/reply`, SCENE);
    helper.socket.terminate();
    await waitFor('the request', async () => (await as(2, 'GET', '/help-requests')).length);
    await as(1, 'POST', `${path}/resolve`);

    expect(await (await connectPhone(there.url, tokenOf(2))).received(1)).toMatchObject([
      { type: 'helpEnded', wasHelping: false },
    ]);
    expect((await owner.received(3)).map(({ state }) => state)).toEqual([
      'pending',
      'active',
      'resolved',
    ]);
    expect(bystander.messages).toEqual([]);
  });

  test('signing out at one closes the socket at the other', async () => {
    const { there, as } = await withTwoServers();
    const phone = await connectPhone(there.url, tokenOf(1));
    await as(1, 'POST', '/me/sign-out');
    expect(await phone.closeCode).toBe(SOCKET_SIGNED_OUT);
  });
});
