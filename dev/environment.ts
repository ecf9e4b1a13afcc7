import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

const environmentFilePath = path.join(REPOSITORY_DIRECTORY, '.env');
if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/minikent_dev';
export const PORT = Number(process.env.PORT ?? 4000);
export const FAKES_PORT = Number(process.env.FAKES_PORT ?? 4100);
export const SMTP_PORT = Number(process.env.SMTP_PORT ?? 4125);
export const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8081);

/** The keys that the fake processor accepts, and the server's hash key. They protect nothing real. */
export const DEV_SECRETS = {
  PROCESSOR_API_KEY: 'dev-processor-api-key',
  PROCESSOR_WEBHOOK_SECRET: 'dev-processor-webhook-secret',
  HASH_SECRET: 'dev-hash-secret-of-at-least-32-characters',
};
