import path from 'node:path';
import express, { Router } from 'express';
import { createApiClient } from '../apiClient';

/** Serves the control page, and the venue API with the seeded key attached. */
export function createControlRouter(apiUrl: string, apiKey: string): Router {
  const venue = createApiClient(apiUrl, apiKey);
  const router = Router();

  router.use(express.static(path.join(__dirname, 'control-page')));
  router.get('/jsQR.js', (_request, response) => response.sendFile(require.resolve('jsqr'), { dotfiles: 'allow' }));
  router.get('/venue-api-key', (_request, response) => response.json({ apiKey }));
  router.all('/venue/*path', express.json(), async (request, response) => {
    const { status, headers, data } = await venue.request<string>({
      method: request.method,
      url: request.originalUrl,
      data: request.body,
      responseType: 'text',
      validateStatus: null,
    });
    response
      .status(status)
      .type(String(headers['content-type'] ?? 'text'))
      .send(data);
  });
  return router;
}
