import { SECOND } from '@earshot/protocol';
import { z } from 'zod';
import type { Api } from './context';
import type { Loop } from './loop';
import { Refusal } from './refusal';

const TOLERATED_LATENESS = 15 * SECOND;

export const healthRoutes = (api: Api, loop: Loop): void => {
  const config = { isPublic: true };

  api.get(
    '/health',
    { config, schema: { response: { 200: z.object({ status: z.literal('ok') }) } } },
    async () => {
      if ((await loop.lateness()) > TOLERATED_LATENESS) {
        throw new Refusal('try_later', 'A deadline is over 15 seconds late.');
      }
      return { status: 'ok' as const };
    },
  );

  // Phones test their connection here, and not on a third party's host.
  api.get('/health/reachable', { config }, (_, reply) => reply.status(204).send());
};
