import { OpenApiGeneratorV3, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorCatalog, type ErrorCode } from '../common/errorCatalog.js';
import { routes } from '../modules/serverModules.js';
import type { RouteDescription } from './defineRoute.js';
import { idempotencyHeaderSchemas } from './idempotencyHeader.js';

const BODY_CONTENT_TYPES = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  jsonText: 'application/json',
};

const errorSchema = z
  .object({
    code: z.enum(Object.keys(errorCatalog).sort()).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

function listErrorCodes(route: RouteDescription): ErrorCode[] {
  const codes = new Set(route.errorCodes);
  if (route.params ?? route.query ?? route.body) codes.add('validation_failed');
  if (route.body) codes.add('payload_too_large');
  if (route.access.policy !== 'public') codes.add('unauthorized');
  if (route.access.policy !== 'public' && route.access.policy !== 'user') codes.add('forbidden');
  if (route.idempotencyKey) codes.add('idempotency_key_reused');
  return [...codes];
}

function describeResponses(route: RouteDescription): RouteConfig['responses'] {
  const { status, schema, contentType } = route.response;
  const responses: RouteConfig['responses'] = { [status]: { description: 'Success' } };
  if (schema ?? contentType) {
    const content = { [contentType ?? 'application/json']: { schema: schema ?? z.string() } };
    responses[status] = { description: 'Success', content };
  }

  const errorCodes = listErrorCodes(route);
  for (const errorStatus of new Set(errorCodes.map((code) => errorCatalog[code].status))) {
    responses[errorStatus] = {
      description: errorCodes.filter((code) => errorCatalog[code].status === errorStatus).join(', '),
      content: { 'application/json': { schema: errorSchema } },
    };
  }
  return responses;
}

function describeOperation(route: RouteDescription): RouteConfig {
  const securitySchemeName = route.tag === 'venue' ? 'apiKey' : 'accessToken';
  const bodyContentType = BODY_CONTENT_TYPES[route.bodyFormat ?? 'json'];
  return {
    operationId: route.operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    tags: [route.tag],
    security: route.access.policy === 'public' ? [] : [{ [securitySchemeName]: [] }],
    'x-access': route.access.policy,
    request: {
      params: route.params,
      query: route.query,
      headers: route.idempotencyKey && idempotencyHeaderSchemas[route.idempotencyKey],
      body: route.body && { required: true, content: { [bodyContentType]: { schema: route.body } } },
    },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'apiKey', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeOperation(route));

  return new OpenApiGeneratorV3(registry.definitions).generateDocument({
    openapi: '3.0.3',
    info: { title: 'Minikent API', version: '1.0.0' },
  });
}
