import { MINUTE, SECOND } from '@earshot/protocol';
import { openIncidents } from '../../mobile/src/api/incidents';
import { BUTTON } from '../support/people';
import { streetForEachTest } from './support/street';

const street = streetForEachTest();

const typePin = (phone, pin?) =>
  phone.app.ownAlarms.cancel(
    { presses: [`${BUTTON}:1`], incidentId: null },
    street.owner.pin(pin).pinHash,
  );
const fixesFrom = phone => phone.bodiesPostedTo('/positions').filter(({ fix }) => fix);
const statusOf = phone => phone.app.stores.status.getState();

test('the owner’s phone opens the countdown at once, silently, and says “not sent” after 5 s', async () => {
  const phone = await street.ownersPhone();
  phone.set({ isAirplaneMode: true });
  await street.press();
  expect(statusOf(phone).destination).toEqual({ kind: 'press', value: `${BUTTON}:1` });
  expect(phone.handset().notices).toMatchObject([
    { title: 'Your alarm is starting', tone: 'discreet' },
  ]);

  await street.wait(5 * SECOND);
  expect(phone.handset().notices).toMatchObject([{ title: 'Alarm not sent', tone: 'discreet' }]);
});

test('a PIN typed offline survives a restart, and cancels before any text', async () => {
  const phone = await street.ownersPhone();
  phone.set({ isAirplaneMode: true });
  await street.press();
  typePin(phone);
  await street.wait(20 * SECOND);
  await phone.restart();
  await street.wait(SECOND);
  expect(statusOf(phone).destination).toBeNull();

  phone.set({ isAirplaneMode: false });
  await street.wait(MINUTE);

  expect(await street.newestIncident()).toMatchObject({ state: 'cancelled', fixes: [] });
  expect(street.texts()).toEqual([]);
  expect(phone.handset().notices).toEqual([]);
});

test('a PIN typed offline does not cover a later press', async () => {
  const phone = await street.ownersPhone();
  phone.set({ isAirplaneMode: true });
  await street.press();
  typePin(phone);
  await street.wait(20 * SECOND);
  await street.press();

  phone.set({ isAirplaneMode: false });
  await street.wait(10 * SECOND);

  expect(street.texts()).toHaveLength(3);
  expect(statusOf(phone).pinProblem).toContain('pressed again');
});

test('a wrong PIN typed offline is tried once, and the alarm goes out', async () => {
  const phone = await street.ownersPhone();
  phone.set({ isAirplaneMode: true });
  await street.press();
  typePin(phone, '0000');

  phone.set({ isAirplaneMode: false });
  await street.wait(20 * SECOND);

  expect(phone.bodiesPostedTo('/cancel')).toHaveLength(1);
  expect(phone.handset().notices).toMatchObject([{ title: 'Your alarm is on' }]);
});

test('after the broadcast the wearer’s phone sends its position every 10 s, for 60 minutes', async () => {
  const phone = await street.ownersPhone();
  await street.press();
  await street.wait(MINUTE);
  expect(fixesFrom(phone)).toEqual([]);

  await street.wait(MINUTE);
  expect(fixesFrom(phone)).toHaveLength(6);

  phone.kill();
  await street.wait(57 * MINUTE, MINUTE);
  await phone.restart();
  await street.wait(3 * MINUTE, 5 * SECOND);
  expect(fixesFrom(phone)).toHaveLength(12);
});

test.each([
  ['this phone', typePin],
  [
    'another phone',
    async () =>
      street.owner.post(
        `/incidents/${(await street.newestIncident()).id}/cancel`,
        street.owner.pin(),
      ),
  ],
])('no position is sent after a cancel on %s', async (_, cancel) => {
  const phone = await street.ownersPhone();
  await street.press();
  await street.wait(75 * SECOND);
  expect(fixesFrom(phone)).toHaveLength(1);

  await cancel(phone);
  await street.wait(MINUTE);
  expect(fixesFrom(phone)).toHaveLength(1);
});

test('a parent’s phone never stands in for a child’s button', async () => {
  await street.owner.patch(`/buttons/${BUTTON}`, { carriedByOwner: false, assigneeLabel: 'Leo' });
  const phone = await street.ownersPhone();
  await street.press();
  await street.wait(2 * MINUTE);

  expect(phone.bodiesPostedTo('/positions')).toEqual([]);
  expect(phone.handset().notices).toMatchObject([{ title: 'Leo needs help', tone: 'urgent' }]);
});

test('an owner’s phone that did not hear the press sends no position, until the duress PIN is typed on it', async () => {
  const { owner } = street;
  await owner.put('/me/duress-pin', { ...owner.pin('1357'), currentPinHash: owner.pin().pinHash });
  street.move('3 km away', 'owner');
  const phone = await street.ownersPhone();
  await street.strangersPhone();
  await street.press();
  await street.wait(90 * SECOND);
  expect(fixesFrom(phone)).toEqual([]);

  typePin(phone, '1357');
  await street.wait(25 * SECOND);
  expect(fixesFrom(phone)).toHaveLength(3);
  expect(phone.handset().notices).toEqual([]);
});

test('an SOS and the owner’s own button make one alarm', async () => {
  const phone = await street.ownersPhone();
  phone.app.ownAlarms.raiseSos();
  await street.wait(2 * SECOND);
  await street.press();
  await street.wait(20 * SECOND);

  expect((await street.owner.get('/incidents')).body).toHaveLength(1);
  expect(street.texts()).toEqual(Array(3).fill(expect.stringContaining('51.50000,-0.12012')));
});

test('a press of a button that was removed elsewhere is not shown as an alarm', async () => {
  const phone = await street.ownersPhone();
  await street.owner.delete(`/buttons/${BUTTON}`, street.owner.pin());
  await street.press();

  expect(phone.app.stores.ownAlarms.getState().presses).toMatchObject([{ stage: 'ignored' }]);
});

test('an SOS that a later PIN has already taken back does not block the queue', async () => {
  const phone = await street.ownersPhone();
  phone.set({ isAirplaneMode: true });
  phone.app.ownAlarms.raiseSos();
  await street.wait(SECOND);
  const { id } = (await street.owner.post('/sos', {})).body;
  await street.owner.post(`/incidents/${id}/cancel`, street.owner.pin());
  await street.wait(SECOND);

  phone.set({ isAirplaneMode: false });
  await street.press();
  await street.wait(10 * SECOND);
  expect(street.texts()).toHaveLength(3);
});

test('a phone whose clock is an hour slow learns the server’s time for its countdown', async () => {
  const phone = await street.ownersPhone(device => ({
    ...device,
    clock: { ...device.clock, now: () => device.clock.now() - 60 * MINUTE },
  }));
  await street.press();
  await phone.app.server.refresh(openIncidents);
  expect(statusOf(phone).clockOffset).toBe(60 * MINUTE);
});
