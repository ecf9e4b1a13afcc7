import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** Listens beyond loopback only when other devices must connect. */
export function getListenHost(publicHost: string): string {
  return publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
}

/** Port 0 selects a free port. */
export async function startListening(
  listener: RequestListener,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<RunningServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function findFreePort(): Promise<number> {
  const server = await startListening(() => undefined);
  await server.stop();
  return server.port;
}
