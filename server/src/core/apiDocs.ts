import { errorReplySchema } from '@earshot/protocol';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './context';

export const API_DOCS_PATH = '/api/docs';

/** OpenAPI, generated from the schemas that validate each route. */
export const serveApiDocs = async (api: Api): Promise<void> => {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Earshot', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: described => {
      const { schema = {}, route } = described;
      return jsonSchemaTransform({
        ...described,
        schema: {
          ...schema,
          tags: route.url.split('/').slice(1, 2),
          security: route.config?.isPublic ? [] : [{ bearer: [] }],
          response: { ...(schema.response as object), default: errorReplySchema },
        },
      });
    },
  });
  await api.register(swaggerUi, { routePrefix: API_DOCS_PATH, staticCSP: true });
};
