import { MINUTE, SECOND } from '@earshot/protocol';
import { expect, test } from './fixtures';

test('1. Test press', async ({ sim }) => {
  const maya = await sim.open('owner');
  await expect(maya.text('Not heard yet')).toBeVisible();

  await sim.testPress();

  await expect(maya.text('Heard just now')).toBeVisible();
  await expect(maya.text('Battery 87% · 1 of 200 presses used')).toBeVisible();
  await sim.skip(15 * SECOND);
  expect(await sim.api('owner', 'GET /incidents')).toEqual([]);
  await expect(sim.messages('Text to')).toHaveCount(0);
});

test('2. Cancel in pending', async ({ sim }) => {
  const maya = await sim.open('owner');
  await sim.press();
  await sim.skip(9 * SECOND);
  await expect(maya.frame.getByRole('timer')).toHaveText('1');

  await maya.typePin('1111');
  await expect(maya.text('That PIN is wrong.')).toBeVisible();
  await maya.typePin();

  await expect(maya.text('Your alarm was cancelled')).toBeVisible();
  await expect(maya.text('Nobody was told.')).toBeVisible();
  await sim.skip(MINUTE);
  expect(await sim.api('owner', 'GET /incidents')).toMatchObject([{ state: 'cancelled' }]);
  await expect(sim.messages('Text to')).toHaveCount(0);
});

test('3. Full alert', async ({ sim }) => {
  const maya = await sim.open('owner');

  await sim.raiseAlarm();

  await expect(sim.messages('Text to')).toHaveCount(3);
  await expect(sim.messages('Text to Police')).toContainText('Maya Shah needs help');
  await expect(maya.text('Your alarm is on')).toBeVisible();
  await sim.skip(3 * SECOND);
  await expect(maya.card('Priya')).toContainText('Text delivered');
  const livePage = await sim.openLink('Priya');
  await expect(livePage.getByRole('heading', { name: 'Maya Shah needs help' })).toBeVisible();
  await expect(livePage.getByRole('img', { name: 'The trail, drawn to scale' })).toBeVisible();
  await expect(livePage.getByRole('definition').first()).toHaveText('51.50000, -0.12012');
});

test('4. No police number', async ({ sim }) => {
  const maya = await sim.open('owner');
  await sim.move('France', 'owner', 'keyring');

  await sim.raiseAlarm();

  await expect(maya.text('The police have not been texted')).toBeVisible();
  await expect(sim.messages('Text to')).toHaveText([/Priya/, /Sam/]);
  const [{ id }] = await sim.api('owner', 'GET /incidents');
  expect(await sim.api('owner', `GET /incidents/${id}`)).toMatchObject({ policeNotified: false });
});

test('5. Relay takeover', async ({ sim, page }) => {
  await sim.open('owner', 'passerBy');
  await sim.raiseAlarm();
  await sim.set('Power', false);

  await page
    .locator('[data-thing=keyring] .body')
    .dragTo(page.locator('[data-thing=passerBy] .body'));
  await sim.skip(2 * SECOND);

  const livePage = await sim.openLink('Sam');
  await expect(livePage.getByRole('definition').first()).toHaveText('51.50000, -0.11919');
  await expect(livePage.getByRole('row').last()).toContainText('51.50000, -0.12012');
  await expect(livePage.locator('body')).not.toContainText('Tom');
});

test('6. Contact limit', async ({ sim }) => {
  const maya = await sim.open('owner');
  await maya.openTab('Contacts');

  for (const count of [3, 4, 5, 6]) {
    await maya.tap('Add contact');
    await maya.fill({ Name: `Friend ${count}`, 'Phone number': `07700 900 10${count}` });
    await maya.tap('Save');
    await expect(maya.text(`${count} of 6`)).toBeVisible();
  }

  await expect(maya.button('Add contact')).toBeDisabled();
  await expect(maya.text('You can have up to 6 contacts.')).toBeVisible();
});

test('7. Helper requests', async ({ sim }) => {
  await sim.open('owner', 'nearHelper', 'farHelper');

  await sim.raiseAlarm();
  await sim.skip(4 * SECOND);

  const near = await sim.pickUp('nearHelper');
  await expect(sim.notification('Someone nearby needs help')).toBeVisible();
  await expect(near.text('Someone nearby needs help')).toBeVisible();
  await sim.pickUp('farHelper');
  await expect(sim.region('Notifications')).toHaveCount(0);
  expect(await sim.api('farHelper', 'GET /help-requests')).toEqual([]);
});

test('8. Wi-Fi safe place', async ({ sim }) => {
  const maya = await sim.open('owner');
  await maya.openTab('Safe Places');
  await maya.tap('Add Place');
  await maya.fill({ 'Wi-Fi name': 'ShahFamily', 'Place name': 'Home' });
  await maya.tap('From contacts', /^Priya/, 'Save');
  await expect(maya.card('Home')).toContainText('Tells Priya when you arrive or leave.');

  await sim.move('Home', 'owner');
  await sim.skip(100 * SECOND);

  await expect(sim.messages('Text to')).toHaveText([/Text to Priya.*Maya Shah arrived at Home/]);
  await expect(maya.card('Home')).toContainText('Inside');
});

test('9. Share and import', async ({ sim }) => {
  const watchers = [{ name: 'Priya', phoneE164: '07700 900002' }];
  await sim.api('owner', 'POST /places', {
    name: 'School',
    kind: 'wifi',
    ssid: 'Elm School Guest',
    watchers,
  });
  const maya = await sim.open('owner', 'passerBy');
  await maya.openTab('Safe Places');
  await maya.tap('Share School');
  const code = await maya.text(/^\w{5}-\w{5}$/).innerText();

  const tom = await sim.pickUp('passerBy');
  await tom.openTab('Safe Places');
  await tom.tap('Import Shared Place');
  await tom.fill({ 'Share code': ` ${code.toLowerCase()}` });
  await tom.tap('Continue');

  await expect(tom.field('Wi-Fi name')).toHaveValue('Elm School Guest');
  await expect(tom.field('Place name')).toHaveValue('');
  await expect(tom.text('0 of 3')).toBeVisible();
});

test('10. Offline relay', async ({ sim, page }) => {
  await sim.open('passerBy');
  await sim.move('High Street', 'passerBy');
  await sim.set('Airplane mode', true);
  await sim.press();
  const heardAt = new Date(await page.evaluate<number>('simulator.clock.now()')).toISOString();
  await sim.skip(2 * MINUTE);
  expect(await sim.api('owner', 'GET /incidents')).toEqual([]);

  await sim.set('Airplane mode', false);
  await sim.skip(10 * SECOND);

  await expect(sim.messages('Text to')).toHaveCount(3);
  const [{ id, startedAt }] = await sim.api('owner', 'GET /incidents');
  const { fixes } = await sim.api('owner', `GET /incidents/${id}`);
  expect([startedAt, fixes[0].receivedAt]).toEqual([heardAt, heardAt]);
});

test('11. Duplicate button', async ({ sim }) => {
  const tom = await sim.open('passerBy');
  await tom.tap('Add Button');
  await tom.fill({ 'Button ID': 'ab12-cd34 ef56', 'Button name': 'Found it' });
  await tom.choose('Me');

  await tom.tap('Save');

  await expect(tom.text('Already registered')).toBeVisible();
  await expect(tom.field('Button name')).toHaveValue('Found it');
});
