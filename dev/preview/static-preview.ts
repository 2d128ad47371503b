import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const DEV_DIRECTORY = path.join(__dirname, '..');

export interface PreviewServer {
  origin: string;
  close: () => void;
}

/** Bundles the preview into `outputDirectory`, which must be inside dev/. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  const expoArguments = [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'];
  await promisify(execFile)(process.execPath, [...expoArguments, '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves an exported preview on a free loopback port. */
export async function servePreview(directory: string): Promise<PreviewServer> {
  // Metro names the directories of assets from outside dev/ with leading dots.
  const server = createServer(sirv(directory, { dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
