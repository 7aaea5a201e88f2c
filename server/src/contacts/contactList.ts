import { CONTACT_LIMIT_MESSAGE, LIMITS, type Contact, type ContactInput } from '@earshot/protocol';
import { sql } from 'kysely';
import { inOwnerTurn, refuseDuringAlarm, refuseUnderDuress } from '../account/ownerTurn';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import { Refusal } from '../core/refusal';
import { dropUnusedLinks } from './appLinks';
import { numberFor } from './numberFor';
import { listContacts, readContact } from './queries';

export const addContact = (
  context: Context,
  ownerId: string,
  input: ContactInput,
): Promise<Contact> =>
  inOwnerTurn(context.db, ownerId, async (db, owner) => {
    // The new contact would be alerted, and could be the very person who forced the cancel.
    await refuseUnderDuress(db, ownerId);
    const others = await listContacts(db, ownerId);
    if (others.length >= LIMITS.contacts) throw new Refusal('limit_reached', CONTACT_LIMIT_MESSAGE);
    const { id } = await db
      .insertInto('contacts')
      .values({
        ownerId,
        name: input.name,
        phone: numberFor(context.settings, owner, input.phoneE164, others),
        isOwnNumber: input.isOwnNumber,
        position: sql`(select coalesce(max(position), 0) + 1 from contacts where owner_id = ${ownerId})`,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .updateTable('incidents')
      .set({ reviewAt: context.now() })
      .where('ownerId', '=', ownerId)
      .where('closedAt', 'is', null)
      .execute();
    return readContact(db, ownerId, id);
  });

export const changeContact = (
  context: Context,
  ownerId: string,
  id: string,
  change: Partial<ContactInput>,
): Promise<Contact> =>
  inOwnerTurn(context.db, ownerId, async (db, owner) => {
    const { name, phoneE164, isOwnNumber } = { ...(await readContact(db, ownerId, id)), ...change };
    await refuseDuringAlarm(db, ownerId);
    const others = (await listContacts(db, ownerId)).filter(other => other.id !== id);
    const phone = numberFor(context.settings, owner, phoneE164, others);
    await db
      .updateTable('contacts')
      .set({ name, phone, isOwnNumber })
      .where('id', '=', id)
      .execute();
    await dropUnusedLinks(db, ownerId);
    return readContact(db, ownerId, id);
  });

export const removeContact = (pool: Database, ownerId: string, id: string): Promise<void> =>
  inOwnerTurn(pool, ownerId, async db => {
    await readContact(db, ownerId, id);
    await refuseDuringAlarm(db, ownerId);
    await db.deleteFrom('contacts').where('id', '=', id).execute();
    await dropUnusedLinks(db, ownerId);
  });

export const reorderContacts = (
  pool: Database,
  ownerId: string,
  ids: string[],
): Promise<Contact[]> =>
  inOwnerTurn(pool, ownerId, async db => {
    const contacts = await listContacts(db, ownerId);
    if (ids.length !== contacts.length || contacts.some(({ id }) => !ids.includes(id))) {
      throw new Refusal('conflict', 'The order must name each of your contacts once.', 'ids');
    }
    await db
      .updateTable('contacts')
      .set({ position: sql`array_position(${ids}::uuid[], id)` })
      .where('ownerId', '=', ownerId)
      .execute();
    return listContacts(db, ownerId);
  });
