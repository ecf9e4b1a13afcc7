import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

const EMAIL_ADDRESS_PATTERN = /[^\s<>@]+@[^\s<>@]+/g;
const STACK_FRAME_PATTERN = /^\s+at /;

/** Query errors quote their parameters and SMTP errors their recipient; neither may reach a log or a job row. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `${describeError(error.cause)} in query: ${error.query}`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL error code=${error.code} routine=${error.routine} constraint=${error.constraint}`;
  }
  return String(error).replace(EMAIL_ADDRESS_PATTERN, '[email]');
}

function serializeError(error: unknown): { message: string; stack: string[] } {
  const stackLines = error instanceof Error ? (error.stack ?? '').split('\n') : [];
  return { message: describeError(error), stack: stackLines.filter((line) => STACK_FRAME_PATTERN.test(line)) };
}

/** Log a failure as `logger.error({ error }, 'message')`: only the `error` key is redacted. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
