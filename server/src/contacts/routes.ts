import {
  contactInputSchema,
  contactOrderSchema,
  contactSchema,
  invitationSchema,
  issuedCodeSchema,
  linkedOwnerSchema,
  redemptionSchema,
} from '@earshot/protocol';
import type { Routes } from '../core/context';
import { idParams } from '../core/refusal';
import { invite, listLinkedOwners, redeemInvitation, unlink } from './appLinks';
import { addContact, changeContact, removeContact, reorderContacts } from './contactList';
import { listContacts, readContact } from './queries';

export const contactRoutes: Routes = (api, context) => {
  const { db } = context;
  const all = { response: { 200: contactSchema.array() } };
  const one = { params: idParams, response: { 200: contactSchema } };

  api.get('/contacts', { schema: all }, ({ caller }) => listContacts(db, caller.userId));

  api.post(
    '/contacts',
    { schema: { body: contactInputSchema, response: { 201: contactSchema } } },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await addContact(context, caller.userId, body)),
  );

  api.put('/contacts/order', { schema: { ...all, body: contactOrderSchema } }, ({ caller, body }) =>
    reorderContacts(db, caller.userId, body.ids),
  );

  api.get('/contacts/:id', { schema: one }, ({ caller, params }) =>
    readContact(db, caller.userId, params.id),
  );

  api.route({
    method: ['PATCH', 'PUT'],
    url: '/contacts/:id',
    schema: { ...one, body: contactInputSchema.partial() },
    handler: ({ caller, params, body }) => changeContact(context, caller.userId, params.id, body),
  });

  api.delete('/contacts/:id', { schema: { params: idParams } }, ({ caller, params }, reply) =>
    reply.noContentAfter(removeContact(db, caller.userId, params.id)),
  );

  api.post(
    '/invitations',
    { schema: { body: invitationSchema, response: { 200: issuedCodeSchema } } },
    ({ caller, body }) => invite(context, caller.userId, body.phoneE164),
  );

  api.post(
    '/links',
    { schema: { body: redemptionSchema, response: { 200: linkedOwnerSchema } } },
    ({ caller, body }) => redeemInvitation(context, caller.userId, body.code),
  );

  api.get('/links', { schema: { response: { 200: linkedOwnerSchema.array() } } }, ({ caller }) =>
    listLinkedOwners(db, caller.userId),
  );

  api.delete('/links/:id', { schema: { params: idParams } }, ({ caller, params }, reply) =>
    reply.noContentAfter(unlink(db, caller.userId, params.id)),
  );
};
