import { isIPv6 } from 'node:net';
import type { Request } from 'express';
import type { Access } from '../../http/access.js';
import { REQUESTS_PER_IP_ADDRESS } from './rateLimits.js';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/**
 * Returns the address that rate limits count by. One IPv6 subscriber controls a whole /64, so it counts as one address.
 * Express takes the address from X-Forwarded-For only across `TRUSTED_PROXY_COUNT` proxies.
 */
export function getIpAddress(request: Request): string {
  const address = (request.ip ?? 'disconnected').replace(/^::ffff:/, '');
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}

/** For the routes that send an email or check a credential without a token. */
export const anonymousAccess: Access<null> = {
  policy: 'public',
  async authenticate({ rateLimiter }, request) {
    await rateLimiter.consume(REQUESTS_PER_IP_ADDRESS, getIpAddress(request));
    return null;
  },
};
