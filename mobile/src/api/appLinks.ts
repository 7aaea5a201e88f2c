import {
  issuedCodeSchema,
  linkedOwnerSchema,
  type IssuedCode,
  type LinkedOwner,
} from '@earshot/protocol';
import { noContent, type Call, type Resource } from './client';
import { myContacts } from './contacts';
import { myPlaces } from './places';

export const linkedOwners: Resource<LinkedOwner[]> = {
  path: '/links',
  reply: linkedOwnerSchema.array(),
};

export const createInvitation = (phoneE164: string): Call<IssuedCode> => ({
  method: 'POST',
  path: '/invitations',
  body: { phoneE164 },
  reply: issuedCodeSchema,
});

export const redeemInvitation = (code: string): Call<LinkedOwner> => ({
  method: 'POST',
  path: '/links',
  body: { code },
  reply: linkedOwnerSchema,
  changes: [linkedOwners],
});

export const unlink = (id: string): Call<void> => ({
  method: 'DELETE',
  path: `/links/${id}`,
  changes: [linkedOwners, myContacts, myPlaces],
  ...noContent,
});
