import { expect, it } from 'vitest';
import { createOpenApiDocument } from '../../src/http/openApiDocument.js';

it('defines no component as nullable', () => {
  const components = Object.entries(createOpenApiDocument().components.schemas);

  expect(components.filter(([, schema]) => schema.nullable).map(([name]) => name)).toEqual([]);
});
