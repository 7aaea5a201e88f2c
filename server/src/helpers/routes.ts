import { helpRequestSchema, helpResponseSchema, pointSchema } from '@earshot/protocol';
import type { Routes } from '../core/context';
import { idParams } from '../core/refusal';
import { hearProbeReply } from './probes';
import { listHelpRequests, readHelpRequest } from './queries';
import { respondToRequest, shareHelperPosition } from './responses';

export const helperRoutes: Routes = (api, context) => {
  const one = { params: idParams, response: { 200: helpRequestSchema } };
  const withPosition = { schema: { params: idParams, body: pointSchema } };

  // The reply is the same near or far, or it would help someone home in on the incident.
  api.post('/probes/:id/reply', withPosition, ({ caller, params, body }, reply) =>
    reply.noContentAfter(hearProbeReply(context, caller.userId, params.id, body)),
  );

  api.get(
    '/help-requests',
    { schema: { response: { 200: helpRequestSchema.array() } } },
    async ({ caller }) =>
      (await listHelpRequests(context, caller.userId)).filter(({ needed }) => needed),
  );

  api.get('/help-requests/:id', { schema: one }, ({ caller, params }) =>
    readHelpRequest(context, caller.userId, params.id),
  );

  api.post(
    '/help-requests/:id/response',
    { schema: { ...one, body: helpResponseSchema } },
    async ({ caller, params, body }) => {
      await respondToRequest(context, caller.userId, params.id, body);
      return readHelpRequest(context, caller.userId, params.id);
    },
  );

  api.post('/help-requests/:id/position', withPosition, ({ caller, params, body }, reply) =>
    reply.noContentAfter(shareHelperPosition(context.db, caller.userId, params.id, body)),
  );
};
