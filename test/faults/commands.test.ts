import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { buttonOf, seedOwners } from '../../bench/rig/population';
import { RIG_SETTINGS, createRig } from '../../bench/rig/rig';
import { BUILT_SERVER } from '../../bench/rig/serverProcess';
import { afterThisTest } from '../support/cleanUp';

let rig;
beforeAll(async () => {
  rig = await createRig();
});
afterAll(() => rig.close());

/** Runs a built command in a folder with this `.env`, and gives its exit code and its lines. */
const run = (command: string, dotEnv: string, words: string[] = []) => {
  writeFileSync(join(rig.folder, '.env'), dotEnv);
  return new Promise<(number | string)[]>(resolve => {
    const options = { cwd: rig.folder, env: {}, timeout: 30_000 };
    execFile(
      process.execPath,
      [join(BUILT_SERVER, command), ...words],
      options,
      (error, out, err) => resolve([error?.code ?? 0, ...(out + err).trim().split('\n')]),
    );
  });
};

const admin = (...words: string[]) => run('admin.js', `DATABASE_URL=${rig.database.url}`, words);

const start = (settings: object) => {
  const all = {
    ...RIG_SETTINGS,
    KANNEL_URL: rig.gateway.url,
    DATABASE_URL: rig.database.url,
    PORT: 0,
    ...settings,
  };
  return run(
    'main.js',
    Object.entries(all)
      .map(entry => entry.join('='))
      .join('\n'),
  );
};

describe('the server refuses to start', () => {
  test('without its settings, and names each', async () => {
    const needed =
      'PUBLIC_URL APP_SECRET DATABASE_URL SMTP_URL MAIL_FROM KANNEL_URL KANNEL_USERNAME KANNEL_PASSWORD SMS_FROM';
    expect(await run('main.js', '')).toEqual([
      1,
      ...needed.split(' ').map(name => `${name} is not set.`),
      'See .env.example.',
    ]);
  });

  test('with settings that are unsafe or cannot work', async () => {
    expect(
      await start({
        PUBLIC_URL: 'http://earshot.example',
        APP_SECRET: 'short',
        SMS_COUNTRIES: 'UK',
        TRUST_PROXY: 'true',
      }),
    ).toEqual([
      1,
      'PUBLIC_URL must start with https://.',
      'APP_SECRET must be at least 32 characters.',
      'SMS_COUNTRIES must list country codes, such as GB,IE.',
      'TRUST_PROXY must list addresses or ranges, such as loopback,10.0.0.0/8.',
      'See .env.example.',
    ]);
  });

  test('with a password that .env would cut short', async () => {
    expect(await start({ KANNEL_PASSWORD: 'open#sesame' })).toEqual([
      1,
      'KANNEL_PASSWORD in .env holds a #. Put its value in quotes.',
    ]);
  });

  test('when PostgreSQL cannot be reached, with the cause and the remedy in two lines', async () => {
    const hangsUp = createServer(socket => socket.destroy());
    await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
    afterThisTest(() => hangsUp.close());
    const host = `127.0.0.1:${hangsUp.address().port}`;
    expect(await start({ DATABASE_URL: `postgres://earshot:secret@${host}/earshot` })).toEqual([
      1,
      expect.stringContaining(`PostgreSQL at ${host} cannot be used: `),
      expect.stringContaining('Start PostgreSQL 15 or later there, or set DATABASE_URL'),
    ]);
  });

  test('when PostgreSQL refuses the login, likewise', async () => {
    const url = Object.assign(new URL(rig.database.url), {
      username: 'earshot_nobody',
      password: 'x',
    });
    expect(await start({ DATABASE_URL: url.href })).toEqual([
      1,
      expect.stringContaining('refused the login'),
      expect.stringContaining('Put the right user and password'),
    ]);
  });
});

describe('an operator', () => {
  test('sets, lists and removes police numbers, which start empty and may be short codes', async () => {
    expect(await admin('police', 'list')).toEqual([0, 'No police numbers are set.']);
    expect(
      await admin('police', 'set', 'gb', '07700', '900999', '--source', 'Control room'),
    ).toEqual([0, 'Alarms in GB now text +447700900999.']);
    await admin('police', 'set', 'FR', '114', "--source=L'accord; du 3 mai");
    expect(await admin('police', 'remove', 'GB')).toEqual([0, 'Alarms in GB now text no police.']);
    expect(await admin('police', 'list')).toEqual([0, "FR\t114\tL'accord; du 3 mai"]);
  });

  test.each([
    ['police set GB 999', 'Say with --source who agreed to take these texts.'],
    ['police set GB soon --source x', '"soon" is neither a phone number nor a short code.'],
    ['police set UK 999 --source x', 'The region must be a country code, such as GB.'],
    ['constructor', 'Usage: npm run admin -- <command>'],
  ])('who types "%s" is told what is wrong', async (line, sentence) => {
    expect((await admin(...line.split(' '))).slice(0, 2)).toEqual([1, sentence]);
  });

  test('releases a button whose owner has gone', async () => {
    await admin('police', 'list');
    await seedOwners(rig.db, 2);
    expect((await admin('button', 'release', 'b000-0000-0001'))[0]).toBe(0);
    expect(await rig.db.selectFrom('buttons').select('id').execute()).toEqual([
      { id: buttonOf(2) },
    ]);
  });

  test.each([
    ['by Notepad', '\uFEFFDATABASE_URL=URL\r\nPORT=1\r\n'],
    [
      'by hand',
      'Our settings\n  \n\texport DATABASE_URL = "URL"  # the school’s\n# DATABASE_URL=old',
    ],
  ])('has .env read when it was saved %s', async (_, dotEnv) => {
    expect(
      (await run('admin.js', dotEnv.replace(/\bURL/, rig.database.url), ['police', 'list']))[0],
    ).toBe(0);
  });
});
