import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import { expect, onTestFinished } from 'vitest';
import { createApiClient } from './apiClient.js';

async function connectStream(baseUrl: string, token: string) {
  const request = get(`${baseUrl}/me/stream`, { agent: false, headers: { Authorization: `Bearer ${token}` } });
  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(200);

  const stream = { topics: [] as string[], isEnded: false };
  const lines = createInterface({ input: response });
  lines.on('line', (line) => {
    if (line.startsWith('data: ')) stream.topics.push(...(JSON.parse(line.slice('data: '.length)).topics ?? []));
  });
  lines.on('close', () => (stream.isEnded = true));
  lines.on('error', () => (stream.isEnded = true));
  onTestFinished(() => void request.destroy());
  return stream;
}

/**
 * Opens /me/stream until the test finishes. `topics` collects the topics of every later update.
 *
 * A notification from the test's set-up can arrive after the stream opens, and even end it. Notifications are ordered,
 * so this waits for one of its own, and reconnects as the app does if the stream ends first.
 */
export async function openUpdateStream(baseUrl: string, token: string) {
  const stream = await connectStream(baseUrl, token);
  await createApiClient(baseUrl, token).patch('/me', { trackingConsent: false });
  await expect.poll(() => stream.isEnded || stream.topics.includes('me')).toBe(true);
  if (stream.isEnded) return openUpdateStream(baseUrl, token);

  stream.topics.length = 0;
  return stream;
}
