import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from '../dependencies.js';
import { createApp } from './createApp.js';

/** Longer than the 60 s idle timeout of common proxies, so the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

export interface HttpServer {
  port: number;
  /** Refuses new connections, ends the live streams and waits for the requests in progress. */
  stop(): Promise<void>;
}

export async function startHttpServer(dependencies: Dependencies): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
  server.listen(dependencies.configuration.PORT, dependencies.configuration.HOST);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closed = once(server, 'close');
      server.close();
      // close() ends only the connections that are idle now; the others become idle after their response.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await dependencies.liveUpdateHub.close();
      await closed;
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}
