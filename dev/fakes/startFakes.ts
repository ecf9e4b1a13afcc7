import express, { type Express, type RequestHandler } from 'express';
import { DEV_SECRETS } from '../environment';
import { getListenHost, LOOPBACK_HOST, startListening } from '../httpServers';
import { startMailbox, type Mailbox } from './mailbox';
import { createFakeProcessor } from './processor/createFakeProcessor';
import type { ProcessorControl } from './processor/ProcessorControl';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

export interface Fakes {
  /** Routes added to it answer loopback clients only. */
  app: Express;
  url: string;
  mailbox: Mailbox;
  processor: ProcessorControl;
  /** The variables that point a server at these fakes. */
  serverEnvironment: Record<string, string>;
  stop(): Promise<void>;
}

/** Phones on the LAN need the hosted card form, but not the mailbox or the venue's API key. */
const requireLoopbackClient: RequestHandler = (request, response, next) => {
  if (LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) next();
  else response.status(403).type('text').send('The control page answers only on localhost.');
};

/** Starts the card processor and the mailbox. A browser reaches the hosted card form at `publicHost`. */
export async function startFakes(ports: { fakes: number; smtp: number }, publicHost = LOOPBACK_HOST): Promise<Fakes> {
  const mailbox = await startMailbox(ports.smtp);
  const app = express();
  const httpServer = await startListening(app, ports.fakes, getListenHost(publicHost));
  const url = `http://${LOOPBACK_HOST}:${httpServer.port}`;
  const { PROCESSOR_API_KEY, PROCESSOR_WEBHOOK_SECRET } = DEV_SECRETS;
  const processor = createFakeProcessor({
    apiKey: PROCESSOR_API_KEY,
    webhookSecret: PROCESSOR_WEBHOOK_SECRET,
    publicUrl: `http://${publicHost}:${httpServer.port}`,
  });

  app.use(processor.router, requireLoopbackClient);
  app.get('/mail', async (request, response) => {
    response.json({ items: await mailbox.listMessages(request.query.to?.toString()) });
  });

  return {
    app,
    url,
    mailbox,
    processor: processor.control,
    serverEnvironment: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${mailbox.port}`,
      PROCESSOR_URL: `${url}/processor`,
      PROCESSOR_API_KEY,
      PROCESSOR_WEBHOOK_SECRET,
    },
    async stop() {
      processor.control.close();
      await Promise.all([httpServer.stop(), mailbox.stop()]);
    },
  };
}
