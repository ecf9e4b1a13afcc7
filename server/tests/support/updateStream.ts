import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import { expect, onTestFinished } from 'vitest';

/** Opens /me/stream until the test finishes. `topics` collects the topics of every update. */
export async function openUpdateStream(baseUrl: string, token: string) {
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
