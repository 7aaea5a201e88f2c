import {
  incidentPageSchema,
  incidentSchema,
  incidentSummarySchema,
  liveLinkSchema,
  pinProofSchema,
  pressCancelSchema,
} from '@earshot/protocol';
import { z } from 'zod';
import type { Routes } from '../core/context';
import { idParams, notFound } from '../core/refusal';
import { isSameSecret } from '../core/secrets';
import { checkPinAndReveal } from './duress';
import { deleteIncident, shareLiveLink, startDrill } from './ownerActions';
import { listIncidents, readIncident } from './ownerView';
import { cancelPresses, closeAsOwner } from './takeBack';
import { hearTextReply } from './textReplies';

export const incidentRoutes: Routes = (api, context) => {
  const response = { 200: incidentSchema };

  api.get(
    '/incidents',
    {
      schema: { querystring: incidentPageSchema, response: { 200: incidentSummarySchema.array() } },
    },
    ({ caller, query }) => listIncidents(context, caller.userId, query),
  );

  api.get('/incidents/:id', { schema: { params: idParams, response } }, ({ caller, params }) =>
    readIncident(context, caller.userId, params.id),
  );

  const endings = [
    { action: 'cancel', ending: 'cancelled', body: pinProofSchema },
    { action: 'resolve', ending: 'resolved', body: pinProofSchema.partial().nullish() },
  ] as const;
  for (const { action, ending, body } of endings) {
    api.post(
      `/incidents/:id/${action}`,
      { schema: { params: idParams, body, response } },
      async ({ caller: { userId: ownerId }, params: { id }, body: proof }) => {
        await closeAsOwner(context, { ownerId, id, ending, pinHash: proof?.pinHash });
        return readIncident(context, ownerId, id);
      },
    );
  }

  api.post(
    '/presses/cancel',
    { schema: { body: pressCancelSchema, response } },
    async ({ caller: { userId }, body }) =>
      readIncident(context, userId, await cancelPresses(context, userId, body)),
  );

  api.post(
    '/incidents/:id/link',
    { schema: { params: idParams, response: { 200: liveLinkSchema } } },
    async ({ caller, params }) => ({ url: await shareLiveLink(context, caller.userId, params.id) }),
  );

  api.delete(
    '/incidents/:id',
    { schema: { params: idParams, body: pinProofSchema } },
    ({ caller, params, body }, reply) =>
      reply.noContentAfter(deleteIncident(context, caller.userId, params.id, body.pinHash)),
  );

  api.post('/drills', { schema: { response } }, async ({ caller: { userId } }) =>
    readIncident(context, userId, await startDrill(context, userId)),
  );

  api.post('/me/pin-check', { schema: { body: pinProofSchema } }, ({ caller, body }, reply) =>
    reply.noContentAfter(checkPinAndReveal(context, caller.userId, body.pinHash)),
  );

  api.get(
    '/sms/replies',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Kannel forwards a reply to a text',
        querystring: z.object({
          secret: z.string().catch(''),
          from: z.string().catch(''),
          text: z.string().catch(''),
        }),
      },
    },
    async ({ query }, reply) => {
      if (!isSameSecret(query.secret, context.settings.SMS_REPLY_SECRET)) throw notFound('address');
      await hearTextReply(context, query.from, query.text);
      return reply.type('text/plain').send('');
    },
  );
};
