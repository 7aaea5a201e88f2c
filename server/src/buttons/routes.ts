import {
  buttonChangeSchema,
  buttonIdSchema,
  buttonSchema,
  newButtonSchema,
  pinProofSchema,
} from '@earshot/protocol';
import { z } from 'zod';
import type { Routes } from '../core/context';
import { changeButton, registerButton, removeButton } from './ownership';
import { listButtons, readButton } from './queries';

export const buttonRoutes: Routes = (api, context) => {
  const { db } = context;
  const one = { params: z.object({ id: buttonIdSchema }), response: { 200: buttonSchema } };

  api.get('/buttons', { schema: { response: { 200: buttonSchema.array() } } }, ({ caller }) =>
    listButtons(db, caller.userId),
  );

  api.post(
    '/buttons',
    { schema: { body: newButtonSchema, response: { 201: buttonSchema } } },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await registerButton(context, caller.userId, body)),
  );

  api.get('/buttons/:id', { schema: one }, ({ caller, params }) =>
    readButton(db, caller.userId, params.id),
  );

  api.route({
    method: ['PATCH', 'PUT'],
    url: '/buttons/:id',
    schema: { ...one, body: buttonChangeSchema },
    handler: ({ caller, params, body }) => changeButton(db, caller.userId, params.id, body),
  });

  api.delete(
    '/buttons/:id',
    { schema: { params: one.params, body: pinProofSchema } },
    ({ caller, params, body }, reply) =>
      reply.noContentAfter(removeButton(context, caller.userId, params.id, body.pinHash)),
  );
};
