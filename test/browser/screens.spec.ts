import { DAY } from '@earshot/protocol';
import { expect, test } from './fixtures';
import { inspect } from './inspection';
import { TOURS } from './tours';

const LOOKS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 568 },
];

for (const { colorScheme, ...size } of LOOKS) {
  test.describe(`${colorScheme}, ${size.width} wide`, () => {
    test.use({ colorScheme });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`${name}: every screen is accessible and whole`, async ({ sim, page }) => {
        const screen = page.locator('iframe:not([inert])');
        let count = 10;
        await tour(sim, async (words: string) => {
          await sim.set('Small screen', size.width === 320);
          const id = await screen.getAttribute('name');
          await sim.phone(id).text(words).scrollIntoViewIfNeeded();
          await inspect(`${count++} ${words.replace(/\W+/g, ' ')}`, page.frame(id), screen);
        });
      });
    }

    test('the live page is accessible and whole', async ({ sim }) => {
      await sim.api('owner', 'PATCH /me', {
        displayName: 'Wolfeschlegelsteinhausenbergerdorffsson',
      });
      const maya = await sim.open('owner');
      await sim.raiseAlarm();
      const livePage = await sim.openLink('Priya');
      await livePage.setViewportSize(size);
      await expect(livePage.getByRole('link', { name: 'Open in Maps' })).toBeInViewport({
        ratio: 1,
      });
      await inspect('open', livePage);

      await maya.tap('Mark as resolved', 'Resolve without the PIN', 'Done');
      await livePage.reload();
      await expect(livePage.getByText('Not confirmed safe').first()).toBeVisible();
      await inspect('closed', livePage);

      await sim.skip(DAY);
      expect((await livePage.reload()).status()).toBe(404);
      await inspect('dead link', livePage);
    });
  });
}
