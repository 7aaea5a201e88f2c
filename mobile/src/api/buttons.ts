import { buttonSchema, type NewButton, type PanicButton } from '@earshot/protocol';
import type { Call, Resource } from './client';
import { deleteWithPin } from './withPin';

export const myButtons: Resource<PanicButton[]> = {
  path: '/buttons',
  reply: buttonSchema.array(),
  isLive: true,
};

/** Registering one's own button again changes it. */
export const saveButton = (body: NewButton): Call<PanicButton> => ({
  method: 'POST',
  path: '/buttons',
  body,
  reply: buttonSchema,
  changes: [myButtons],
});

export const removeButton = (id: string, pinHash: string): Call<void> =>
  deleteWithPin(`/buttons/${id}`, pinHash, [myButtons]);
