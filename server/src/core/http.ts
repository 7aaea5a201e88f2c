import { LIMITS, SECOND } from '@earshot/protocol';
import formbody from '@fastify/formbody';
import fastify, { LogController, type FastifyReply } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Api, Context } from './context';
import { answerWithError } from './errorHandler';
import { notFound } from './refusal';

declare module 'fastify' {
  interface FastifyReply {
    noContentAfter(work: Promise<void>): Promise<void>;
  }
}

const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** The HTTP server, with what every route shares and no route yet. */
export const createApi = async (context: Context): Promise<Api> => {
  const api: Api = fastify({
    loggerInstance: context.log,
    // Fastify's own lines hold the URL, and URLs hold tokens.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: log => log,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30 * SECOND,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: answerWithError,
  }).withTypeProvider();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerWithError);
  api.setNotFoundHandler(() => {
    throw notFound('address');
  });
  api.decorateReply('noContentAfter', async function (this: FastifyReply, work: Promise<void>) {
    await work;
    await this.status(204).send();
  });

  api.addHook('onRequest', (_, reply, done) => {
    reply.headers(HEADERS);
    done();
  });
  api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    if (method !== 'GET' && reply.statusCode < 400 && !routeOptions.config.wakesLoopItself) {
      context.wake();
    }
    const ms = Math.round(reply.elapsedTime);
    context.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
  // The live page's form works without script.
  await api.register(formbody);
  return api;
};
