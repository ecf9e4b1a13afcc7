import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const databaseConfigurationSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(100).default(10),
});

const configurationSchema = databaseConfigurationSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: httpUrlSchema,
  HASH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PROCESSOR_URL: httpUrlSchema,
  PROCESSOR_API_KEY: z.string().min(1),
  PROCESSOR_WEBHOOK_SECRET: z.string().min(1),
  PROCESSOR_TIMEOUT_MS: z.coerce.number().int().min(100).max(10_000).default(10_000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).max(10).default(0),
  CORS_ORIGINS: z
    .string()
    .default('')
    .transform((origins) => origins.split(/[\s,]+/).filter(Boolean)),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Configuration = z.output<typeof configurationSchema>;
export type DatabaseConfiguration = z.output<typeof databaseConfigurationSchema>;

export class ConfigurationError extends Error {}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigurationError(['Invalid environment variables:', ...problems].join('\n'));
  }
  return result.data;
}

export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  return parseEnvironment(configurationSchema, environment);
}

export function readDatabaseConfiguration(environment: NodeJS.ProcessEnv): DatabaseConfiguration {
  return parseEnvironment(databaseConfigurationSchema, environment);
}
