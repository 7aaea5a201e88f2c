import {
  framesPostSchema,
  incidentSchema,
  ownPositionSchema,
  positionReceivedSchema,
  receivedSchema,
  sosSchema,
} from '@earshot/protocol';
import type { Routes } from '../core/context';
import { readIncident } from '../incidents/ownerView';
import { incidentOfPresses } from '../incidents/queries';
import { hearFrames, hearOwnPosition, hearSos } from './hear';
import { createPostLimit } from './postLimit';

export const frameRoutes: Routes = (api, context) => {
  const countPost = createPostLimit(context);
  const config = { wakesLoopItself: true };

  api.post(
    '/frames',
    {
      config,
      schema: {
        description: 'The reply never tells whether a button exists or is in alarm.',
        body: framesPostSchema,
        response: { 202: receivedSchema },
      },
    },
    async ({ caller, body }, reply) => {
      await countPost(caller.userId);
      await hearFrames(context, caller.userId, body);
      return reply.status(202).send({ received: body.sightings.length });
    },
  );

  api.post(
    '/sos',
    { config, schema: { body: sosSchema, response: { 200: incidentSchema } } },
    async ({ caller: { userId }, body }) => {
      const key = await hearSos(context, userId, body);
      return readIncident(context, userId, await incidentOfPresses(context.db, userId, [key]));
    },
  );

  api.post(
    '/positions',
    { config, schema: { body: ownPositionSchema, response: { 202: positionReceivedSchema } } },
    async ({ caller, body }, reply) => {
      await countPost(caller.userId);
      const wantsPosition = await hearOwnPosition(context, caller.userId, body);
      return reply.status(202).send({ received: 1, wantsPosition });
    },
  );
};
