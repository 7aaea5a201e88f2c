import { DAY, groupCode } from '@earshot/protocol';
import { recordPushDelivered } from '../../server/src/notifications/outcomes';
import { PRIYA, SAM, signUp } from '../support/people';
import { ALERTS_AT_10, CHILDS_BUTTON, GRAN, dumpOf, rowsOf, usualCase } from '../support/story';

const withSam = async () => {
  const { server, owner } = await usualCase();
  const invite = async (phoneE164 = SAM) =>
    (await owner.post('/invitations', { phoneE164 })).body.code;
  return { server, owner, invite, sam: await signUp(server, 'Sam Okoro') };
};

test.each([
  ['they carry', {}, { aboutOwner: true, who: 'Maya Shah' }],
  ['a child carries', CHILDS_BUTTON, { aboutOwner: false, who: 'Leo Shah' }],
])('the owner is told at once when a stranger hears a button that %s', async (_, button, about) => {
  const { server, owner } = await usualCase(button);
  await (await signUp(server, 'Tom')).hear({ counter: 7 });
  await server.at(0);
  expect(server.push.sentTo(owner.id)).toMatchObject([
    { type: 'incident', state: 'pending', ...about },
  ]);
  expect(server.told()).toEqual([]);
});

describe('an invitation', () => {
  test('works once, however it is typed, and shows the owner who took it', async () => {
    const { server, owner, sam, invite } = await withSam();
    const code = await invite();
    expect(await dumpOf(server.db)).not.toContain(code);
    expect((await owner.post('/links', { code })).status).toBe(409);
    expect(
      (await sam.post('/links', { code: ` ${groupCode(code).toLowerCase()}` })).body.name,
    ).toBe('Maya Shah');
    expect((await (await signUp(server, 'Tom')).post('/links', { code })).status).toBe(404);
    expect((await owner.contacts())[0]).toMatchObject({
      appUserId: sam.id,
      appLink: { name: 'Sam Okoro' },
    });
  });

  test('lasts 7 days and is then erased, leaving an earlier link in place', async () => {
    const { server, owner, sam, invite } = await withSam();
    await owner.link(SAM, sam);
    await invite(SAM);
    const code = await invite(PRIYA);
    await server.advance(7 * DAY);
    expect((await sam.post('/links', { code })).body.error).toBe(
      'That code is wrong, used or expired.',
    );
    expect(await rowsOf(server.db, 'app_links')).toMatchObject([
      { phone: SAM, userId: sam.id, codeHash: null },
    ]);
  });

  test('is the only way to a link', async () => {
    const { owner, sam } = await withSam();
    const { body } = await owner.post('/contacts', {
      name: 'Gran',
      phoneE164: GRAN,
      appUserId: sam.id,
    });
    expect(body.appUserId).toBeNull();
    expect(
      (await owner.patch(`/contacts/${body.id}`, { appUserId: sam.id })).body.appUserId,
    ).toBeNull();
  });
});

describe('a linked contact', () => {
  const alerted = async () => {
    const story = await withSam();
    await story.owner.link(SAM, story.sam);
    await story.owner.hear({ counter: 7 });
    await story.server.at(10);
    const [push] = story.server.push.sentTo(story.sam.id);
    return { ...story, push, path: `/followed-alarms/${push.incidentId}` };
  };

  test('gets the push as well as the text, follows the map, answers, and hears the end', async () => {
    const { server, owner, sam, push, path } = await alerted();
    expect(push).toMatchObject({ type: 'alert', who: 'Maya Shah', status: 'needsHelp' });
    expect(server.told()).toEqual([ALERTS_AT_10]);
    expect((await sam.get('/followed-alarms')).body).toMatchObject([{ fixes: [{ lat: 51.5 }] }]);
    expect((await sam.post(`${path}/answer`)).body).toMatchObject({
      hasAnswered: true,
      answers: [{ name: 'Sam' }],
    });

    await owner.cancel();
    await server.advance(DAY);
    expect(server.push.sentTo(sam.id).at(-1).status).toBe('allClear');
    expect((await sam.get(path)).status).toBe(404);
  });

  test('has a push that shows as failed after 10 s, until their phone acknowledges it', async () => {
    const { server, owner, push } = await alerted();
    const status = async () =>
      (await owner.incident()).notifications.find(({ channel }) => channel === 'push').status;
    await server.at(19.999);
    expect(await status()).toBe('sent');
    await server.at(20);
    expect(await status()).toBe('failed');
    await recordPushDelivered(server.db, push.id, server.context.now());
    expect(await status()).toBe('delivered');
  });

  test('can unlink during an alarm and loses the map, while the owner must wait for its end', async () => {
    const { owner, sam, path } = await alerted();
    const link = `/links/${(await sam.get('/links')).body[0].id}`;
    expect((await owner.delete(link)).status).toBe(409);
    expect((await sam.delete(link)).status).toBe(204);
    expect((await sam.get(path)).status).toBe(404);
  });

  test('stays linked through a new name, but not through a new number or the owner’s unlinking', async () => {
    const { owner, sam } = await withSam();
    await owner.link(SAM, sam);
    const path = `/contacts/${(await owner.contacts())[0].id}`;
    expect((await owner.patch(path, { name: 'Samuel' })).body.appUserId).toBe(sam.id);
    await owner.patch(path, { phoneE164: GRAN });
    expect((await owner.patch(path, { phoneE164: SAM })).body.appUserId).toBeNull();

    await owner.delete(`/links/${(await owner.link(SAM, sam)).body.id}`);
    expect((await sam.get('/links')).body).toEqual([]);
  });
});
