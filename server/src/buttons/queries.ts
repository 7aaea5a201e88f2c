import type { PanicButton } from '@earshot/protocol';
import type { Selectable } from 'kysely';
import type { Database } from '../core/database';
import { found } from '../core/refusal';
import type { ButtonsTable } from '../core/tables';

const toButton = (row: Selectable<ButtonsTable>): PanicButton => ({
  ...row,
  lastHeardAt: row.lastHeardAt?.toISOString() ?? null,
  lastTestAt: row.lastTestAt?.toISOString() ?? null,
  registeredAt: row.registeredAt.toISOString(),
});

export const listButtons = async (db: Database, ownerId: string): Promise<PanicButton[]> => {
  const rows = await db
    .selectFrom('buttons')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('registeredAt')
    .orderBy('id')
    .execute();
  return rows.map(toButton);
};

export const readButton = async (db: Database, ownerId: string, id: string): Promise<PanicButton> =>
  found(
    (await listButtons(db, ownerId)).find(button => button.id === id),
    'button',
  );
