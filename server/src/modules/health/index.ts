import { sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { publicAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import type { ServerModule } from '../ServerModule.js';

const getHealthRoute = defineRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check that this instance reaches its database',
  tag: 'web',
  access: publicAccess,
  response: { status: 204 },
  errorCodes: ['service_unavailable'],
  async handle({ dependencies }) {
    try {
      await dependencies.database.execute(sql`SELECT 1`);
    } catch (error) {
      dependencies.logger.warn({ error }, 'Health check failed');
      throw new ApiError('service_unavailable');
    }
  },
});

export const healthModule: ServerModule = { routes: [getHealthRoute] };
