import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

const SECRET_BYTE_COUNT = 24;

/** Omits 0, 1, I, L and O, which readers confuse. */
const TYPED_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

export function generateTypedCode(length: number): string {
  return Array.from({ length }, () => TYPED_CODE_ALPHABET.charAt(randomInt(TYPED_CODE_ALPHABET.length))).join('');
}

/** For values with too much entropy to enumerate, such as the result of `generateSecret`. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** For enumerable values, such as short codes and email addresses: a database dump alone cannot reverse the hash. */
export function hashWithKey(key: string, value: string): string {
  return createHmac('sha256', key).update(value).digest('base64url');
}
