import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { DEV_SECRETS } from '../../../dev/environment';
import { createFakeProcessor } from '../../../dev/fakes/processor/createFakeProcessor';

export async function startTestProcessor() {
  const { router, control } = createFakeProcessor({
    apiKey: DEV_SECRETS.PROCESSOR_API_KEY,
    webhookSecret: DEV_SECRETS.PROCESSOR_WEBHOOK_SECRET,
  });
  const httpServer = express().use(router).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/processor`,
    control,
    async stop() {
      control.close();
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
