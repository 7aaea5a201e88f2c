import { SECOND } from '@earshot/protocol';
import { expect, test } from './fixtures';

test('a contact goes from an invitation to the map, by a tap on a closed app', async ({ sim }) => {
  const maya = await sim.open('owner', 'passerBy');
  await maya.openTab('Contacts');
  await maya.tap('Edit Priya', /^Invite to the app/, 'Close');

  const friend = await sim.pickUp('passerBy');
  await sim.messages('Share sheet').getByRole('button').click();
  await friend.tap('Accept invitation');
  await expect(friend.button('Unlink Maya Shah')).toBeVisible();

  await sim.raiseAlarm();
  await expect(sim.notification('Maya Shah needs help')).toContainText('Loud');
  await sim.set('Power', false);
  await sim.notification('Maya Shah needs help').click();
  await expect(friend.text('51.50000, -0.12012')).toBeVisible();

  await sim.pickUp('owner');
  await expect(maya.card('Priya')).toContainText('App alert delivered');
});

test('a helper sees exactly where only between Accept and the close', async ({ sim }) => {
  const helper = await sim.open('nearHelper', 'owner');
  await sim.raiseAlarm();
  await sim.skip(4 * SECOND);
  await sim.notification('Someone nearby needs help').click();
  await expect(helper.text('Approximate area')).toBeVisible();
  await expect(helper.text(/Maya|-0\.12012/)).toBeHidden();

  await helper.tap('Accept');
  await expect(helper.text('Call the police first. Do not confront anyone.')).toBeVisible();
  await expect(sim.messages('Maps app')).toContainText('Directions to 51.50000, -0.12012');
  await sim.skip(SECOND);
  const [{ id }] = await sim.api('owner', 'GET /incidents');
  expect((await sim.api('owner', `GET /incidents/${id}`)).helperPositions).toHaveLength(1);
  await helper.tap('I’m here');

  const maya = await sim.pickUp('owner');
  await expect(maya.text('1 helper said they are there.')).toBeVisible();
  await maya.tap('Cancel alarm');
  await maya.typePin();

  await sim.pickUp('nearHelper');
  await expect(helper.text('Help is no longer needed')).toBeVisible();
  await expect(helper.text(/Maya|-0\.12012/)).toBeHidden();
});

test('a child presses at school, a stranger’s phone hears it, and the parent is told loudly', async ({
  sim,
}) => {
  const parent = await sim.open('owner', 'passerBy');
  await parent.tap('Add Button');
  await parent.fill({ 'Button ID': 'K7M2P9Q4R8T3', 'Button name': 'School bag' });
  await parent.choose('Someone else');
  await parent.fill({ 'Their name': 'Leo' });
  await parent.tap('Save');
  await expect(parent.text('Choose Yes or No.')).toBeVisible();
  await parent.choose('No');
  await parent.tap('Save');
  await parent.fill({ 'Phone number': '07700 900050' });
  await parent.tap('Save');
  await expect(parent.text('Carried by Leo')).toBeVisible();

  await sim.move('School', 'spare', 'passerBy');
  await sim.press('spare');
  await expect(sim.notification('Leo pressed their button')).toContainText('Loud');
  await sim.notification('Leo pressed their button').click();
  await expect(parent.text('The alarm for Leo goes out in')).toBeVisible();
  await sim.skip(10 * SECOND);

  await expect(sim.messages('Text to +447700900050')).toContainText('Leo needs help');
  await expect(parent.text('51.50036, -0.11896')).toBeVisible();
});
