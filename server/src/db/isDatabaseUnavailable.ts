import { DrizzleQueryError } from 'drizzle-orm';

/** SQLSTATE class 08 (connection exception), a shutdown or start in progress, and too many connections. */
const SQLSTATE_PATTERN = /^(08...|57P0[123]|53300)$/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
/** The errors that pg and its pool raise themselves have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** A socket error can only be the database's: requests catch those of the card processor and the mail server. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isDatabaseUnavailable(error.cause);
  if (!(error instanceof Error)) return false;

  const code = 'code' in error ? String(error.code) : '';
  return SQLSTATE_PATTERN.test(code) || SOCKET_ERROR_CODES.includes(code) || DRIVER_MESSAGE_PATTERN.test(error.message);
}
