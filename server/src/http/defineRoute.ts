import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import type { ErrorCode } from '../common/errorCatalog.js';
import type { IdempotentRequest } from '../common/idempotency.js';
import { parseInput } from '../common/parseInput.js';
import type { Dependencies } from '../dependencies.js';
import type { ApiKeyCaller } from '../modules/api-keys/authenticateApiKey.js';
import type { UserCaller } from '../modules/auth/authenticateUser.js';
import type { Access } from './access.js';
import { readIdempotentRequest, type IdempotencyMode } from './idempotencyHeader.js';

const DEFAULT_BODY_LIMIT = '64kb';

/** With `jsonText` the body stays unparsed, for a signature check or a schema that parses the JSON itself. */
const bodyParserFactories = {
  json: (limit: string) => express.json({ limit, type: () => true }),
  form: (limit: string) => express.urlencoded({ limit }),
  jsonText: (limit: string) => express.text({ limit, type: () => true }),
};

export interface RouteDescription {
  /** Also the name of the function in the app's generated client. */
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** The app's client is generated from the `app` routes. `web` is for pages, streams, callbacks and probes. */
  tag: 'app' | 'venue' | 'web';
  access: Pick<Access<unknown>, 'policy'>;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  bodyFormat?: keyof typeof bodyParserFactories;
  bodyLimit?: string;
  idempotencyKey?: IdempotencyMode;
  /** Without `schema` the response is empty, unless the handler has already sent one of `contentType`. */
  response: { status: number; schema?: z.ZodType; contentType?: string };
  /** The refusals that are specific to this route. */
  errorCodes?: ErrorCode[];
}

export interface Route extends RouteDescription {
  respond(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

interface RouteDefinition<Caller, Params, Query, Body, Result> extends RouteDescription {
  access: Access<Caller>;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response: { status: number; schema?: z.ZodType<Result>; contentType?: string };
  handle(context: {
    dependencies: Dependencies;
    caller: Caller;
    params: Params;
    query: Query;
    body: Body;
    idempotency: IdempotentRequest | null;
    request: Request;
    response: Response;
  }): Promise<NoInfer<Result>>;
}

function parseOptionalInput<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  // Without a schema, `Output` has its default type, undefined.
  return schema ? parseInput(schema, input) : (undefined as Output);
}

/** One definition gives a route its access check, validation, handler types and OpenAPI operation. */
export function defineRoute<
  Caller extends UserCaller | ApiKeyCaller | null,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(definition: RouteDefinition<Caller, Params, Query, Body, Result>): Route {
  const { bodyFormat = 'json', bodyLimit = DEFAULT_BODY_LIMIT, idempotencyKey: mode, operationId } = definition;
  const readBody = promisify(bodyParserFactories[bodyFormat](bodyLimit));

  async function respond(dependencies: Dependencies, request: Request, response: Response): Promise<void> {
    response.setHeader('Cache-Control', 'no-store');
    const caller = await definition.access.authenticate(dependencies, request);
    if (definition.body) await readBody(request, response);

    const input = {
      params: parseOptionalInput<Params>(definition.params, request.params),
      query: parseOptionalInput<Query>(definition.query, definition.query && request.query),
      body: parseOptionalInput(definition.body, request.body ?? {}),
    };
    const idempotency =
      mode && caller
        ? readIdempotentRequest(dependencies, request, { mode, caller, input: [operationId, input] })
        : null;

    const result = await definition.handle({ dependencies, caller, ...input, idempotency, request, response });

    if (definition.response.schema) {
      response.status(definition.response.status).json(result);
    } else if (!response.headersSent) {
      response.status(definition.response.status).end();
    }
  }

  return { ...definition, respond };
}
