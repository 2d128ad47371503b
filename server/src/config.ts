import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { SetupError } from './setup-error';

const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'a URL such as postgres://user:password@localhost/veilogg' })
    .default('postgres://localhost/veilogg'),
});

/** docs/deployment.md describes each variable. Each `error` completes the sentence "Set NAME to". */
const configSchema = databaseConfigSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number('a positive integer').int().positive().default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('a port number').int().min(0).max(65_535).default(3000),
  JWT_SECRET: z.string('at least 32 random characters, such as the output of "openssl rand -hex 32"').min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'a URL such as smtps://user:password@smtp.example.com' }),
  MAIL_FROM: z.string('a sender such as "Veilogg <veilogg@example.com>"').includes('@'),
  TRUSTED_PROXY_COUNT: z.coerce.number('the number of proxies in front of the server').int().min(0).default(0),
  AUTH_REQUESTS_PER_ADDRESS: z.coerce.number('a positive integer').int().positive().default(100),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .default([]),
  CHROMIUM_PATH: z.string().optional(),
  CHROMIUM_SANDBOX: z.stringbool('true or false').optional(),
  PORTAL_DIRECTORY: z.string().default(fileURLToPath(new URL('../../portal/dist', import.meta.url))),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'info, warn, error or silent').default('info'),
});

export type Config = z.output<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  // A line such as `PORT=` in an .env file means unset.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const instructions = result.error.issues.map((issue) => `Set ${issue.path.join('.')} to ${issue.message}.`);
  throw new SetupError(instructions.join(' '));
}

export function loadConfig(environment: Environment = process.env): Config {
  return parseEnvironment(configSchema, environment);
}

/** For commands that need only the database. */
export function loadDatabaseUrl(environment: Environment = process.env): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
