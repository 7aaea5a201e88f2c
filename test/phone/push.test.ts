import { MINUTE, SECOND } from '@earshot/protocol';
import { SAM, signUp } from '../support/people';
import { streetForEachTest } from './support/street';

const street = streetForEachTest();

const helpersPhone = async id => {
  const person = await signUp(street.server, 'Nia Cole', { helperOptIn: true });
  return Object.assign(await street.switchOn(id, person), { person });
};
const positionsFrom = phone => phone.wire.requests.filter(({ body }) => body?.lat);

const linkedContactsPhone = async shown => {
  const sam = await signUp(street.server, 'Sam Shah');
  await sam.post('/links', (await street.owner.post('/invitations', { phoneE164: SAM })).body);
  return street.switchOn('contact', sam, device => ({
    ...device,
    notices: { ...device.notices, show: async ({ title }) => void shown.push(title) },
  }));
};

test('a push whose acknowledgement was lost is not shown again, even after a restart', async () => {
  const shown = [];
  const phone = await linkedContactsPhone(shown);
  phone.wire.loses = text => text.includes('ack');
  await street.owner.hear({ counter: 1 });
  await street.wait(21 * SECOND);
  const push = async () =>
    (await street.newestIncident()).notifications.find(({ channel }) => channel === 'push');
  expect(await push()).toMatchObject({ status: 'failed' });

  phone.wire.loses = () => false;
  await phone.restart();
  await street.wait(2 * SECOND);

  expect(shown).toEqual(['Maya Shah needs help']);
  expect(await push()).toMatchObject({ status: 'delivered' });
});

test('a phone that was away gets what it missed, in order', async () => {
  const shown = [];
  const phone = await linkedContactsPhone(shown);
  phone.set({ isAirplaneMode: true });
  await street.owner.hear({ counter: 1 });
  await street.wait(20 * SECOND);
  await street.owner.post(
    `/incidents/${(await street.newestIncident()).id}/cancel`,
    street.owner.pin(),
  );
  await street.wait(SECOND);

  phone.set({ isAirplaneMode: false });
  await street.wait(2 * SECOND);
  expect(shown).toEqual(['Maya Shah needs help', 'The alarm for Maya Shah is over']);
});

test('a socket is kept while it answers, and replaced when it falls silent', async () => {
  const phone = await street.ownersPhone();
  await street.wait(100 * SECOND, 5 * SECOND);
  expect(phone.wire.socketsOpened).toBe(1);

  phone.wire.loses = () => phone.wire.socketsOpened === 1;
  await street.wait(MINUTE);
  expect(phone.wire.socketsOpened).toBe(2);
});

test('a helper near the alarm’s cell replies once, and one far from it sends nothing', async () => {
  street.move('France', 'farHelper');
  const [near, far] = [await helpersPhone('nearHelper'), await helpersPhone('farHelper')];
  await street.wait(MINUTE, 5 * SECOND);
  expect(positionsFrom(near)).toEqual([]);

  await street.owner.hear({ counter: 1 });
  await street.wait(MINUTE);

  expect(positionsFrom(near)).toMatchObject([{ path: expect.stringContaining('/probes/') }]);
  expect(near.handset().notices).toMatchObject([{ title: 'Someone nearby needs help' }]);
  expect(positionsFrom(far)).toEqual([]);
});

test.each([
  ['withdraws', (phone, id) => phone.app.helping.respond(id, 'declined')],
  [
    'is no longer needed',
    async () => street.owner.post(`/incidents/${(await street.newestIncident()).id}/resolve`, {}),
  ],
])('a helper’s position is shared from Accept until the helper %s', async (_, end) => {
  const phone = await helpersPhone('nearHelper');
  await street.owner.hear({ counter: 1 });
  await street.wait(15 * SECOND);
  const [{ id }] = (await phone.person.get('/help-requests')).body;

  await phone.app.helping.respond(id, 'accepted');
  await street.wait(25 * SECOND);
  expect(phone.bodiesPostedTo('/position')).toHaveLength(3);

  await end(phone, id);
  await street.wait(30 * SECOND);
  expect(phone.bodiesPostedTo('/position')).toHaveLength(3);
});
