import { pageQuerySchema } from '../../common/pagination.js';
import { userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { getInbox, markAllNotificationsRead, markNotificationRead } from './inbox.js';
import { registerPushToken } from './registerPushToken.js';
import { inboxSchema, notificationParamsSchema, pushTokenSchema } from './schemas.js';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    summary: "List the inbox in the user's language, newest first",
    tag: 'app',
    access: userAccess,
    query: pageQuerySchema,
    response: { status: 200, schema: inboxSchema },
    handle: ({ dependencies, caller, query }) => getInbox(dependencies, caller.userId, query),
  }),
  defineRoute({
    operationId: 'markNotificationRead',
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    tag: 'app',
    access: userAccess,
    params: notificationParamsSchema,
    response: { status: 204 },
    errorCodes: ['not_found'],
    handle: ({ dependencies, caller, params }) => markNotificationRead(dependencies, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'markAllNotificationsRead',
    method: 'post',
    path: '/notifications/read-all',
    summary: 'Mark every notification as read',
    tag: 'app',
    access: userAccess,
    response: { status: 204 },
    handle: ({ dependencies, caller }) => markAllNotificationsRead(dependencies, caller.userId),
  }),
  defineRoute({
    operationId: 'registerPushToken',
    method: 'put',
    path: '/me/push-token',
    summary: "Attach the device's push token to this sign-in",
    tag: 'app',
    access: userAccess,
    body: pushTokenSchema,
    response: { status: 204 },
    handle: ({ dependencies, caller, body }) =>
      registerPushToken(dependencies.database, caller.accessTokenId, body.token),
  }),
];
