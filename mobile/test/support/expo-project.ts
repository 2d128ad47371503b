import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MOBILE_DIRECTORY = join(__dirname, '../..');
const CONFIG_ENTRY_NAMES = ['app.config.ts', 'assets', 'index.ts', 'package.json', 'plugins'];

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'veilogg-expo-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Copies the app's configuration into a repository whose root .env holds `envFileContent`. Returns its mobile/. */
export function copyExpoProject(envFileContent = ''): string {
  const rootDirectory = mkdtempSync(join(temporaryDirectory, 'root-'));
  const projectDirectory = join(rootDirectory, 'mobile');
  for (const name of CONFIG_ENTRY_NAMES) {
    cpSync(join(MOBILE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(MOBILE_DIRECTORY, '../node_modules'), join(rootDirectory, 'node_modules'));
  writeFileSync(join(rootDirectory, '.env'), envFileContent);
  return projectDirectory;
}

/** Returns stdout. For a non-zero exit code, it throws an error whose message includes stderr. */
export function runExpoCli(projectDirectory: string, args: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
