import { claimerFor } from '../../server/src/notifications/claims';
import { enqueue } from '../../server/src/notifications/outbox';
import { POLICE, SAM, signUp } from '../support/people';
import { ALERTS_AT_10, GRAN, times, usualCase } from '../support/story';

const never = () => new Promise<never>(() => {});

const pressWithGateway = async outcomeFor => {
  const { server, owner } = await usualCase();
  server.sms.outcomeFor = outcomeFor;
  await owner.hear({ counter: 7 });
  await server.at(10);
  return {
    server,
    owner,
    statusOf: async (number: string) =>
      (await owner.incident()).notifications.find(({ target }) => target === number).status,
    /** Kannel's report on the newest text to a number, or on the one at `index`. */
    receipt(number: string, status: number, index = -1) {
      const { receiptToken } = server.sms.texts.filter(({ to }) => to === number).at(index);
      return server.anyone.get(`/sms/receipts/${receiptToken}?status=${status}`);
    },
  };
};

describe('retries', () => {
  test('a number that always fails is tried at 10, 15, 45 and 165 s, then shown as failed', async () => {
    const { server, owner, statusOf } = await pressWithGateway(({ to }) =>
      to === SAM ? 'failed' : 'delivered',
    );
    await server.at(164);
    expect(await statusOf(SAM)).toBe('queued');
    await server.at(189);

    expect(server.told()).toEqual([
      ALERTS_AT_10,
      ...[15, 45, 165].map(at => `${at} needs help: Sam`),
    ]);
    expect((await owner.incident()).notifications).toMatchObject([
      { name: 'Sam', status: 'failed', attempts: 4 },
      { name: 'Priya', status: 'delivered', attempts: 1 },
      { name: 'Police', status: 'delivered', attempts: 1 },
    ]);
    expect(await owner.contacts()).toMatchObject([
      { lastTextFailed: true },
      { lastTextFailed: false },
    ]);
  });

  test('a gateway that throws is a failed attempt', async () => {
    const { server } = await pressWithGateway(() =>
      Promise.reject(new Error('Connection refused')),
    );
    server.sms.outcomeFor = () => 'sent';
    await server.at(100);
    expect(server.told()).toEqual([ALERTS_AT_10, '15 needs help: Sam, Priya, police']);
  });

  test('a number that hangs delays no other, is not repeated meanwhile, and is then tried again', async () => {
    const { server, statusOf } = await pressWithGateway(({ to }) =>
      to === SAM ? never() : 'sent',
    );
    expect(await statusOf(POLICE)).toBe('sent');
    await server.at(35);
    expect(server.told()).toEqual([ALERTS_AT_10, '35 needs help: Sam']);
  });

  test('a text that the gateway has queued is neither sent again nor shown as sent', async () => {
    const { server, owner, statusOf, receipt } = await pressWithGateway(() => 'queued');
    await server.at(180);
    expect(server.told()).toEqual([ALERTS_AT_10]);
    expect(await statusOf(SAM)).toBe('queued');
    expect((await owner.incident()).policeNotified).toBe(false);
    await receipt(POLICE, 8);
    expect((await owner.incident()).policeNotified).toBe(true);
  });
});

describe('receipts', () => {
  test('out of order and repeated, they never move a status backwards', async () => {
    const { server, statusOf, receipt } = await pressWithGateway(() => 'sent');
    for (const status of [1, 8, 1, 2, 16]) {
      await receipt(SAM, status);
      expect(await statusOf(SAM)).toBe('delivered');
    }
    await server.at(100);
    expect(server.told()).toEqual([ALERTS_AT_10]);
  });

  test('failed ones use the same four attempts, after which the police count as not notified', async () => {
    const { server, owner, statusOf, receipt } = await pressWithGateway(() => 'sent');
    expect((await owner.incident()).policeNotified).toBe(true);
    for (const when of [10, 15, 45, 165]) {
      await server.at(when);
      await receipt(POLICE, 2);
      await receipt(POLICE, 16);
    }
    await server.at(1000);
    expect(server.textsTo(POLICE)).toHaveLength(4);
    expect(await statusOf(POLICE)).toBe('failed');
    expect((await owner.incident()).policeNotified).toBe(false);
  });

  test('of an earlier attempt, a failure counts no more, and a delivery still does', async () => {
    const { server, statusOf, receipt } = await pressWithGateway(() => 'sent');
    await receipt(SAM, 2);
    await server.at(15);
    await receipt(SAM, 2, 0);
    await server.at(100);
    expect(server.textsTo(SAM)).toHaveLength(2);
    await receipt(SAM, 1, 0);
    expect(await statusOf(SAM)).toBe('delivered');
  });

  test('one with a token made for another text is refused', async () => {
    const { server, statusOf } = await pressWithGateway(() => 'sent');
    const [forSam, forPriya] = server.sms.texts.map(({ receiptToken }) => receiptToken);
    expect(forSam).toMatch(/^[a-z0-9]+$/);
    for (const token of [forSam.slice(0, -32) + forPriya.slice(-32), 'x', '%00']) {
      expect((await server.anyone.get(`/sms/receipts/${token}?status=1`)).status).toBe(404);
    }
    expect(await statusOf(SAM)).toBe('sent');
  });

  test('an alert that fails after the all-clear is not sent again', async () => {
    const { server, owner, receipt } = await pressWithGateway(() => 'sent');
    await owner.cancel();
    await server.at(20);
    await receipt(SAM, 2, 0);
    await server.at(200);
    expect(server.told()).toEqual([ALERTS_AT_10, '10 all clear: Sam, Priya, police']);
  });

  test('an alert sent again after a close without the PIN is followed by the ending again', async () => {
    const { server, owner, receipt } = await pressWithGateway(() => 'sent');
    await owner.resolve();
    await server.at(20);
    await receipt(SAM, 2, 0);
    await server.at(200);
    expect(server.told().slice(2)).toEqual(['25 needs help: Sam', '25 without the PIN: Sam']);
  });
});

describe('the outbox', () => {
  const textToGran = (ownerId: string, lane: 'alarm' | 'notice', body: string) =>
    ({ ownerId, kind: 'place', lane, thread: null, target: GRAN, body }) as const;

  test('a backlog of other texts, stuck at the gateway, does not hold up an alarm', async () => {
    const { server, owner } = await usualCase();
    server.sms.outcomeFor = ({ to }) => (to === GRAN ? never() : 'sent');
    await enqueue(
      server.db,
      times(500, () => textToGran(owner.id, 'notice', 'arrived')),
      server.context.now(),
    );
    await owner.hear({ counter: 7 });
    await server.at(10);
    expect(server.told().at(-1)).toBe(ALERTS_AT_10);
  });

  test('an alarm goes before another text that is due with it', async () => {
    const { server, owner } = await usualCase();
    const texts = [
      textToGran(owner.id, 'notice', 'arrived'),
      textToGran(owner.id, 'alarm', 'needs help'),
    ];
    await enqueue(server.db, texts, server.context.now());
    await server.at(1);
    expect(server.told()).toEqual(['0 needs help: Gran', '0 arrived: Gran']);
  });

  test('a text that is still with a slow gateway cannot be claimed by another process', async () => {
    const { server } = await pressWithGateway(never);
    await server.at(29);
    const elsewhere = { now: server.context.now(), most: 1, heldIds: [] };
    expect(await claimerFor('alarm')(server.db, elsewhere)).toEqual([]);
  });

  test('a text claimed by a process that died goes after 5 s, with all its retries left', async () => {
    const { server, owner } = await usualCase();
    server.sms.outcomeFor = () => 'failed';
    await enqueue(server.db, [textToGran(owner.id, 'alarm', 'needs help')], server.context.now());
    await claimerFor('alarm')(server.db, { now: server.context.now(), most: 1, heldIds: [] });
    await server.at(1000);
    expect(server.told()).toEqual([5, 10, 40, 160].map(at => `${at} needs help: Gran`));
  });

  test.each([
    ['hangs', never],
    ['refuses', () => Promise.reject(new Error('No push today'))],
  ])('a push that %s delays no text, and is shown as failed', async (_, send) => {
    const { server, owner } = await usualCase();
    await owner.link(SAM, await signUp(server, 'Sam'));
    server.push.send = send;
    await owner.hear({ counter: 7 });
    await server.at(20);
    expect(server.told()).toEqual([ALERTS_AT_10]);
    expect((await owner.incident()).notifications).toContainEqual(
      expect.objectContaining({ channel: 'push', name: 'Sam', status: 'failed' }),
    );
    await owner.cancel();
    await server.at(21);
    expect(server.told().at(-1)).toBe('20 all clear: Sam, Priya, police');
  });

  test('health fails once a deadline is over 15 s late, and recovers with the loop', async () => {
    const { server, owner } = await usualCase();
    const health = async () => (await server.anyone.get('/health')).status;
    await owner.hear({ counter: 7 });
    await server.at(1);
    await server.clock.advance(24_000);
    expect(await health()).toBe(200);
    await server.clock.advance(1);
    expect(await health()).toBe(503);
    await server.at(26);
    expect(await health()).toBe(200);
  });
});
