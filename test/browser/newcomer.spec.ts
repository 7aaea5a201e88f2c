import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { expect, test as base } from '@playwright/test';
import { createThrowAwayDatabase } from '../../dev/server/databases';
import { startMemoryServer } from '../support/memoryServer';
import { signUp } from '../support/people';

const test = base.extend({
  async dev({}, run) {
    const database = await createThrowAwayDatabase();
    const env = { ...process.env, DATABASE_URL: database.url, PORT: '0' };
    let child;
    await run({
      databaseUrl: database.url,
      start: () => (child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], { env })),
    });
    child?.kill('SIGKILL');
    await database.drop();
  },
});

const addressFrom = async child => {
  for await (const line of createInterface(child.stdout)) {
    if (line.includes('Open http')) return line.split(' ').at(-1);
  }
  throw new Error(await text(child.stderr));
};

test('a newcomer runs the dev server, holds the button and opens the live map', async ({
  dev,
  page,
}) => {
  await page.goto(await addressFrom(dev.start()));
  const phone = page.frameLocator('iframe[name=owner]');
  await phone.getByText('Keyring').waitFor({ timeout: 90_000 });

  await page.getByRole('button', { name: 'Hold Maya’s button' }).hover();
  await page.mouse.down();
  await expect(phone.getByText('Your alarm goes out in')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('button', { name: '+10 s' }).click();

  const texts = page.getByRole('article', { name: 'Text to' });
  await expect(texts).toHaveCount(3);
  await page.goto(await texts.first().getByRole('link').innerText());
  await expect(page.getByRole('heading', { name: 'Maya Shah needs help' })).toBeVisible();
});

test('the dev server puts no test login into a database that holds real accounts', async ({
  dev,
}) => {
  const real = await startMemoryServer({}, dev.databaseUrl);
  await signUp(real, 'Maya Shah');

  const child = dev.start();
  const [complaint, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect([exitCode, complaint]).toEqual([1, expect.stringContaining('the simulator did not make')]);
  expect(await real.db.selectFrom('users').select('id').execute()).toHaveLength(1);
  await real.stop();
});
