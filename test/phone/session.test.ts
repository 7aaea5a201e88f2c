import { MINUTE, SECOND } from '@earshot/protocol';
import { callsTo } from '../support/people';
import { streetForEachTest } from './support/street';

const street = streetForEachTest();

const signIn = async (phone, email) => {
  await callsTo(street.server).post('/auth/request', { email });
  const [code] = /\d{6}/.exec(street.server.mail.mails.at(-1).subject);
  await phone.app.session.signIn({ email, code });
};

test('after a 401 the phone says so, goes on listening, and sends what it heard once signed in', async () => {
  const phone = await street.strangersPhone();
  await street.server.db.deleteFrom('phones').where('userId', '=', phone.person.id).execute();
  await street.press({ isTest: true });
  expect(phone.app.stores.status.getState().token).toBeNull();
  expect(phone.handset().notices).toMatchObject([
    { title: 'Signed out: alerts are not being sent' },
  ]);

  await phone.restart();
  await street.press();
  await street.wait(2 * MINUTE, 5 * SECOND);
  await signIn(phone, 'tom@example.com');
  await street.wait(10 * SECOND);

  expect(street.texts()).toHaveLength(3);
  expect(phone.handset().notices).toEqual([]);
});

test('one account’s queued SOS is never sent as another’s', async () => {
  const phone = await street.ownersPhone();
  await street.server.db.deleteFrom('phones').execute();
  phone.app.ownAlarms.raiseSos();
  await street.wait(SECOND);

  await signIn(phone, 'next.owner@example.com');
  await street.wait(15 * SECOND);
  expect(await street.server.db.selectFrom('incidents').selectAll().execute()).toEqual([]);
});

test('signing out stops the relay, and leaves nothing of the account on the phone', async () => {
  const phone = await street.ownersPhone();
  expect([...phone.disk.values()].join()).toContain('Priya');

  phone.app.session.signOut();
  await street.press();

  expect([...phone.disk.values()].join()).not.toMatch(/Priya|Maya|AB12/);
  expect(phone.handset().notices).toEqual([]);
  expect((await street.owner.get('/me')).status).toBe(401);
});

test('a keychain that throws is not a sign-out: frames wait until it opens', async () => {
  let isLocked = true;
  const phone = await street.strangersPhone(device => ({
    ...device,
    keychain: {
      ...device.keychain,
      readToken: () =>
        isLocked ? Promise.reject(new Error('Locked')) : device.keychain.readToken(),
    },
  }));
  await street.press();
  street.move('3 km away', 'passerBy');
  await street.wait(5 * SECOND);
  expect(phone.app.stores.status.getState().token).toBeUndefined();

  isLocked = false;
  await street.wait(12 * SECOND);
  expect(street.texts()).toHaveLength(3);
});

test('damaged storage does not keep the relay from starting', async () => {
  const phone = await street.strangersPhone();
  for (const key of phone.disk.keys()) phone.disk.set(key, '{"state":');
  await phone.restart();
  street.crashes.length = 0;
  await street.press();

  expect(await street.newestIncident()).toMatchObject({ state: 'pending' });
});
