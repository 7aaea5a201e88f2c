import type { PressCancel } from '@earshot/protocol';
import { inOwnerTurn } from '../account/ownerTurn';
import { identifyPin } from '../account/pin';
import type { Context } from '../core/context';
import { Refusal, found } from '../core/refusal';
import { fromPhoneClock } from '../core/time';
import { closeIncident } from './closing';
import { hideIncident } from './duress';
import { loadFiles, saveFiles } from './incidentFile';
import { hasLaterPress, incidentOfPresses, lockIncident, type TypedPin } from './queries';

interface CloseRequest {
  ownerId: string;
  id: string;
  ending: 'cancelled' | 'resolved';
  pinHash?: string;
  /** For a PIN that was typed before it could be sent. */
  typed?: TypedPin;
}

export const closeAsOwner = async (context: Context, request: CloseRequest): Promise<void> => {
  const { ownerId, id, ending, pinHash, typed } = request;
  await lockIncident(context.db, ownerId, id);
  const pin = pinHash === undefined ? null : await identifyPin(context, ownerId, pinHash);

  await inOwnerTurn(context.db, ownerId, async db => {
    await lockIncident(db, ownerId, id);
    const file = found((await loadFiles(context, db, [id]))[0], 'alarm');
    if (file.closedAt || file.hiddenAt) {
      // Repeating a request whose reply was lost is no error.
      if (!pin || file.pinAt) return;
      throw new Refusal('conflict', 'This alarm has already ended.');
    }
    if (ending === 'resolved' && file.state === 'pending') {
      throw new Refusal('conflict', 'Nobody has been told yet. Cancel with your PIN.');
    }
    if (typed && (await hasLaterPress(db, id, typed))) {
      throw new Refusal('pressed_again', 'It was pressed again after the PIN, so the alarm is on.');
    }

    const pinAt = typed?.at ?? file.now;
    const tellsNobody = file.coverForId !== null || file.source === 'drill';
    if (pin === 'duress' && !tellsNobody) hideIncident(file, ending, pinAt);
    else await closeIncident(db, file, ending, pin && pinAt);
    await saveFiles(db, [file]);
  });
};

/** Gives the id of the incident. */
export const cancelPresses = async (
  context: Context,
  ownerId: string,
  { presses, pinHash, typedAt, sentAt }: PressCancel,
): Promise<string> => {
  const id = await incidentOfPresses(context.db, ownerId, presses);
  const typed = { presses, at: fromPhoneClock(typedAt, sentAt, context.now()) };
  await closeAsOwner(context, { ownerId, id, ending: 'cancelled', pinHash, typed });
  return id;
};
