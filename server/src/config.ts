import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';

/** The server cannot start, and the message tells the administrator what to change. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('is empty'));
const integerSchema = v.pipe(textSchema, v.digits('must be an integer'), v.transform(Number));

const isProxyAddress = (text: string) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(text) ||
  ipaddr.isValid(text) ||
  ipaddr.isValidCIDR(text);

const proxyListSchema = v.pipe(
  textSchema,
  v.check(text => text.split(/ *, */).every(isProxyAddress)),
);

/** An unescaped /, ? or # in a password moves the rest of it, and the @, out of the URL's authority. */
function hasValidAuthority(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { pathname, search, hash } = new URL(text);
  return !(pathname + search + hash).includes('@');
}

const serverVariables = {
  HOST: v.optional(textSchema, '127.0.0.1'),
  PORT: v.optional(v.pipe(integerSchema, v.maxValue(65_535, 'must be at most 65535')), '4000'),
  DATA_DIRECTORY: v.pipe(textSchema, v.transform(resolve)),
  WORKER_COUNT: v.optional(
    v.pipe(integerSchema, v.minValue(1, 'must be at least 1')),
    String(availableParallelism()),
  ),
  TRUST_PROXY: v.optional(
    v.union([integerSchema, proxyListSchema], 'must be a hop count or a list of addresses'),
  ),
  LOG_LEVEL: v.optional(
    v.picklist(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent'),
    'info',
  ),
};

const mailVariables = {
  SMTP_URL: v.pipe(
    textSchema,
    v.regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
    v.check(hasValidAuthority, 'must be a valid URL whose user and password are percent-encoded'),
  ),
  MAIL_FROM: v.pipe(textSchema, v.includes('@', 'must contain an email address')),
};

export const serverConfigSchema = v.object(serverVariables, 'is not set');
export const productionConfigSchema = v.object(
  { ...serverVariables, ...mailVariables },
  'is not set',
);

export type ServerConfig = v.InferOutput<typeof serverConfigSchema>;

/** The error names every invalid variable and omits the values, which can contain passwords. */
export function parseConfig<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, environment, { abortPipeEarly: true });
  if (!result.success) {
    const problems = result.issues.map(issue => `${v.getDotPath(issue)} ${issue.message}`);
    throw new ConfigurationError(`Invalid configuration: ${problems.join('; ')}.`);
  }
  return result.output;
}
