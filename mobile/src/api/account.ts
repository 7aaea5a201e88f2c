import {
  accountSchema,
  signedInPhoneSchema,
  type Account,
  type AccountChange,
  type PinChange,
  type PinReset,
  type SignedInPhone,
} from '@earshot/protocol';
import { noContent, type Call, type Resource } from './client';
import { openIncidents } from './incidents';
import { deleteWithPin } from './withPin';

export const myAccount: Resource<Account> = { path: '/me', reply: accountSchema };

export const myPhones: Resource<SignedInPhone[]> = {
  path: '/me/phones',
  reply: signedInPhoneSchema.array(),
};

const changes = [myAccount];

export const changeAccount = (body: AccountChange): Call<Account> => ({
  ...myAccount,
  method: 'PATCH',
  body,
  changes,
});

export const deleteAccount = (pinHash: string): Call<void> => deleteWithPin('/me', pinHash);

export const savePin = (kind: 'pin' | 'duress-pin', body: PinChange): Call<void> => ({
  method: 'PUT',
  path: `/me/${kind}`,
  body,
  changes,
  ...noContent,
});

export const removeDuressPin = (pinHash: string): Call<void> =>
  deleteWithPin('/me/duress-pin', pinHash);

/** The real PIN also brings back an alarm that the duress PIN hid. */
export const checkPin = (pinHash: string): Call<void> => ({
  method: 'POST',
  path: '/me/pin-check',
  body: { pinHash },
  changes: [openIncidents],
  ...noContent,
});

export const startPinReset = (body: PinReset): Call<void> => ({
  method: 'POST',
  path: '/me/pin-reset',
  body,
  changes,
  ...noContent,
});

export const stopPinReset = (pinHash: string): Call<void> =>
  deleteWithPin('/me/pin-reset', pinHash, changes);

export const signOtherPhoneOut = (id: string, pinHash: string): Call<void> =>
  deleteWithPin(`/me/phones/${id}`, pinHash, [myPhones]);
