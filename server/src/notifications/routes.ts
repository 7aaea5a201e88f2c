import { z } from 'zod';
import type { Routes } from '../core/context';
import { found } from '../core/refusal';
import { KANNEL_RECEIPTS, RECEIPT_PATH } from '../sms/kannelSender';
import { recordOutcomes } from './outcomes';
import { readReceiptToken } from './receiptToken';

export const receiptRoutes: Routes = (api, context) => {
  api.get(
    `${RECEIPT_PATH}/:token`,
    {
      config: { isPublic: true },
      schema: {
        summary: 'Kannel reports what became of a text',
        params: z.object({ token: z.string() }),
        querystring: z.object({ status: z.string() }),
      },
    },
    async ({ params, query }, reply) => {
      const attempt = found(readReceiptToken(context.settings, params.token), 'text');
      const outcome = KANNEL_RECEIPTS.get(query.status);
      if (outcome) {
        await recordOutcomes(context.db, [{ ...attempt, outcome }], context.now());
        context.metrics.sends.inc({ lane: 'receipt', outcome });
      }
      return reply.send();
    },
  );
};
