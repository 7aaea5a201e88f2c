import { buttonIdSchema, regionCodeSchema, toE164 } from '@earshot/protocol';
import { parseArgs } from 'node:util';
import type { ZodType } from 'zod';
import { releaseButton } from './buttons/ownership';
import { runCommand } from './core/command';
import { connectDatabase, type Database } from './core/database';
import { SetupError, databaseSettingsSchema, readSettings } from './core/settings';
import { migrateAt } from './migrations';
import { listPoliceNumbers, removePoliceNumber, setPoliceNumber } from './police/queries';

const USAGE = `Usage: npm run admin -- <command>
  police set <region> <number> --source "who agreed, and when"
  police list
  police remove <region>
  button release <button ID>`;

const read = (schema: ZodType<string>, typed: string | undefined): string => {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new SetupError(`${error.issues[0]?.message}\n${USAGE}`);
  return data;
};

/** Only police may have a short code. */
const policeNumber = (typed: string, regionCode: string): string => {
  const digits = typed.replace(/[\s-]/g, '');
  const number = /^\d{3,6}$/.test(digits) ? digits : toE164(typed, regionCode);
  if (!number) throw new SetupError(`"${typed}" is neither a phone number nor a short code.`);
  return number;
};

type Command = (db: Database, words: string[], source: string) => Promise<string>;

const COMMANDS: Record<string, Command> = {
  async 'police set'(db, [region, ...number], source) {
    const regionCode = read(regionCodeSchema, region);
    const smsNumber = policeNumber(number.join(' '), regionCode);
    if (!source) throw new SetupError('Say with --source who agreed to take these texts.');
    await setPoliceNumber(db, { regionCode, smsNumber, source });
    return `Alarms in ${regionCode} now text ${smsNumber}.`;
  },
  async 'police list'(db) {
    const lines = (await listPoliceNumbers(db)).map(row => Object.values(row).join('\t'));
    return lines.join('\n') || 'No police numbers are set.';
  },
  async 'police remove'(db, [region]) {
    const regionCode = read(regionCodeSchema, region);
    if (await removePoliceNumber(db, regionCode))
      return `Alarms in ${regionCode} now text no police.`;
    throw new SetupError(`${regionCode} has no police number.`);
  },
  async 'button release'(db, id) {
    await releaseButton(db, read(buttonIdSchema, id.join('')));
    return 'The button can now be registered by a new owner.';
  },
};

runCommand(async () => {
  const { positionals, values } = parseArgs({
    options: { source: { type: 'string' } },
    strict: false,
  });
  const [subject, verb, ...words] = positionals;
  const command = COMMANDS[`${subject} ${verb}`.toLowerCase()];
  if (!command) throw new SetupError(USAGE);
  const { DATABASE_URL } = readSettings(databaseSettingsSchema, process.env);
  await migrateAt(DATABASE_URL);
  const db = connectDatabase(DATABASE_URL);
  const source = typeof values.source === 'string' ? values.source.trim() : '';
  console.log(await command(db, words, source));
  await db.destroy();
});
