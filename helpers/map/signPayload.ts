const SIGN_PAYLOAD_PATTERN = /^minikent:sign:(\d+):(.+)$/;
const SUPPORTED_SIGN_VERSION = '1';

export type SignPayload = { type: 'sign'; nodeId: string } | { type: 'unsupportedVersion' } | { type: 'notASign' };

export function parseSignPayload(payload: string): SignPayload {
  const [, version, nodeId] = SIGN_PAYLOAD_PATTERN.exec(payload) ?? [];
  if (!nodeId) return { type: 'notASign' };
  return version === SUPPORTED_SIGN_VERSION ? { type: 'sign', nodeId } : { type: 'unsupportedVersion' };
}
