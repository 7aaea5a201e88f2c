import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { loadDotEnv } from '../../server/src/core/command';
import { connectDatabase, DatabaseTrouble, type Sql } from '../../server/src/core/database';

const NO_SUCH_DATABASE = '3D000';

/** Also puts the default into the environment, where a failure to connect is explained from. */
export const localDatabaseUrl = (): string => {
  loadDotEnv();
  return (process.env.DATABASE_URL ||= 'postgres://postgres:postgres@localhost:5432/earshot');
};

const withName = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: name }).href;

const runAt = async (url: string, statement: Sql): Promise<void> => {
  const db = connectDatabase(url, { max: 1, query_timeout: 0 }).withoutPlugins();
  await statement.execute(db).finally(() => db.destroy());
};

export const createDatabaseIfMissing = async (url: string): Promise<void> => {
  try {
    await runAt(url, sql`select`);
  } catch (error) {
    const cause = error instanceof DatabaseTrouble && (error.cause as NodeJS.ErrnoException);
    if (!cause || cause.code !== NO_SUCH_DATABASE) throw error;
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await runAt(withName(url, 'postgres'), sql`create database ${sql.id(name)}`);
  }
};

export interface ThrowAwayDatabase {
  url: string;
  cutConnections(): Promise<void>;
  allowConnections(isAllowed: boolean): Promise<void>;
  drop(): Promise<void>;
}

/** An empty database beside the one in DATABASE_URL. */
export const createThrowAwayDatabase = async (): Promise<ThrowAwayDatabase> => {
  const home = localDatabaseUrl();
  const name = `earshot_scratch_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(home);
  await runAt(home, sql`create database ${sql.id(name)}`);
  return {
    url: withName(home, name),
    cutConnections: () =>
      runAt(
        home,
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name} and usename = user`,
      ),
    allowConnections: isAllowed =>
      runAt(home, sql`alter database ${sql.id(name)} allow_connections ${sql.lit(isAllowed)}`),
    drop: () => runAt(home, sql`drop database if exists ${sql.id(name)} with (force)`),
  };
};
