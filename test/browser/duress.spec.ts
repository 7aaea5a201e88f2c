import { DAY, SECOND } from '@earshot/protocol';
import { expect, test } from './fixtures';

const DURESS_PIN = '1357';

const setDuressPin = async maya => {
  await maya.openTab('Settings');
  await maya.tap(/^Duress PIN/);
  for (const pin of ['2468', DURESS_PIN, DURESS_PIN]) await maya.fill({ PIN: pin });
  await expect(maya.text('If someone forces you')).toBeHidden();
  await maya.openTab('Home');
};

/** Cancels an active alarm, then a second press, and notes all that the phone shows on the way. */
const whatThePhoneShows = async (sim, pin: string, startAt: number) => {
  await sim.page.goto('about:blank');
  const { clock } = await sim.control({ startOver: true, isPaused: true });
  await sim.control({ skipMs: startAt - clock.pausedAt - clock.offset });
  const maya = await sim.open('owner');
  await setDuressPin(maya);

  const shown = [];
  const look = async () => {
    await sim.skip(3 * SECOND);
    shown.push(await maya.frame.locator('#app').ariaSnapshot());
    shown.push(await sim.region('Notifications').allInnerTexts());
  };

  await sim.raiseAlarm();
  await maya.tap('Cancel alarm');
  await maya.fill({ PIN: pin });
  await expect(maya.text('Your alarm was cancelled')).toBeVisible();
  await expect(maya.text('Your duress PIN was saved')).toBeHidden();
  await sim.skip(SECOND);
  await sim.reply('Priya', 'OK');
  await sim.move('School', 'owner');
  await look();
  await maya.tap('Done');
  for (const tab of ['Contacts', 'Safe Places', 'Settings', 'Home']) {
    await maya.openTab(tab);
    await look();
  }
  await sim.move('School', 'keyring');
  await sim.press();
  await look();
  await maya.fill({ PIN: pin });
  await look();
  await maya.tap('Done', 'History');
  await look();
  return shown;
};

test('the owner’s phone shows no difference between a true cancel and a duress cancel', async ({
  sim,
}) => {
  const startAt = Date.now() + DAY;

  const afterTrueCancel = await whatThePhoneShows(sim, '2468', startAt);
  await expect(sim.messages('Text to Priya').first()).toContainText('all clear');
  const afterDuress = await whatThePhoneShows(sim, DURESS_PIN, startAt);
  await expect(sim.messages('Text to Priya').first()).toContainText('forced to cancel');

  expect(afterDuress).toEqual(afterTrueCancel);
});

test('under duress the phone keeps sending its position, until the real PIN closes the alarm', async ({
  sim,
}) => {
  const maya = await sim.open('owner');
  await setDuressPin(maya);
  await sim.press();
  await maya.typePin(DURESS_PIN);
  await maya.tap('Done');

  await sim.move('School', 'owner');
  await sim.skip(25 * SECOND);
  const livePage = await sim.openLink('Sam');
  await expect(livePage.getByText('Do not call or text them.')).toBeVisible();
  await expect(livePage.getByRole('definition').first()).toHaveText('51.50036, -0.11896');

  await maya.openTab('Settings');
  await maya.tap('Check my PIN');
  await maya.typePin();
  await maya.openTab('Home');
  await maya.tap('Open: Your alarm', 'Cancel alarm');
  await maya.typePin();
  await expect(sim.messages('Text to Sam').first()).toContainText('all clear');
});
