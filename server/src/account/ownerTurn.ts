import { sql, type Selectable } from 'kysely';
import type { Database } from '../core/database';
import { Refusal, found, tryLater } from '../core/refusal';
import type { UsersTable } from '../core/tables';

export type Owner = Selectable<UsersTable>;

/**
 * A transaction that has one account to itself. Frames take no lock while they are judged: they are
 * saved only if the account's revision is still the one they read, and this raises it.
 */
export const inOwnerTurn = <Result>(
  pool: Database,
  ownerId: string,
  work: (db: Database, owner: Owner) => Promise<Result>,
): Promise<Result> =>
  pool.transaction().execute(async db => {
    const owner = await db
      .updateTable('users')
      .set({ revision: sql`revision + 1` })
      .where('id', '=', ownerId)
      .returningAll()
      .executeTakeFirst();
    return work(db, found(owner, 'account'));
  });

const openAlarms = (db: Database, ownerId: string): Promise<{ hiddenAt: Date | null }[]> =>
  db
    .selectFrom('incidents')
    .select('hiddenAt')
    .where('ownerId', '=', ownerId)
    .where('closedAt', 'is', null)
    .where('source', '<>', 'drill')
    .execute();

/** Whoever holds the phone during an alarm may not be its owner. */
export const refuseDuringAlarm = async (db: Database, ownerId: string): Promise<void> => {
  const alarms = await openAlarms(db, ownerId);
  if (alarms.some(({ hiddenAt }) => hiddenAt === null)) {
    throw new Refusal('alarm_open', 'You cannot do that while an alarm is on.');
  }
  // An alarm that the duress PIN hid must not give itself away.
  if (alarms.length > 0) throw tryLater();
};

export const refuseUnderDuress = async (db: Database, ownerId: string): Promise<void> => {
  if ((await openAlarms(db, ownerId)).some(({ hiddenAt }) => hiddenAt !== null)) throw tryLater();
};
