// Exports the iOS and Android bundles, and fails if a source map lists a module that must not ship.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE =
  /^\/(dev|e2e|server|portal|(mobile|domain)\/test)\/|\/node_modules\/(react-native-web|sql\.js)\//;

function checkBundle(platform: string): void {
  const sourceMapPaths = globSync(`mobile/dist/_expo/static/js/${platform}/*.map`);
  const sources = sourceMapPaths.flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources);
  // FORBIDDEN_SOURCE relies on source paths that start at the repository's root.
  if (!sources.includes('/mobile/index.ts'))
    throw new Error(`The ${platform} source map does not list /mobile/index.ts.`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Hermes ships no bytecode compiler for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync('expo', ['export', '--source-maps', ...platformOptions, ...bytecodeOptions], {
  cwd: 'mobile',
  // A release bundle requires an HTTPS address. The exported bundles do not contain it.
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://example.com' },
  stdio: 'inherit',
});
PLATFORMS.forEach(checkBundle);
