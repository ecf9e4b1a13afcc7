import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { ApiError } from '../common/ApiError.js';
import type { Logger } from '../common/logger.js';
import type { Dependencies } from '../dependencies.js';
import { routes } from '../modules/serverModules.js';
import { createErrorHandler } from './errorHandler.js';

/** Logs the operation id, not the URL: paths and queries can hold wristband codes and secrets. */
function createRequestLogger(logger: Logger, operationId: string): RequestHandler {
  return (_request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ operationId, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}

export function createApp(dependencies: Dependencies): Express {
  const { configuration, logger } = dependencies;
  const app = express();
  app.set('trust proxy', configuration.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(helmet());
  if (configuration.CORS_ORIGINS.length > 0) {
    app.use(cors({ origin: configuration.CORS_ORIGINS, maxAge: 600 }));
  }

  for (const route of routes) {
    app[route.method](route.path, createRequestLogger(logger, route.operationId), (request, response) =>
      route.respond(dependencies, request, response),
    );
  }

  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
