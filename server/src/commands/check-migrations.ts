// Fails if a table definition has changed since the latest migration.
import { glob, readFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { SetupError } from '../setup-error';
import { runCommand } from './run-command';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

async function listFileUrls(pattern: string): Promise<URL[]> {
  const relativePaths = await Array.fromAsync(glob(pattern, { cwd: SERVER_DIRECTORY }));
  return relativePaths.sort().map((relativePath) => pathToFileURL(SERVER_DIRECTORY + relativePath));
}

await runCommand(async () => {
  const tableUrls = await listFileUrls('src/**/*.tables.ts');
  const tables = Object.assign({}, ...(await Promise.all(tableUrls.map((url) => import(url.href)))));
  const snapshotUrls = await listFileUrls('migrations/meta/*_snapshot.json');
  const latestSnapshot = JSON.parse(await readFile(snapshotUrls.at(-1) ?? '', 'utf8'));

  const statements = await generateMigration(
    latestSnapshot,
    generateDrizzleJson(tables, undefined, undefined, 'snake_case'),
  );
  if (statements.length > 0) {
    throw new SetupError('A table has changed without a migration: run "npm run generate:migration --prefix server".');
  }
});
