import { followedAlarmSchema, liveViewSchema } from '@earshot/protocol';
import { z } from 'zod';
import type { Routes } from '../core/context';
import { found, idParams } from '../core/refusal';
import { LIVE_PATH } from '../incidents/alarmTexts';
import { recordAnswer } from '../incidents/answers';
import { sendDeadLinkPage, sendLivePage, sendOutagePage } from './livePage';
import { listFollowed, watchByLink, watchByToken, type Watch } from './queries';

export const liveMapRoutes: Routes = (api, context) => {
  const config = { isPublic: true };
  const params = z.object({ token: z.string() });

  api.get(
    `${LIVE_PATH}/:token`,
    {
      config,
      schema: { params },
      errorHandler(err, request, reply) {
        request.log.error({ err }, 'the live page failed');
        return sendOutagePage(reply);
      },
    },
    async ({ params: { token } }, reply) => {
      const watch = await watchByToken(context, token);
      if (!watch) return sendDeadLinkPage(reply);
      return sendLivePage(reply, context.settings, token, watch.view);
    },
  );

  api.get(
    `${LIVE_PATH}/:token/data`,
    { config, schema: { params, response: { 200: liveViewSchema } } },
    async ({ params: { token } }) => found(await watchByToken(context, token), 'link').view,
  );

  api.post(
    `${LIVE_PATH}/:token/answer`,
    { config, schema: { params } },
    async ({ params: { token } }, reply) => {
      const watch = await watchByToken(context, token);
      if (!watch) return sendDeadLinkPage(reply);
      await recordAnswer(context, watch.recipientId);
      return reply.redirect(`../${token}`, 303);
    },
  );

  const followed = { schema: { params: idParams, response: { 200: followedAlarmSchema } } };
  const watchAs = async (userId: string, id: string): Promise<Watch> =>
    found(await watchByLink(context, userId, id), 'alarm');

  api.get(
    '/followed-alarms',
    { schema: { response: { 200: followedAlarmSchema.array() } } },
    ({ caller }) => listFollowed(context, caller.userId),
  );

  api.get(
    '/followed-alarms/:id',
    followed,
    async ({ caller, params: { id } }) => (await watchAs(caller.userId, id)).view,
  );

  api.post('/followed-alarms/:id/answer', followed, async ({ caller, params: { id } }) => {
    await recordAnswer(context, (await watchAs(caller.userId, id)).recipientId);
    return (await watchAs(caller.userId, id)).view;
  });
};
