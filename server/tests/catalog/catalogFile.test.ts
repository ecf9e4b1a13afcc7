import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { catalogModule } from '../../src/modules/catalog/index.js';
import { importTestCatalog } from '../support/catalog.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUser, createVenueClient } from '../support/users.js';

const server = setUpTestServer();
const EXAMPLE = readFileSync(new URL('../../../docs/examples/catalog.json', import.meta.url), 'utf8');
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'minikent-catalog-'));

beforeEach(() => importTestCatalog(server));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runCommand(...commandArguments) {
  const program = new Command();
  catalogModule.registerCommands(program, server.dependencies);
  return program.parseAsync(commandArguments, { from: 'user' });
}

/** Each importer resolves to the first field error, or to undefined after a successful import. */
const importers = {
  async 'PUT /venue/catalog'(content) {
    const { token } = await createVenueClient(server);
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const response = await fetch(`${server.url}/venue/catalog`, { method: 'PUT', headers, body: content });
    return (await response.json()).details?.fields[0];
  },
  async 'import-catalog'(content) {
    const path = join(temporaryDirectory, 'catalog.json');
    writeFileSync(path, content);
    vi.spyOn(console, 'log').mockImplementationOnce(() => {});
    return runCommand('import-catalog', path).then(
      () => undefined,
      (error) => error.details.fields[0],
    );
  },
};

describe.each(Object.entries(importers))('%s', (_name, importFile) => {
  it.each([
    ['as documented', EXAMPLE],
    ['with a byte order mark', `\uFEFF${EXAMPLE}`],
    ['with Windows line ends', EXAMPLE.replaceAll('\n', '\r\n')],
    ['with decomposed Turkish letters', EXAMPLE.normalize('NFD')],
    ['with spaces around a name', EXAMPLE.replace('"İtfaiye"', '" İtfaiye "')],
    ['with a trailing zero in a price', EXAMPLE.replace('1250.5', '1250.50')],
  ])('imports the example file %s', async (_variant, content) => {
    const user = await createUser(server);

    await importFile(content);

    expect((await user.get('/ticket-types')).body.items[0].priceTRY).toBe(1250.5);
    expect((await user.get('/activities')).body.items.map(({ name }) => name.tr)).toEqual(['İtfaiye']);
  });

  it.each([
    ['a single-byte encoding', Buffer.from(EXAMPLE, 'latin1'), '', 'save the file as UTF-8'],
    ['UTF-16', Buffer.from(`\uFEFF${EXAMPLE}`, 'utf16le'), '', 'save the file as UTF-8'],
    ['a thousands separator', EXAMPLE.replace('1250.5', '1.250'), '', '"priceTRY" has the ambiguous number 1.250'],
    ['a decimal comma', EXAMPLE.replace('1250.5', '1250,50'), '', 'Numbers take a decimal point'],
    ['a quoted price', EXAMPLE.replace('1250.5', '"₺1.250,50"'), 'ticketTypes.0.priceTRY', 'number'],
    ['a day-first date', EXAMPLE.replace('2027-06-12', '12.06.2027'), 'events.0.date', 'date'],
    ['an impossible date', EXAMPLE.replace('2027-06-30', '2027-06-31'), 'sessions.0.lastDate', 'date'],
    ['a time with a dot', EXAMPLE.replace('"12:00"', '"12.00"'), 'events.0.start', 'HH:mm'],
    [
      'a repeated key',
      EXAMPLE.replace('"capacity": 250', '"capacity": 250, "capacity": 25'),
      '',
      'duplicate key "capacity"',
    ],
    [
      'a terminal colour code',
      EXAMPLE.replace('Çocuk', '\\u001b[32mÇocuk'),
      'ticketTypes.0.name.tr',
      'control character',
    ],
    ['a misspelt key', EXAMPLE.replace('weekdays', 'weekDays'), 'sessions.0', 'weekDays'],
  ])('names the cause for %s', async (_variant, content, expectedPath, expectedMessage) => {
    expect(await importFile(content)).toEqual({
      path: expectedPath,
      message: expect.stringContaining(expectedMessage),
    });
  });
});

it('write-signs writes the signs to a file', async () => {
  const path = join(temporaryDirectory, 'signs.html');

  await runCommand('write-signs', path);

  expect(readFileSync(path, 'utf8')).toContain('minikent:sign:1:door-fire-station');
});
