import { parse } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';
import { DatabaseTrouble, explainConnectionFailure } from './database';
import { Refusal } from './refusal';
import { SetupError } from './settings';

/** Not Node's own reader, which on Node 20 loses the line after one that holds only spaces. */
export const loadDotEnv = (): void => {
  if (!existsSync('.env')) return;
  const text = readFileSync('.env', 'utf8');
  // A password cut short at the # would first be noticed when an alarm's texts are refused.
  const unclear = /^\s*(?:export\s+)?(\w+)[ \t]*=[ \t]*(?:[^\s"'#][^\s#]*)?#\S/m.exec(text)?.[1];
  if (unclear) throw new SetupError(`${unclear} in .env holds a #. Put its value in quotes.`);
  for (const [name, value] of Object.entries(parse(text))) process.env[name] ??= value;
};

const explain = (error: unknown): unknown => {
  if (error instanceof SetupError || error instanceof Refusal) return error.message;
  if (error instanceof DatabaseTrouble && process.env.DATABASE_URL) {
    return explainConnectionFailure(process.env.DATABASE_URL, error);
  }
  const { code, port } = error as { code?: string; port?: number };
  return code === 'EADDRINUSE' ? `Port ${port} is in use. Free it, or set PORT.` : error;
};

/** Runs an entry point, so that a mistake in the set-up ends it with a sentence. */
export const runCommand = (main: () => Promise<void>): void => {
  Promise.resolve()
    .then(loadDotEnv)
    .then(main)
    .catch((error: unknown) => {
      console.error(explain(error));
      process.exit(1);
    });
};
