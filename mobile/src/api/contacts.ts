import { contactSchema, type Contact, type ContactInput } from '@earshot/protocol';
import { noContent, type Call, type Resource } from './client';

export const myContacts: Resource<Contact[]> = {
  path: '/contacts',
  reply: contactSchema.array(),
  isLive: true,
};

const changes = [myContacts];

export const saveContact = (id: string | undefined, body: ContactInput): Call<Contact> => ({
  method: id ? 'PATCH' : 'POST',
  path: id ? `/contacts/${id}` : '/contacts',
  body,
  reply: contactSchema,
  changes,
});

export const removeContact = (id: string): Call<void> => ({
  method: 'DELETE',
  path: `/contacts/${id}`,
  changes,
  ...noContent,
});

export const orderContacts = (ids: string[]): Call<Contact[]> => ({
  method: 'PUT',
  path: '/contacts/order',
  body: { ids },
  reply: myContacts.reply,
});
