import { MINUTE } from '@earshot/protocol';
import { expect, test } from './fixtures';

const HOME = { name: 'Home', kind: 'wifi', ssid: 'ShahFamily' };

test('an iPhone offers beacons, and tells of a leave five minutes after the exit', async ({
  sim,
}) => {
  const maya = await sim.open('owner');
  await sim.set('iPhone', true);
  await sim.move('Playing field', 'owner');
  await maya.openTab('Safe Places');
  await maya.tap('Add Place');
  await expect(maya.frame.getByRole('radio', { name: 'Wi-Fi Android only' })).toBeDisabled();
  await maya.tap(/^Beacon 12 \/ 7/, 'Add watcher');
  await maya.fill({
    'Place name': 'Football',
    Major: '70000',
    Name: 'Gran',
    'Phone number': '077',
  });
  await maya.tap('Save');
  await expect(maya.text('The major must be a whole number from 0 to 65535.')).toBeVisible();
  await maya.fill({ Major: '12' });
  await maya.tap('Save');
  await expect(maya.card('Watcher 1')).toContainText('Check the phone number.');
  await maya.fill({ 'Phone number': '07700 900077' });
  await maya.tap('Save');
  await expect(maya.card('Football')).toBeVisible();

  await sim.skip(10 * MINUTE);
  await expect(sim.messages('Text to')).toHaveText([/arrived at Football/]);
  await sim.move('High Street', 'owner');
  await sim.skip(4 * MINUTE);
  await expect(sim.messages('Text to')).toHaveCount(1);
  await sim.skip(2 * MINUTE);
  await expect(sim.messages('Text to')).toHaveText([/left Football/, /arrived/]);
});

test('an alarm at a labelled place carries the floor hint', async ({ sim }) => {
  const maya = await sim.open('owner');
  await sim.move('Home', 'owner', 'keyring');
  await maya.openTab('Safe Places');
  await maya.tap('Add Place', 'ShahFamily');
  await maya.fill({ 'Place name': 'Home', 'Floor or flat (optional)': 'flat 4B' });
  await maya.tap('Save');
  await expect(maya.card('Home')).toBeVisible();

  await sim.raiseAlarm();

  await expect(sim.messages('Text to Sam')).toContainText('Near Home, flat 4B');
  await expect(maya.text('Near Home, flat 4B')).toBeVisible();
  await expect((await sim.openLink('Sam')).getByText('Near Home, flat 4B')).toBeVisible();
});

test('a shared place is imported by scanning and by link', async ({ sim }) => {
  await sim.api('owner', 'POST /places', HOME);
  const maya = await sim.open('owner', 'passerBy');
  await maya.openTab('Safe Places');
  await maya.tap('Share Home', 'Share the code');

  const friend = await sim.pickUp('passerBy');
  await friend.openTab('Safe Places');
  await friend.tap('Import Shared Place', 'Scan QR code', 'Spare button: packaging');
  await expect(friend.text('That is not the QR code of a shared place.')).toBeVisible();
  await friend.tap('The place that Maya shared');
  await expect(friend.field('Wi-Fi name')).toHaveValue('ShahFamily');

  await friend.tap('Back');
  await sim.messages('Share sheet').getByRole('button').click();
  await expect(friend.field('Wi-Fi name')).toHaveValue('ShahFamily');
});
