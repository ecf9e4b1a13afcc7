import { userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { getIpAddress } from '../auth/anonymousAccess.js';
import { EMAIL_CODE_ERROR_CODES } from '../auth/errors.js';
import { changeEmail } from './changeEmail.js';
import { changePassword } from './changePassword.js';
import { getUser } from './getUser.js';
import { emailChangeSchema, passwordChangeSchema, profileChangesSchema, userSchema } from './schemas.js';
import { updateProfile } from './updateProfile.js';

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
  defineRoute({
    operationId: 'updateMe',
    method: 'patch',
    path: '/me',
    summary: 'Change contact details, language or consents',
    tag: 'app',
    access: userAccess,
    body: profileChangesSchema,
    response: { status: 200, schema: userSchema },
    errorCodes: ['rate_limited'],
    handle: ({ dependencies, caller, body }) => updateProfile(dependencies, caller, body),
  }),
  defineRoute({
    operationId: 'changeEmail',
    method: 'put',
    path: '/me/email',
    summary: 'Move the account to an address that the code proves',
    tag: 'app',
    access: userAccess,
    body: emailChangeSchema,
    response: { status: 200, schema: userSchema },
    errorCodes: [...EMAIL_CODE_ERROR_CODES, 'incorrect_password', 'email_taken'],
    handle: ({ dependencies, caller, body, request }) => changeEmail(dependencies, caller, body, getIpAddress(request)),
  }),
  defineRoute({
    operationId: 'changePassword',
    method: 'put',
    path: '/me/password',
    summary: 'Change the password and revoke the other tokens',
    tag: 'app',
    access: userAccess,
    body: passwordChangeSchema,
    response: { status: 204 },
    errorCodes: ['incorrect_password', 'password_too_common', 'rate_limited'],
    handle: ({ dependencies, caller, body, request }) =>
      changePassword(dependencies, caller, body, getIpAddress(request)),
  }),
];
