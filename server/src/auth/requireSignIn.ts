import { API_DOCS_PATH } from '../core/apiDocs';
import type { Api, Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { findSignIn } from './signIns';

/** Every route is closed unless it says that it is public. */
export const requireSignIn = (api: Api, context: Context): void => {
  api.decorateRequest('caller');
  api.addHook('onRequest', async request => {
    const { config, url } = request.routeOptions;
    if (config.isPublic || url === undefined || url.startsWith(API_DOCS_PATH)) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const signIn = token ? await findSignIn(context, token) : null;
    if (!signIn) throw new Refusal('signed_out', 'Sign in to go on.');
    request.caller = signIn;
  });
};
