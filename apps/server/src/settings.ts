import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { isPrivateAddress } from './http/addresses';
import { OperatorError } from './operator-error';

export type Environment = Record<string, string | undefined>;

/** Reads settings from the environment, where an empty value counts as unset. Names every one at fault. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new OperatorError(['These settings need attention:', ...faults].join('\n'));
}

/** An optional service is off until one of its settings is given, and then it needs them all. */
export function parseIfGiven<Schema extends z.ZodObject>(
  schema: Schema,
  env: Environment,
): z.output<Schema> | null {
  return Object.keys(schema.shape).some((name) => env[name]?.trim()) ? parseEnvironment(schema, env) : null;
}

const PORT_ERROR = 'Use a port number, from 0 to 65535.';
const portSchema = z.coerce.number(PORT_ERROR).int(PORT_ERROR).min(0, PORT_ERROR).max(65_535, PORT_ERROR);
const addressOrRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const switchSchema = z.stringbool('Use on or off.');
const pathSchema = z.string().transform((path) => resolve(path));

// The bundle is in dist/server, beside the built apps.
const DIST = fileURLToPath(
  new URL(import.meta.url.endsWith('.ts') ? '../../../dist' : '..', import.meta.url),
);

const variablesSchema = z.object({
  PORT: portSchema.default(8080),
  HOST: z.string().default('0.0.0.0'),
  DATA_DIR: pathSchema.prefault('data'),
  BACKUP_DIR: pathSchema.optional(),
  WEB_DIR: pathSchema.default(join(DIST, 'web')),
  EDITOR_DIR: pathSchema.default(join(DIST, 'editor')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use a postgres:// address, or leave it unset for SQLite.')
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(500).default(10),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: 'Use an https address.', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'Use an address without a path.')
    .transform((url) => new URL(url).origin)
    .optional(),
  SIGNING_KEY: z.string().min(32, 'Use at least 32 random characters.').optional(),
  TLS_CERT_FILE: pathSchema.optional(),
  TLS_KEY_FILE: pathSchema.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .refine(
      (list) => list.every((range) => !range.endsWith('/0') && addressOrRangeSchema.safeParse(range).success),
      'List addresses or ranges, such as 127.0.0.1, 10.0.0.0/8.',
    )
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use an smtp:// or smtps:// address.' }).optional(),
  MAIL_FROM: z.string().includes('@', 'Use an email address.').optional(),
  PRIVATE_ADDRESS: z
    .string()
    .refine(isPrivateAddress, "Use this machine's private IPv4 address, such as 192.168.1.20.")
    .optional(),
  RATE_LIMITS: switchSchema.default(true),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).optional(),
  LOG_ERROR_MESSAGES: switchSchema.default(false),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
});
type Variables = z.output<typeof variablesSchema>;

function requireWholeMode(given: Variables, check: z.RefinementCtx): void {
  const fault = (name: keyof Variables, message: string): void =>
    check.addIssue({ code: 'custom', path: [name], message });
  const hasTls = Boolean(given.TLS_CERT_FILE ?? given.TLS_KEY_FILE);
  if (!given.PUBLIC_URL) {
    if (hasTls || given.TRUSTED_PROXIES)
      fault('PUBLIC_URL', 'A certificate or a proxy needs the https address.');
    return;
  }
  if (!given.SIGNING_KEY) fault('SIGNING_KEY', 'Production needs one. Make it with: openssl rand -hex 32');
  if (!given.SMTP_URL) fault('SMTP_URL', 'Production needs a mail server, for password resets.');
  if (!given.MAIL_FROM) fault('MAIL_FROM', 'Production needs the address that mail comes from.');
  if (hasTls && !given.TLS_CERT_FILE) fault('TLS_CERT_FILE', 'The key needs its certificate.');
  if (hasTls && !given.TLS_KEY_FILE) fault('TLS_KEY_FILE', 'The certificate needs its key.');
  if (!hasTls && !given.TRUSTED_PROXIES) {
    fault('TLS_CERT_FILE', 'Production needs this and TLS_KEY_FILE, or a TLS proxy in TRUSTED_PROXIES.');
  }
  if (given.PRIVATE_ADDRESS) fault('PRIVATE_ADDRESS', 'This is for local mode. Unset it.');
}

export interface Settings extends Variables {
  mode: 'local' | 'production';
  BACKUP_DIR: string;
}

export function readSettings(env: Environment): Settings {
  const given = parseEnvironment(variablesSchema.superRefine(requireWholeMode), env);
  const shared = { ...given, BACKUP_DIR: given.BACKUP_DIR ?? join(given.DATA_DIR, 'backups') };
  return given.PUBLIC_URL
    ? { ...shared, mode: 'production', RATE_LIMITS: true, LOG_ERROR_MESSAGES: false }
    : { ...shared, mode: 'local', HOST: given.PRIVATE_ADDRESS ? '0.0.0.0' : '127.0.0.1' };
}
