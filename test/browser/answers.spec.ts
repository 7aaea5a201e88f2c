import { MINUTE, SECOND } from '@earshot/protocol';
import { expect, test } from './fixtures';

test('contacts say “I’m on it” on a page with no script and by replying OK', async ({
  sim,
  browser,
}) => {
  const maya = await sim.open('owner');
  await sim.raiseAlarm();
  const oldPhone = await browser.newPage({
    javaScriptEnabled: false,
    viewport: { width: 240, height: 320 },
  });
  await oldPhone.goto(await sim.messages('Text to Priya').getByRole('link').innerText());
  await sim.reply('Sam', 'I’m driving and will reply later');
  await sim.skip(10 * SECOND);
  await expect(maya.text('Nobody has answered yet.')).toBeVisible();

  await oldPhone.getByRole('button', { name: 'I’m on it' }).click();
  await expect(maya.text('Priya is on it.')).toBeVisible();
  await expect(sim.notification('Priya is on it')).toContainText('One buzz');

  await sim.skip(SECOND);
  await sim.reply('Sam', 'ok');
  await oldPhone.reload();
  await expect(oldPhone.getByText('Priya and Sam are on it.')).toBeVisible();
  await oldPhone.close();
});

test('an alarm with no location is followed by the location, then by a reminder', async ({
  sim,
}) => {
  const maya = await sim.open('owner');
  await sim.set('Location', false);
  await sim.hold(maya.button(/^SOS|Keep holding/));
  await sim.skip(10 * SECOND);
  await expect(maya.text('The location is not known yet')).toBeVisible();

  await sim.set('Location', true);
  await sim.skip(3 * MINUTE);

  await expect(sim.messages('Text to Priya')).toHaveText([
    /nobody has answered/,
    /location found/,
    /Location not known yet/,
  ]);
});

test('SOS counts down while held, does nothing if let go, and works with a screen reader', async ({
  sim,
}) => {
  const maya = await sim.open('owner');
  const disc = maya.button(/^SOS|Keep holding/);

  await disc.click();
  await sim.hold(disc, 2 * SECOND);
  await sim.skip(15 * SECOND);
  await expect(maya.text('Raise the alarm?')).toBeHidden();
  expect(await sim.api('owner', 'GET /incidents')).toEqual([]);

  await disc.dispatchEvent('click');
  await maya.tap('Send SOS');
  await expect(maya.frame.getByRole('timer')).toHaveText('10');
  await sim.skip(10 * SECOND);
  await expect(sim.messages('Text to Sam')).toContainText('51.50000,-0.12012');
});

test('a drill texts only the contacts, and shows who answered', async ({ sim }) => {
  const maya = await sim.open('owner');
  await maya.openTab('Contacts');
  await maya.tap(/^Run a drill/, 'Send');

  await expect(sim.messages('Text to')).toHaveText([/PRACTICE/, /PRACTICE/]);
  const practicePage = await sim.openLink('Priya');
  await expect(practicePage.getByText('This is practice')).toBeVisible();
  await practicePage.getByRole('button', { name: 'I’m on it' }).click();

  await expect(maya.card('Priya')).toContainText('Answered');
  await maya.tap('End the drill');
  await expect(maya.text('Your drill has ended')).toBeVisible();
});

test('“Am I covered?” names the next gap, and is absent when there is none', async ({
  sim,
  page,
}) => {
  const maya = await sim.open('owner');
  await expect(maya.text('Am I covered?')).toBeHidden();

  await maya.flip(/Relay/);
  await expect(maya.text('The relay is off')).toBeVisible();
  await maya.tap('Switch it on');
  await expect(maya.text('Am I covered?')).toBeHidden();

  await page.getByLabel('Battery').first().selectOption('15');
  await sim.testPress();
  await expect(maya.text('Keyring has a low battery.')).toBeVisible();
  await expect(maya.text('Low battery: 15%')).toBeVisible();
});

test('History shows the timeline, shares an open alarm, and deletes an old one', async ({
  sim,
  page,
}) => {
  const maya = await sim.open('owner');
  await sim.raiseAlarm();
  await maya.tap('Share the live map');
  const sharedLink = await sim.messages('Share sheet').getByRole('link').innerText();
  expect(await (await page.request.get(sharedLink)).text()).toContain('Maya Shah needs help');
  await sim.skip(SECOND);
  await sim.reply('Sam', 'OK');
  await maya.tap('Mark as resolved', 'Resolve without the PIN', 'Done');
  await sim.skip(SECOND);

  await maya.tap('History', /^See what happened/);
  await expect(maya.frame.getByRole('listitem')).toHaveText([
    /Button pressed/,
    /Alarm texted to Sam, Priya and Police/,
    /Sam answered/,
    /Resolved without the PIN/,
    /“Not confirmed safe” texted to Sam and Priya/,
  ]);
  await expect(maya.button('Delete from History')).toBeHidden();

  await page.getByRole('button', { name: '+1 day' }).click();
  await maya.tap('Delete from History');
  await maya.typePin();
  await expect(maya.text('No alarms yet')).toBeVisible();
});
