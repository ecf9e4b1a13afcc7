import { startTemporaryBackend, type Backend } from '../backend';
import { findFreePort, LOOPBACK_HOST } from '../httpServers';
import { startServerProcess, type ServerProcess } from '../serverProcess';

export const PROCESSOR_TIMEOUT_MS = 1000;

/** Two server processes on one temporary database. */
export interface Cluster {
  backend: Backend;
  urls: string[];
  /** Throws when an instance has ended without being killed. */
  assertAlive(): Promise<void>;
  /** Sends SIGKILL to the instance, and resolves when its replacement answers. */
  killAndRestart(instanceIndex: number): Promise<void>;
  stop(): Promise<void>;
}

export async function startCluster(logOutput: number): Promise<Cluster> {
  const backend = await startTemporaryBackend({
    logOutput,
    environment: { PROCESSOR_TIMEOUT_MS: String(PROCESSOR_TIMEOUT_MS) },
  });
  const port = await findFreePort();
  const secondEnvironment = {
    ...backend.serverEnvironment,
    PORT: String(port),
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${port}`,
  };
  let secondServer: ServerProcess = await startServerProcess(secondEnvironment, { logOutput });

  const urls = [backend.server.url, secondServer.url];

  async function assertAlive(): Promise<void> {
    for (const url of urls) {
      await fetch(`${url}/health`).catch((error: unknown) => {
        throw new Error(`The instance at url=${url} has crashed`, { cause: error });
      });
    }
  }

  return {
    backend,
    urls,
    assertAlive,
    async killAndRestart(instanceIndex) {
      await assertAlive();
      if (instanceIndex === 0) {
        await backend.server.stop('SIGKILL');
        backend.server = await startServerProcess(backend.serverEnvironment, { logOutput });
      } else {
        await secondServer.stop('SIGKILL');
        secondServer = await startServerProcess(secondEnvironment, { logOutput });
      }
    },
    async stop() {
      await secondServer.stop();
      await backend.stop();
    },
  };
}
