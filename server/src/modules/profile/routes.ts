import { userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { getUser } from './getUser.js';
import { userSchema } from './schemas.js';

export const profileRoutes = [
  defineRoute({
    operationId: 'getMe',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    tag: 'app',
    access: userAccess,
    response: { status: 200, schema: userSchema },
    handle: ({ dependencies, caller }) => getUser(dependencies.database, caller.userId),
  }),
];
