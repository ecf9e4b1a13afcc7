import { userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { anonymousAccess, getIpAddress } from './anonymousAccess.js';
import { EMAIL_CODE_ERROR_CODES } from './errors.js';
import { logInWithCode, logInWithPassword } from './logIn.js';
import { logOut } from './logOut.js';
import { rejectCommonPassword } from './passwords.js';
import { resetPassword } from './resetPassword.js';
import {
  authResultSchema,
  codeRequestSchema,
  loginSchema,
  passwordCheckSchema,
  passwordResetSchema,
  signUpSchema,
} from './schemas.js';
import { sendEmailCode } from './sendEmailCode.js';
import { signUp } from './signUp.js';

export const authRoutes = [
  defineRoute({
    operationId: 'sendEmailCode',
    method: 'post',
    path: '/auth/code',
    summary: 'Email a six-digit code, whether or not the address has an account',
    tag: 'app',
    access: anonymousAccess,
    body: codeRequestSchema,
    response: { status: 202 },
    errorCodes: ['email_code_already_sent', 'rate_limited', 'service_unavailable'],
    handle: ({ dependencies, body }) => sendEmailCode(dependencies, body),
  }),
  defineRoute({
    operationId: 'checkPassword',
    method: 'post',
    path: '/auth/password-check',
    summary: 'Check that sign-up would accept a password',
    tag: 'app',
    access: anonymousAccess,
    body: passwordCheckSchema,
    response: { status: 204 },
    errorCodes: ['password_too_common', 'rate_limited'],
    handle: async ({ body }) => rejectCommonPassword(body.password),
  }),
  defineRoute({
    operationId: 'signUp',
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account for an address that the code proves',
    tag: 'app',
    access: anonymousAccess,
    body: signUpSchema,
    response: { status: 201, schema: authResultSchema },
    errorCodes: [...EMAIL_CODE_ERROR_CODES, 'password_too_common', 'account_exists'],
    handle: ({ dependencies, body }) => signUp(dependencies, body),
  }),
  defineRoute({
    operationId: 'logIn',
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password or an emailed code',
    tag: 'app',
    access: anonymousAccess,
    body: loginSchema,
    response: { status: 200, schema: authResultSchema },
    errorCodes: [...EMAIL_CODE_ERROR_CODES, 'invalid_credentials', 'signup_required'],
    handle: ({ dependencies, body, request }) =>
      'code' in body
        ? logInWithCode(dependencies, body.email, body.code)
        : logInWithPassword(dependencies, { ...body, ipAddress: getIpAddress(request) }),
  }),
  defineRoute({
    operationId: 'resetPassword',
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Set a new password with an emailed code, revoke every token and sign in',
    tag: 'app',
    access: anonymousAccess,
    body: passwordResetSchema,
    response: { status: 200, schema: authResultSchema },
    errorCodes: [...EMAIL_CODE_ERROR_CODES, 'password_too_common', 'signup_required'],
    handle: ({ dependencies, body }) => resetPassword(dependencies, body),
  }),
  defineRoute({
    operationId: 'logOut',
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the bearer token and its device token',
    tag: 'app',
    access: userAccess,
    response: { status: 204 },
    handle: ({ dependencies, caller }) => logOut(dependencies.database, caller.accessTokenId),
  }),
];
