import { existsSync } from 'node:fs';
import { DatabaseTrouble, explainConnectionFailure } from './database';
import { Refusal } from './refusal';
import { SetupError } from './settings';

export const loadDotEnv = (): void => {
  if (existsSync('.env')) process.loadEnvFile();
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
  loadDotEnv();
  main().catch((error: unknown) => {
    console.error(explain(error));
    process.exit(1);
  });
};
