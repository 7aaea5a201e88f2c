import type { Clock } from '@earshot/protocol';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { MailSender } from '../mail/mailSender';
import type { PushGateway } from '../push/pushGateway';
import type { SmsSender } from '../sms/smsSender';
import type { Database } from './database';
import type { Metrics } from './metrics';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface ServerParts {
  db: Database;
  clock: Clock;
  sms: SmsSender;
  mail: MailSender;
  push: PushGateway;
  settings: Settings;
  log: FastifyBaseLogger;
}

export interface Context extends ServerParts {
  metrics: Metrics;
  now(): Date;
  /** Has the loop look for due work at once, and not at its next poll. */
  wake(): void;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, context: Context) => void;

export interface Caller {
  userId: string;
  phoneId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Needs no bearer token. */
    isPublic?: boolean;
    /** Other routes that change something wake the loop when they have answered. */
    wakesLoopItself?: boolean;
  }
}
