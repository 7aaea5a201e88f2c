import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseTrouble } from './database';
import { Refusal, notFound, tryLater } from './refusal';

const fromValidation = ({ validation = [], validationContext }: FastifyError): Refusal => {
  if (validationContext === 'params') return notFound('item');
  const problems = validation.map(({ instancePath, message = '' }) => {
    const field = instancePath.slice(1).replaceAll('/', '.');
    // Our own messages are sentences. zod's are fragments that do not name the field.
    const sentence = message.endsWith('.')
      ? message
      : `Check ${field || 'the request'}. ${message}.`;
    return [field, sentence] as const;
  });
  const refusal = new Refusal('invalid', problems[0]?.[1] ?? 'Check the request.');
  refusal.reply.fields = Object.fromEntries(problems.filter(([field]) => field).reverse());
  return refusal;
};

const asRefusal = (error: FastifyError): Refusal | null => {
  if (error instanceof Refusal) return error;
  if (error.validation) return fromValidation(error);
  if (error.statusCode === 413) return new Refusal('too_large', 'The request is over 1 MB.');
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid', 'The request could not be read. Send its body as JSON.');
  }
  return null;
};

export const answerWithError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const refusal = asRefusal(error);
  if (refusal) return reply.status(refusal.status).send(refusal.reply);
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return reply.status(error instanceof DatabaseTrouble ? 503 : 500).send(tryLater().reply);
};
