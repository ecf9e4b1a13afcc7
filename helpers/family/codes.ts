export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE_IN_MESSAGE_PATTERN = /\b[A-Z2-9]{4} [A-Z2-9]{4}\b/;

/** Ignores case, spaces and hyphens. A Turkish keyboard's İ and ı both mean I. */
export function normalizeTypedCode(text: string): string {
  return text
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/İ/g, 'I')
    .toUpperCase();
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

/** Messaging apps copy a whole message, so `text` may be the shared invitation instead of the code alone. */
export function extractInviteCode(text: string): string {
  return INVITE_CODE_IN_MESSAGE_PATTERN.exec(text)?.[0] ?? text;
}
