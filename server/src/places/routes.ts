import {
  issuedCodeSchema,
  placeEventSchema,
  placeInputSchema,
  placeMatchSchema,
  placeSchema,
  receivedSchema,
} from '@earshot/protocol';
import { z } from 'zod';
import type { Routes } from '../core/context';
import { found, idParams } from '../core/refusal';
import { hearPlaceEvent } from './notices';
import { addPlace, changePlace, removePlace } from './placeList';
import { handPlacesTo, listPlaces, readPlace } from './queries';
import { readSharedPlace, sharePlace } from './sharing';

export const placeRoutes: Routes = (api, context) => {
  const { db } = context;
  const one = { params: idParams, response: { 200: placeSchema } };

  api.get('/places', { schema: { response: { 200: placeSchema.array() } } }, ({ caller }) =>
    listPlaces(db, caller.userId),
  );

  api.post(
    '/places',
    { schema: { body: placeInputSchema, response: { 201: placeSchema } } },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await addPlace(context, caller.userId, body)),
  );

  api.get('/places/:id', { schema: one }, ({ caller, params }) =>
    readPlace(db, caller.userId, params.id),
  );

  api.route({
    method: ['PATCH', 'PUT'],
    url: '/places/:id',
    schema: { ...one, description: 'Fields left out stay as they are.', body: placeInputSchema },
    async preValidation(request) {
      const { id } = found(idParams.safeParse(request.params).data, 'place');
      request.body = { ...(await readPlace(db, request.caller.userId, id)), ...request.body };
    },
    handler: ({ caller, params, body }) => changePlace(context, caller.userId, params.id, body),
  });

  api.delete('/places/:id', { schema: { params: idParams } }, ({ caller, params }, reply) =>
    reply.noContentAfter(removePlace(db, caller.userId, params.id)),
  );

  api.post(
    '/places/:id/events',
    { schema: { params: idParams, body: placeEventSchema, response: { 202: receivedSchema } } },
    async ({ caller, params, body }, reply) => {
      await hearPlaceEvent(context, caller, params.id, body);
      return reply.status(202).send({ received: 1 });
    },
  );

  api.post(
    '/places/:id/share',
    { schema: { params: idParams, response: { 200: issuedCodeSchema } } },
    ({ caller, params }) => sharePlace(context, caller.userId, params.id),
  );

  api.get(
    '/shared-places/:code',
    { schema: { params: z.object({ code: z.string() }), response: { 200: placeMatchSchema } } },
    ({ caller, params }) => readSharedPlace(context, caller.userId, params.code),
  );

  api.post('/me/places-phone', ({ caller }, reply) =>
    reply.noContentAfter(handPlacesTo(db, caller, context.now())),
  );
};
