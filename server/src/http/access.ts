import type { Request } from 'express';
import { ApiError } from '../common/ApiError.js';
import type { Dependencies } from '../dependencies.js';
import { authenticateApiKey, type ApiKeyCaller } from '../modules/api-keys/authenticateApiKey.js';
import type { ApiKeyScope } from '../modules/api-keys/tables.js';
import { authenticateUser, type UserCaller } from '../modules/auth/authenticateUser.js';
import { isParent } from '../modules/family/access.js';

/** Who may call a route. `policy` is published in openapi.json as `x-access`. */
export interface Access<Caller> {
  policy: 'public' | 'user' | 'parent' | `scope:${ApiKeyScope}`;
  authenticate(dependencies: Dependencies, request: Request): Promise<Caller>;
}

function readBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized');
  return token;
}

export const publicAccess: Access<null> = { policy: 'public', authenticate: async () => null };

export const userAccess: Access<UserCaller> = {
  policy: 'user',
  authenticate: (dependencies, request) => authenticateUser(dependencies, readBearerToken(request)),
};

export const parentAccess: Access<UserCaller> = {
  policy: 'parent',
  async authenticate(dependencies, request) {
    const caller = await userAccess.authenticate(dependencies, request);
    if (!isParent(caller)) throw new ApiError('forbidden');
    return caller;
  },
};

export function createScopeAccess(scope: ApiKeyScope): Access<ApiKeyCaller> {
  return {
    policy: `scope:${scope}`,
    async authenticate(dependencies, request) {
      const caller = await authenticateApiKey(dependencies, readBearerToken(request));
      if (!caller.scopes.includes(scope)) throw new ApiError('forbidden', { requiredScope: scope });
      return caller;
    },
  };
}
