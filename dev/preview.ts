import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { REPOSITORY_DIRECTORY } from './environment';
import { startListening, type RunningServer } from './httpServers';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/app/dist');

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export async function runExpoExport(exportArguments: string[], environment: NodeJS.ProcessEnv = {}): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

/** Builds the browser preview in production mode. REUSE_PREVIEW=1 keeps the previous build. */
export async function exportPreview(): Promise<void> {
  if (!process.env.REUSE_PREVIEW)
    await runExpoExport(['--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev/app']);
}

export function startPreviewServer(): Promise<RunningServer> {
  const app = express();
  app.use(express.static(PREVIEW_DIRECTORY, { dotfiles: 'allow' }));
  // Any other path is a deep link.
  app.use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }));
  return startListening(app);
}
