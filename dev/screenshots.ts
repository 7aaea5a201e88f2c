import { join } from 'node:path';
import { SECOND } from '@earshot/protocol';
import type { Locator, Page } from '@playwright/test';
import { runCommand } from '../server/src/core/command';
import { withSimulator } from './browser/withSimulator';

const save = (name: string, subject: Page | Locator): Promise<unknown> =>
  subject.screenshot({
    path: join(__dirname, `../docs/screenshots/${name}.png`),
    animations: 'disabled',
  });

runCommand(() =>
  withSimulator(async sim => {
    const { page } = sim;
    const screen = page.locator('iframe:not([inert])');
    const watchers = [{ name: 'Sam', phoneE164: '07700 900001' }];
    await sim.api('owner', 'POST /places', {
      name: 'Home',
      floorLabel: 'flat 4B',
      kind: 'wifi',
      ssid: 'ShahFamily',
      watchers,
    });
    await sim.api('owner', 'POST /places', {
      name: 'School',
      kind: 'wifi',
      ssid: 'Elm School Guest',
      watchers,
    });
    const owner = await sim.open('owner', 'contact', 'nearHelper');
    await sim.testPress();
    await owner.text('Heard just now').waitFor();
    await save('home', screen);

    await sim.press();
    await sim.skip(3 * SECOND);
    await owner.typePin('24');
    await owner.frame.getByRole('timer').getByText('7').waitFor();
    await save('countdown', screen);

    await sim.move('Home', 'owner', 'keyring');
    await sim.skip(12 * SECOND);
    await sim.reply('Sam', 'OK');
    await (await sim.pickUp('nearHelper')).tap(/^Open: /, 'Accept');
    await sim.pickUp('owner');
    await sim.skip(90 * SECOND);
    await owner.tap('Back to the map');
    await save('simulator', page);
    await save('alarm', screen);

    const livePage = await sim.openLink('Priya');
    await livePage.setViewportSize({ width: 390, height: 844 });
    await save('live-page', livePage);

    await page.emulateMedia({ colorScheme: 'dark' });
    await owner.tap('Back');
    await owner.openTab('Safe Places');
    await owner.text('Inside').waitFor();
    await save('safe-places', screen);
  }),
);
