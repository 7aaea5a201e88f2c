import { regionCodeSchema } from '@earshot/protocol';
import { z } from 'zod';

const isHttpsOrLoopback = (address: string): boolean => {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || /^(localhost|127\.[\d.]+|\[::1\])$/.test(hostname);
};

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, abort: true, error: `must be an address such as ${example}` });
const wholeNumber = (most: number): z.ZodCoercedNumber => {
  const problem = `must be a whole number from 0 to ${most}`;
  return z.coerce.number(problem).int(problem).min(0, problem).max(most, problem);
};

// Kannel takes these in HTTP headers.
const headerValue = z.string().regex(/^[ -~]+$/, 'must have no accented or non-Latin letters');
const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/earshot'),
});

/** What the routes and rules read. */
export const settingsSchema = z.object({
  PUBLIC_URL: address(/^https?$/, 'https://earshot.example.org')
    .refine(isHttpsOrLoopback, 'must start with https://')
    .max(80, 'must be at most 80 characters, to fit in a text')
    .overwrite(url => url.replace(/\/+$/, '')),
  APP_SECRET: z.string().min(32, 'must be at least 32 characters'),
  GOOGLE_MAPS_BROWSER_KEY: z.string().optional(),
  SMS_REPLY_SECRET: z.string().min(16, 'must be at least 16 characters').optional(),
  SMS_COUNTRIES: z
    .string()
    .transform(list => list.toUpperCase().match(/[^\s,;]+/g) ?? ([] as string[]))
    .refine(
      codes => codes.every(code => regionCodeSchema.safeParse(code).success),
      'must list country codes, such as GB,IE',
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      list => list.split(',').every(proxy => proxySchema.safeParse(proxy.trim()).success),
      'must list addresses or ranges, such as loopback,10.0.0.0/8',
    )
    .default('loopback'),
  FRAME_POSTS_PER_MINUTE: wholeNumber(1e9).default(3000),
  SIGN_IN_TEXTS_PER_DAY: wholeNumber(1e9).default(1000),
  WATCHER_TEXTS_PER_DAY: wholeNumber(1e9).default(200),
});
export type Settings = z.infer<typeof settingsSchema>;

export const productionSettingsSchema = settingsSchema.extend({
  ...databaseSettingsSchema.shape,
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  KANNEL_URL: address(/^https?$/, 'http://127.0.0.1:13013/cgi-bin/sendsms'),
  KANNEL_USERNAME: headerValue,
  KANNEL_PASSWORD: headerValue,
  SMS_FROM: headerValue.overwrite(from =>
    /[a-z]/i.test(from) ? from : from.replace(/[^+\d]/g, ''),
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(65_535).default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: wholeNumber(65_535).optional(),
  DATABASE_POOL_SIZE: wholeNumber(1000).min(1, 'must be 1 or more').default(10),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});
export type ProductionSettings = z.infer<typeof productionSettingsSchema>;

/** A mistake of the operator's, which needs a sentence and no stack. */
export class SetupError extends Error {}

export const readSettings = <Read>(schema: z.ZodType<Read>, env: NodeJS.ProcessEnv): Read => {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] === undefined ? 'is not set' : message}.`;
  });
  throw new SetupError([...problems, 'See .env.example.'].join('\n'));
};
