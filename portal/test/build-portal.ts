import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** Builds the portal into `dev/dist/<buildName>`, and returns that directory. Runs from the repository's root. */
export async function buildPortal(buildName: string, { mapboxToken = '' } = {}): Promise<string> {
  const outputDirectory = path.resolve('dev/dist', buildName);
  const args = ['run', 'build', '--workspace', 'portal', '--', '--emptyOutDir', '--outDir', outputDirectory];
  await promisify(execFile)('npm', args, { env: { ...process.env, EXPO_PUBLIC_MAPBOX_TOKEN: mapboxToken } });
  return outputDirectory;
}
