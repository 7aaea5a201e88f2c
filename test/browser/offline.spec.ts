import { MINUTE, SECOND } from '@earshot/protocol';
import { expect, test } from './fixtures';

test('an accidental press with no network is taken back by a PIN typed offline', async ({
  sim,
}) => {
  const maya = await sim.open('owner');
  await sim.set('Airplane mode', true);
  await sim.press();
  await sim.skip(5 * SECOND);

  await maya.tap('Text all contacts');
  await expect(sim.messages('Messages app')).toContainText(
    'To +447700900001, +447700900002: SOS: I need help. Location: 51.50000, -0.12012',
  );
  await maya.typePin();
  await expect(maya.text('Not cancelled yet.')).toBeVisible();

  await sim.skip(MINUTE);
  await sim.set('Airplane mode', false);
  await expect(maya.text('Your alarm was cancelled')).toBeVisible();
  await sim.skip(15 * SECOND);
  await expect(sim.messages('Text to')).toHaveCount(0);
});

// A remount would repeat the vibration and the announcement, and reset screen reader focus.
test('the countdown stays mounted when the server confirms the press', async ({ sim }) => {
  const ownerPhone = await sim.open('owner');
  const timer = ownerPhone.frame.getByRole('timer');
  await sim.set('Airplane mode', true);
  await sim.press();
  await sim.skip(2 * SECOND);
  await expect(timer).toHaveText('8');
  const initialTimerElement = await timer.elementHandle();

  await sim.set('Airplane mode', false);
  await expect(timer).toHaveText('10');

  expect(await initialTimerElement.evaluate(element => element.isConnected)).toBe(true);
});

test('the app opens to Home and raises an SOS with no network', async ({ sim }) => {
  const maya = await sim.open('owner');
  await sim.set('Power', false);
  await sim.set('Airplane mode', true);
  await sim.set('Power', true);
  await expect(maya.text('Keyring')).toBeVisible();

  await sim.hold(maya.button(/^SOS|Keep holding/));
  await sim.skip(5 * SECOND);
  await expect(maya.text('Not sent')).toBeVisible();

  await sim.set('Airplane mode', false);
  await sim.skip(10 * SECOND);
  await expect(sim.messages('Text to')).toHaveCount(3);
});

test('a text that keeps failing is shown as failed, with Call', async ({ sim, page }) => {
  const maya = await sim.open('owner');
  await page.getByLabel('New texts are').selectOption('failed');
  await sim.raiseAlarm();
  await expect(maya.card('Priya')).toContainText('Text waiting');

  await sim.skip(160 * SECOND);

  await expect(maya.card('Priya')).toContainText('Text failed');
  await expect(maya.card('Sam')).toContainText('App alert failed');
  await expect(sim.messages('Text to Priya')).toHaveCount(4);
  await maya.tap('Call Priya');
  await expect(sim.messages('Dialler')).toContainText('+447700900002');
});

test('the live page refreshes every 10 s, and keeps the last location when it cannot', async ({
  sim,
  browser,
}) => {
  await sim.open('owner');
  await sim.raiseAlarm();
  const reader = await browser.newPage();
  await reader.clock.install();
  await reader.goto(await sim.messages('Text to Sam').getByRole('link').innerText());
  const coordinates = reader.getByRole('definition').first();

  await sim.move('School', 'owner', 'keyring');
  await sim.skip(5 * SECOND);
  await reader.clock.runFor(10 * SECOND);
  await expect(coordinates).toHaveText('51.50036, -0.11896');

  await reader.context().setOffline(true);
  await reader.clock.runFor(10 * SECOND);
  await expect(reader.getByText('Not updating')).toBeVisible();
  await expect(coordinates).toHaveText('51.50036, -0.11896');
  await reader.close();
});
