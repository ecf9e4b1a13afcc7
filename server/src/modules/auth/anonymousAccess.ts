import type { Request } from 'express';
import type { Access } from '../../http/access.js';
import { REQUESTS_PER_IP_ADDRESS } from './rateLimits.js';

/** Express takes the address from X-Forwarded-For only across `TRUSTED_PROXY_COUNT` proxies. */
export function getIpAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}

/** For the routes that send an email or check a credential without a token. */
export const anonymousAccess: Access<null> = {
  policy: 'public',
  async authenticate({ rateLimiter }, request) {
    await rateLimiter.consume(REQUESTS_PER_IP_ADDRESS, getIpAddress(request));
    return null;
  },
};
