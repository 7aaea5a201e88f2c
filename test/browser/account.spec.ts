import { DAY, SECOND } from '@earshot/protocol';
import { expect, test } from './fixtures';

const codeIn = async message => /\d{6}(?= is your)/.exec(await message.first().innerText())[0];

test('a new user goes from Sign-in to a first test press', async ({ sim }) => {
  const phone = await sim.open('newcomer');
  await phone.fill({ 'Email address': ' Ada@Example.com ' });
  await phone.tap('Send me a code');
  const code = await codeIn(sim.messages('Mail to ada@example.com'));
  await phone.fill({ Code: code === '000000' ? '111111' : '000000' });
  await expect(phone.text('That code is wrong or has expired.')).toBeVisible();
  await phone.fill({ Code: `${code.slice(0, 3)} ${code.slice(3)}` });

  for (const step of [1, 2, 3]) {
    await expect(phone.text(`Step ${step} of 6`)).toBeVisible();
    await phone.tap('Allow');
  }
  await phone.fill({ 'Your name': 'Ada' });
  await phone.tap('Continue');
  await phone.typePin('13571358');
  await expect(phone.text('Those did not match.')).toBeVisible();
  await phone.typePin('13571357');
  await phone.tap('Yes, ask me', 'Add Button', 'Scan QR code', 'Spare button: packaging');
  await phone.fill({ 'Button name': 'Bracelet' });
  await phone.choose('Me');
  await phone.tap('Save', 'Test button: Bracelet');

  await sim.skip(60 * SECOND);
  await expect(phone.text('Nothing was heard')).toBeVisible();
  await phone.tap('Try again');
  await sim.testPress('spare');
  await expect(phone.text('Bracelet reached Earshot.')).toBeVisible();
});

test('a second phone signs in, takes over the places, and is signed out with the PIN', async ({
  sim,
}) => {
  const second = await sim.open('newcomer', 'owner');
  await second.fill({ 'Email address': 'maya@example.com' });
  await second.tap('Send me a code');
  await sim.messages('Mail to').getByRole('button').click();
  await expect(second.text('Step 1 of 3')).toBeVisible();

  const maya = await sim.pickUp('owner');
  await maya.openTab('Safe Places');
  await maya.tap('Follow this phone');
  await expect(maya.text('Your places do not follow this phone')).toBeHidden();
  await maya.openTab('Settings');
  await maya.tap('Signed-in phones', 'Sign out Galaxy S23');
  await maya.typePin();

  await sim.pickUp('newcomer');
  await expect(second.button('Send me a code')).toBeVisible();
  await expect(sim.notification('Signed out: alerts are not being sent')).toBeVisible();
});

test('someone signs in with a phone number, typed the national way', async ({ sim }) => {
  const phone = await sim.open('newcomer');
  await phone.tap('Use a phone number');
  await phone.fill({ 'Phone number': '(07700) 900-123' });
  await phone.tap('Send me a code');
  await phone.fill({ Code: await codeIn(sim.messages('Text to +447700900123')) });
  await expect(phone.text('Step 1 of 6')).toBeVisible();
});

test('a forgotten PIN is replaced after a day, and then deletes the account', async ({ sim }) => {
  const maya = await sim.open('owner');
  await maya.openTab('Settings');
  await maya.tap('I forgot my PIN');
  await maya.typePin('13571357');
  await maya.fill({ Code: await codeIn(sim.messages('Mail to')) });
  await expect(maya.text('Your PIN is being reset')).toBeVisible();

  await maya.tap('Delete account');
  await maya.typePin('1357');
  await expect(maya.text('That PIN is wrong.')).toBeVisible();
  await sim.skip(DAY);
  await maya.typePin('1357');

  await expect(maya.button('Send me a code')).toBeVisible();
  await expect(sim.region('Notifications')).toHaveCount(0);
  await expect(sim.api('owner', 'GET /me')).rejects.toThrow('401');
});

test('Home says what a denied permission or a switched-off radio stops', async ({ sim }) => {
  const maya = await sim.open('owner');

  await sim.set('Bluetooth', false);
  await expect(maya.text('This phone can neither relay alarms nor notice')).toBeVisible();
  await expect(maya.text('Not scanning: Bluetooth is off')).toBeVisible();
  await sim.set('Bluetooth', true);
  await sim.set('Always', false, 'Permissions');
  await expect(maya.text('Scanning only while Earshot is open')).toBeVisible();
  await maya.tap('Open settings');
  await expect(sim.messages('Settings')).toHaveCount(1);

  await sim.set('Always', true, 'Permissions');
  await expect(maya.button('Open settings')).toBeHidden();
});

test('contacts are reordered by dragging and by tapping', async ({ sim, page }) => {
  const maya = await sim.open('owner');
  const order = async () => (await sim.api('owner', 'GET /contacts')).map(({ name }) => name);
  await maya.openTab('Contacts');

  const handleOf = name => maya.card(name).getByTestId('drag-handle');
  // The list takes no drag until it has measured its cards and placed each one itself.
  await maya
    .card('Priya')
    .locator('xpath=ancestor::*[position() < 6][contains(@style, "absolute")]')
    .waitFor();
  await handleOf('Sam').hover();
  const { x, y } = await handleOf('Priya').boundingBox();
  const { width } = await maya.card('Sam').boundingBox();
  await page.mouse.down();
  await expect
    .poll(async () => (await maya.card('Sam').boundingBox()).width)
    .toBeGreaterThan(width);
  await page.mouse.move(x + 22, y + 80, { steps: 10 });
  await expect.poll(async () => (await handleOf('Priya').boundingBox()).y).toBeLessThan(y);
  await page.mouse.up();
  await expect.poll(order).toEqual(['Priya', 'Sam']);

  await maya.tap('Move Sam', 'Move up');
  await expect.poll(order).toEqual(['Sam', 'Priya']);
});

test('a refused contact keeps what was typed, and so does one interrupted by an alarm', async ({
  sim,
}) => {
  const maya = await sim.open('owner');
  await maya.openTab('Contacts');
  await maya.tap('Add contact');
  await maya.fill({ Name: 'Samuel', 'Phone number': '07700 900001' });
  await maya.tap('Save');
  await expect(maya.text('Sam already has this phone number.')).toBeVisible();

  await sim.press();
  await maya.typePin();
  await maya.tap('Done');

  await expect(maya.field('Name')).toHaveValue('Samuel');
});
