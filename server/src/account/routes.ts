import {
  accountChangeSchema,
  accountSchema,
  pinChangeSchema,
  pinProofSchema,
  pinResetSchema,
  signedInPhoneSchema,
} from '@earshot/protocol';
import { listPhones, signPhoneOut } from '../auth/signIns';
import type { Routes } from '../core/context';
import { found, idParams } from '../core/refusal';
import { deleteAccount } from './deleteAccount';
import { changePin, removeDuressPin, requireRealPin } from './pin';
import { requestPinReset, stopPinReset } from './pinReset';
import { changeAccount, readAccount } from './queries';

export const accountRoutes: Routes = (api, context) => {
  const { db } = context;
  const response = { 200: accountSchema };
  const withPin = { schema: { body: pinProofSchema } };

  api.get('/me', { schema: { response } }, ({ caller }) => readAccount(db, caller));

  api.patch(
    '/me',
    { schema: { body: accountChangeSchema, response } },
    async ({ caller, body }) => {
      await changeAccount(db, caller.userId, body);
      if (body.helperOptIn !== undefined) await context.push.accountChanged(caller.userId);
      return readAccount(db, caller);
    },
  );

  api.delete('/me', withPin, ({ caller, body }, reply) =>
    reply.noContentAfter(deleteAccount(context, caller.userId, body.pinHash)),
  );

  api.put('/me/pin', { schema: { body: pinChangeSchema } }, ({ caller, body }, reply) =>
    reply.noContentAfter(changePin(context, caller.userId, 'real', body)),
  );

  api.put('/me/duress-pin', { schema: { body: pinChangeSchema } }, ({ caller, body }, reply) =>
    reply.noContentAfter(changePin(context, caller.userId, 'duress', body)),
  );

  api.delete('/me/duress-pin', withPin, ({ caller, body }, reply) =>
    reply.noContentAfter(removeDuressPin(context, caller.userId, body.pinHash)),
  );

  api.post('/me/pin-reset', { schema: { body: pinResetSchema } }, ({ caller, body }, reply) =>
    reply.noContentAfter(requestPinReset(context, caller, body)),
  );

  api.delete('/me/pin-reset', withPin, ({ caller, body }, reply) =>
    reply.noContentAfter(stopPinReset(context, caller.userId, body.pinHash)),
  );

  api.get(
    '/me/phones',
    { schema: { response: { 200: signedInPhoneSchema.array() } } },
    ({ caller }) => listPhones(db, caller),
  );

  api.delete(
    '/me/phones/:id',
    { schema: { params: idParams, body: pinProofSchema } },
    async ({ caller, params, body }, reply) => {
      const phone = (await listPhones(db, caller)).find(({ id }) => id === params.id);
      const phoneId = found(phone, 'phone').id;
      await requireRealPin(context, caller.userId, body.pinHash);
      return reply.noContentAfter(signPhoneOut(context, { userId: caller.userId, phoneId }));
    },
  );

  api.post('/me/sign-out', ({ caller }, reply) =>
    reply.noContentAfter(signPhoneOut(context, caller)),
  );
};
