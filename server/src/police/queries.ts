import type { Database } from '../core/database';
import type { Tables } from '../core/tables';

type PoliceNumber = Tables['policeNumbers'];

export const listPoliceNumbers = (db: Database): Promise<PoliceNumber[]> =>
  db.selectFrom('policeNumbers').selectAll().orderBy('regionCode').execute();

export const setPoliceNumber = async (db: Database, number: PoliceNumber): Promise<void> => {
  await db
    .insertInto('policeNumbers')
    .values(number)
    .onConflict(conflict => conflict.column('regionCode').doUpdateSet(number))
    .execute();
};

export const removePoliceNumber = async (db: Database, regionCode: string): Promise<boolean> => {
  const { numDeletedRows } = await db
    .deleteFrom('policeNumbers')
    .where('regionCode', '=', regionCode)
    .executeTakeFirst();
  return numDeletedRows > 0;
};
