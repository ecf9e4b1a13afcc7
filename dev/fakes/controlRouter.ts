import path from 'node:path';
import express, { Router, type RequestHandler } from 'express';
import { createApiClient } from '../apiClient';
import type { Mailbox } from './mailbox';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Phones on the LAN need the hosted card form, but not the mailbox or the API key. */
const requireLoopbackClient: RequestHandler = (request, response, next) => {
  if (LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) next();
  else response.status(403).type('text').send('The control page answers only on localhost.');
};

/** Serves the control page, the mailbox, and the venue API with the seeded key attached. */
export function createControlRouter(apiUrl: string, apiKey: string, mailbox: Mailbox): Router {
  const venue = createApiClient(apiUrl, apiKey);
  const router = Router();

  router.use(requireLoopbackClient, express.static(path.join(__dirname, 'control-page')));
  router.get('/jsQR.js', (_request, response) => response.sendFile(require.resolve('jsqr'), { dotfiles: 'allow' }));
  router.get('/venue-api-key', (_request, response) => response.json({ apiKey }));
  router.get('/mail', async (request, response) => {
    response.json({ items: await mailbox.listMessages(request.query.to?.toString()) });
  });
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
