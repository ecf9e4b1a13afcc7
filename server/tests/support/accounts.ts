import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createApiClient } from './apiClient.js';
import type { TestServer } from './testServer.js';

export const PASSWORD = 'simit and ayran';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export function readLatestCode(server: TestServer, email: string) {
  const codeEmail = server.sentEmails.findLast(({ to, subject }) => to === email && /\d{6}/.test(subject));
  return /\d{6}/.exec(codeEmail.subject)[0];
}

export async function requestCode(server: TestServer, email: string) {
  const response = await server.anonymous.post('/auth/code', { email });
  expect(response.status).toBe(202);
  return readLatestCode(server, email);
}

export function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export function postSignUp(server: TestServer, values) {
  const defaults = { password: PASSWORD, displayName: 'Test Parent', language: 'en', termsAccepted: true };
  return server.anonymous.post('/auth/signup', { ...defaults, ...values });
}

/** Signs up through the API, and returns an API client with the user's `id` and `email`. */
export async function signUpUser(server: TestServer, values = {}) {
  const email = values.email ?? createEmailAddress();
  const response = await postSignUp(server, { email, code: await requestCode(server, email), ...values });
  expect(response.status).toBe(201);
  return { ...createApiClient(server.url, response.body.token), id: response.body.user.id, email };
}
