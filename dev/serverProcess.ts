import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from './environment';
import { LOOPBACK_HOST } from './httpServers';
import { waitUntil } from './waitUntil';

const ENTRY_ARGUMENTS = {
  source: ['--import', 'tsx', 'src/main.ts'],
  build: ['dist/main.js'],
};

export type ServerEntry = keyof typeof ENTRY_ARGUMENTS;
export type ServerEnvironment = Record<string, string> & { PORT: string };

export interface ServerProcess {
  url: string;
  processId: number | undefined;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface ServerProcessOptions {
  entry?: ServerEntry;
  /** Where the server's log lines go: this process's output, or a file descriptor. */
  logOutput?: 'inherit' | number;
}

export async function startServerProcess(
  environment: ServerEnvironment,
  { entry = 'source', logOutput = 'inherit' }: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ENTRY_ARGUMENTS[entry], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production', ...environment },
    stdio: ['ignore', logOutput, 'inherit'],
  });
  const exited = once(child, 'exit');
  const stopOnExit = (): boolean => child.kill();
  process.once('exit', stopOnExit);
  child.once('exit', () => process.off('exit', stopOnExit));

  const url = `http://${LOOPBACK_HOST}:${environment.PORT}`;
  await waitUntil(`${url}/health answers`, async () => {
    if (child.exitCode !== null) throw new Error(`The server exited with code=${child.exitCode} during start-up`);
    const response = await fetch(`${url}/health`).catch(() => null);
    return response?.ok;
  });

  return {
    url,
    processId: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

/** Runs a command of the server's CLI, and returns its standard output. */
export async function runServerCli(databaseUrl: string, commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/main.ts', ...commandArguments],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  return stdout;
}
