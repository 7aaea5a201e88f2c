import { Migrator, sql, type Migration } from 'kysely';
import { FOR_BULK_WORK, connectDatabase, type Database } from '../core/database';
import { accounts } from './001-accounts';
import { incidents } from './002-incidents';
import { outbox } from './003-outbox';
import { helpers } from './004-helpers';
import { places } from './005-places';

const forwardOnly = (statements: string): Migration => ({
  up: async db => void (await sql.raw(statements).execute(db)),
});

const migrations = {
  '001-accounts': forwardOnly(accounts),
  '002-incidents': forwardOnly(incidents),
  '003-outbox': forwardOnly(outbox),
  '004-helpers': forwardOnly(helpers),
  '005-places': forwardOnly(places),
};

/** Kysely holds a lock meanwhile, so several servers can start at once. */
export const migrate = async (db: Database, bookkeepingTable = 'migrations'): Promise<void> => {
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => migrations },
    migrationTableName: bookkeepingTable,
    migrationLockTableName: `${bookkeepingTable}_lock`,
  }).migrateToLatest();
  if (error) throw error;
};

/** On a connection of its own, since a migration may take longer than any other query should. */
export const migrateAt = async (url: string): Promise<void> => {
  const db = connectDatabase(url, FOR_BULK_WORK);
  await migrate(db).finally(() => db.destroy());
};
