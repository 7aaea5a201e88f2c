import {
  LIMITS,
  assigneeProblem,
  type ButtonChange,
  type NewButton,
  type PanicButton,
} from '@earshot/protocol';
import { inOwnerTurn, refuseDuringAlarm } from '../account/ownerTurn';
import { requireRealPin } from '../account/pin';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import { Refusal, found } from '../core/refusal';
import { listButtons, readButton } from './queries';

const checkAssignee = (button: ButtonChange): void => {
  const problem = assigneeProblem(button);
  if (problem) throw new Refusal('invalid', problem, 'assigneeLabel');
};

/** Registering one's own button again succeeds, since the first reply may have been lost. */
export const registerButton = (
  context: Context,
  ownerId: string,
  { id, name, assigneeLabel = '', carriedByOwner = true, askHelpers = carriedByOwner }: NewButton,
): Promise<PanicButton> =>
  inOwnerTurn(context.db, ownerId, async db => {
    const details = { name, assigneeLabel, carriedByOwner, askHelpers };
    checkAssignee(details);
    const saved = await db
      .insertInto('buttons')
      .values({ id, ownerId, ...details, registeredAt: context.now() })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(details).where('buttons.ownerId', '=', ownerId),
      )
      .returning('id')
      .executeTakeFirst();
    if (!saved) throw new Refusal('already_registered', 'Already registered', 'id');
    if ((await listButtons(db, ownerId)).length > LIMITS.buttons) {
      throw new Refusal('limit_reached', `You can have up to ${LIMITS.buttons} buttons.`);
    }
    return readButton(db, ownerId, id);
  });

export const changeButton = (
  pool: Database,
  ownerId: string,
  id: string,
  change: ButtonChange,
): Promise<PanicButton> =>
  inOwnerTurn(pool, ownerId, async db => {
    const button = await readButton(db, ownerId, id);
    // Strangers are called to someone else's button only after a choice made for that person.
    const isHandedOn = button.carriedByOwner && change.carriedByOwner === false;
    const details = { askHelpers: button.askHelpers && !isHandedOn, ...change };
    checkAssignee({ ...button, ...details });
    await db.updateTable('buttons').set(details).where('id', '=', id).execute();
    return { ...button, ...details };
  });

/** Frees the ID for a new owner. Its incidents stay with the old one. */
export const releaseButton = async (pool: Database, id: string): Promise<void> => {
  const button = pool.selectFrom('buttons').select('ownerId').where('id', '=', id);
  const { ownerId } = found(await button.executeTakeFirst(), 'button');
  await inOwnerTurn(pool, ownerId, async db => {
    await refuseDuringAlarm(db, ownerId);
    await db.deleteFrom('buttons').where('id', '=', id).where('ownerId', '=', ownerId).execute();
  });
};

export const removeButton = async (
  context: Context,
  ownerId: string,
  id: string,
  pinHash: string,
): Promise<void> => {
  await readButton(context.db, ownerId, id);
  await requireRealPin(context, ownerId, pinHash);
  await releaseButton(context.db, id);
};
