import { expect, it } from 'vitest';
import { readConfiguration, readDatabaseConfiguration } from '../../src/configuration.js';

it('names every missing variable', () => {
  expect(() => readConfiguration({})).toThrow(/DATABASE_URL[^]*PUBLIC_URL[^]*HASH_SECRET[^]*SMTP_URL/);
});

it('keeps an invalid value out of the message', () => {
  expect(() => readDatabaseConfiguration({ DATABASE_URL: 'mysql://user:hunter2@localhost/db' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});
