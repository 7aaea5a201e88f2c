import { appLink, signInProofSchema, signInRequestSchema, signedInSchema } from '@earshot/protocol';
import { html } from 'ghtml';
import { z } from 'zod';
import type { Routes } from '../core/context';
import { sendPage } from '../core/webPage';
import { SIGN_IN_LINK_PATH, sendSignInCode } from './signInCodes';
import { addressOf, verifySignIn } from './verifySignIn';

export const authRoutes: Routes = (api, context) => {
  const config = { isPublic: true };

  api.post(
    '/auth/request',
    { config, schema: { body: signInRequestSchema, response: { 202: z.object({}) } } },
    async ({ body, ip }, reply) => {
      await sendSignInCode(context, addressOf(context, body), ip);
      return reply.status(202).send({});
    },
  );

  api.post(
    '/auth/verify',
    { config, schema: { body: signInProofSchema, response: { 200: signedInSchema } } },
    ({ body }) => verifySignIn(context, body),
  );

  // Mail apps do not link earshot:// addresses, and their scanners open every link. So this page
  // only hands the token to the app, which spends it.
  api.get(
    `${SIGN_IN_LINK_PATH}/:token`,
    { config, schema: { params: z.object({ token: z.string().regex(/^[A-Za-z0-9]+$/) }) } },
    ({ params }, reply) =>
      sendPage(reply, {
        title: 'Sign in',
        main: html`<section class="card">
          <h1>Sign in to Earshot</h1>
          <p>
            Use this on the phone that has the app. Anywhere else, type the code from the message.
          </p>
          <a class="button" href="${appLink('sign-in', params.token)}">Open Earshot</a>
        </section>`,
      }),
  );
};
