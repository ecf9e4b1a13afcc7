import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from '../../src/common/logger.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function captureLogLine(error) {
  const lines = [];
  createLogger('error', { write: (line) => lines.push(line) }).error({ error }, 'Failed');
  return lines.join();
}

it('omits the parameters of a failed query', async () => {
  const error = await server.database.execute(sql`SELECT ${'Defne'}::integer`).catch((reason) => reason);

  expect(captureLogLine(error)).toMatch(/^(?!.*Defne).*code=22P02/);
});

it('masks an email address in an error message', () => {
  expect(captureLogLine(new Error('550 <elif@example.com> rejected'))).toContain('550 <[email]> rejected');
});
