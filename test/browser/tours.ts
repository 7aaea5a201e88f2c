import { DAY, SECOND } from '@earshot/protocol';

// Each tour walks through screens, and calls `see` with words that are on each.

const LONGEST = 'Wolfeschlegelsteinhausenbergerdorffssohn';
const RIGHT_TO_LEFT = 'فاطمة الزهراء عبد الرحمن';

const giveHardNames = async sim => {
  await sim.api('owner', 'PATCH /me', { displayName: 'Maya Featherstonehaugh-Cholmondeley Shah' });
  await sim.api('owner', 'POST /contacts', { name: LONGEST, phoneE164: '07700 900003' });
  await sim.api('owner', 'POST /contacts', { name: RIGHT_TO_LEFT, phoneE164: '07700 900004' });
};

export const TOURS = {
  async 'first run'(sim, see) {
    const phone = await sim.open('newcomer');
    await see('Sign in');
    await phone.tap('Use a phone number', 'Send me a code');
    await see('Enter a phone number.');
    await phone.tap('Use an email address');
    await phone.fill({ 'Email address': 'a.very.long.address.with.no.spaces@school.example.com' });
    await phone.tap('Send me a code');
    await see('Enter your code');
    await sim.messages('Mail to').getByRole('button').click();
    for (const page of ['Hear buttons nearby', 'Say where help is needed', 'Know at once']) {
      await see(page);
      await phone.tap(page === 'Know at once' ? 'Not now' : 'Allow');
    }
    await see('What should we call you?');
    await phone.fill({ 'Your name': RIGHT_TO_LEFT });
    await phone.tap('Continue');
    await see('Set your PIN');
    await phone.typePin('13571357');
    await see('Help people nearby?');
    await phone.tap('Not now');
    await see('You have no contacts');
    await phone.tap('History');
    await see('No alarms yet');
    await phone.tap('Back');
    await phone.openTab('Contacts');
    await see('No contacts yet');
    await phone.openTab('Safe Places');
    await see('No safe places yet');
  },

  async 'buttons and contacts'(sim, see) {
    await giveHardNames(sim);
    const maya = await sim.open('owner');
    await see('Hold for 3 seconds');
    await maya.tap('Test button: Keyring');
    await see('Earshot answers');
    await sim.testPress();
    await see('reached Earshot');
    await maya.tap('Done', 'Add Button', 'Save');
    await see('Enter a button name.');
    await maya.tap('Scan QR code', 'A café’s menu');
    await see('That is not the QR code');
    await maya.tap('Spare button: packaging');
    await maya.choose('Someone else');
    await maya.fill({ 'Button name': LONGEST, 'Their name': RIGHT_TO_LEFT });
    await maya.choose('No');
    await see('Helpers are Earshot users');
    await maya.tap('Back');
    await see('Discard your changes?');
    await maya.tap('Keep editing', 'Save');
    await see('Get its text yourself?');
    await maya.fill({ 'Phone number': '0' });
    await maya.tap('Cancel');
    await see('Discard your changes?');
    await maya.tap('Discard');
    await see('Scanning for buttons nearby');
    await maya.openTab('Contacts');
    await see('4 of 6');
    await maya.tap('Edit Sam');
    await see('Linked to Sam Shah');
    await maya.tap('Close', `Move ${RIGHT_TO_LEFT}`);
    await see('is number 4 of 4');
    await maya.tap('Close', `Delete ${LONGEST}`);
    await see('They will no longer be told');
    await maya.tap('Cancel', /^People who alert you/);
    await see('Nobody yet.');
    await maya.tap('Back', /^Run a drill/, 'Send');
    await see('This is practice');
  },

  async 'an alarm'(sim, see) {
    await giveHardNames(sim);
    const maya = await sim.open('owner', 'contact', 'nearHelper');
    await sim.set('Airplane mode', true);
    await sim.press();
    await sim.skip(5 * SECOND);
    await see('It keeps trying.');
    await sim.set('Airplane mode', false);
    await see('Your alarm goes out in');
    await sim.move('School', 'owner', 'keyring');
    await sim.skip(14 * SECOND);

    const sam = await sim.pickUp('contact');
    await see('Shah needs help');
    await sam.tap(/^Open: /);
    await see('Accuracy');
    await sam.tap('I’m on it');
    const helper = await sim.pickUp('nearHelper');
    await helper.tap(/^Open: /);
    await see('Approximate area');
    await helper.tap('Accept');
    await see('Call the police first.');

    await sim.pickUp('owner');
    await see('1 helper on the way');
    await see('App alert delivered');
    await maya.tap('Cancel alarm');
    await see('Cancelling sends everyone');
    await maya.tap('Back to the map', 'Mark as resolved');
    await see('With your PIN, everyone');
    await maya.typePin();
    await see('Your alarm was resolved');
    await sim.pickUp('nearHelper');
    await see('Help is no longer needed');
    await sim.skip(DAY);
    await sim.pickUp('owner');
    await see('Delete from History');
    await maya.tap('Done', 'History');
    await see('See what happened');
  },

  async 'places and settings'(sim, see) {
    const watchers = [LONGEST, RIGHT_TO_LEFT, 'Sam'].map((name, index) => ({
      name,
      phoneE164: `07700 90001${index}`,
    }));
    await sim.api('owner', 'POST /places', {
      name: LONGEST,
      kind: 'wifi',
      ssid: 'ShahFamily',
      watchers,
    });
    const maya = await sim.open('owner');
    await sim.move('Home', 'owner');
    await sim.skip(100 * SECOND);
    await maya.openTab('Safe Places');
    await see('Inside');
    await maya.tap(/^Share W/);
    await see('It holds only');
    await maya.tap('Back', /^Edit W/);
    await see('A place can have up to 3 watchers.');
    await maya.tap('Back', 'Add Place');
    await see('Scan for Wi-Fi networks');
    await maya.choose('Beacon');
    await see('No beacons were found');
    await maya.tap('Back', 'Discard', 'Import Shared Place');
    await maya.fill({ 'Share code': 'ABCDE-FGHJK' });
    await maya.tap('Continue');
    await see('That code is wrong or has expired.');
    await maya.tap('Back');
    await maya.openTab('Settings');
    await see('Police number');
    await maya.tap(/^Region/);
    await maya.fill({ 'Search for a country': 'united' });
    await see('United States');
    await maya.tap('Close', /^Duress PIN/);
    await see('If someone forces you');
    await maya.tap('Close', 'I forgot my PIN');
    await see('A new PIN works after 24 hours');
    await maya.tap('Close');
    await see('Delete account');
    await sim.set('Airplane mode', true);
    await maya.tap('Signed-in phones');
    await see('This did not load');
    await sim.set('Airplane mode', false);
    await maya.tap('Try again');
    await see('Pixel 8');
  },
};
