import { generateSecret, generateTypedCode } from '../../common/secrets.js';

const QR_PAYLOAD_PREFIX = 'MKT1.';
const CODE_GROUP_LENGTH = 5;

export function generateTicketSecrets(): { qrPayload: string; code: string } {
  return { qrPayload: `${QR_PAYLOAD_PREFIX}${generateSecret()}`, code: generateTypedCode(2 * CODE_GROUP_LENGTH) };
}

export function formatTicketCode(code: string): string {
  return `${code.slice(0, CODE_GROUP_LENGTH)}-${code.slice(CODE_GROUP_LENGTH)}`;
}
