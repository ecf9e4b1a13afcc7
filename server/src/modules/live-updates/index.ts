import { isDeepStrictEqual } from 'node:util';
import { userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import type { ServerModule } from '../ServerModule.js';
import type { Subscriber } from './SubscriberRegistry.js';

const HEARTBEAT_INTERVAL_MS = 20_000;

const streamUpdatesRoute = defineRoute({
  operationId: 'streamUpdates',
  method: 'get',
  path: '/me/stream',
  summary: 'Stream server-sent events: `ready` once, `update` with `{ topics }` to refetch, `heartbeat` every 20 s',
  tag: 'web',
  access: userAccess,
  response: { status: 200, contentType: 'text/event-stream' },
  errorCodes: ['service_unavailable'],
  async handle({ dependencies, caller, request, response }) {
    function sendEvent(event: string, data: object): void {
      if (!response.writableEnded) response.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    }

    // The client left during authentication, so `close` would never fire.
    if (response.closed) return;

    const subscriber: Subscriber = {
      caller,
      send(topics) {
        // The app refetches everything on `ready`, which covers the updates before it.
        if (response.headersSent) sendEvent('update', { topics });
      },
      end: () => response.end(),
    };
    const heartbeatTimer = setInterval(() => sendEvent('heartbeat', {}), HEARTBEAT_INTERVAL_MS);
    response.on('close', () => {
      clearInterval(heartbeatTimer);
      dependencies.liveUpdateHub.unsubscribe(subscriber);
    });
    await dependencies.liveUpdateHub.subscribe(subscriber);

    // An access change between authentication and subscription had no stream to end.
    const currentCaller = await userAccess.authenticate(dependencies, request);
    if (response.writableEnded || !isDeepStrictEqual(currentCaller, caller)) {
      response.end();
      return;
    }

    response.writeHead(200, { 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
    sendEvent('ready', {});
  },
});

export const liveUpdatesModule: ServerModule = { routes: [streamUpdatesRoute] };
