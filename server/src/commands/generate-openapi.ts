// Usage: generate-openapi.ts [--check]. With --check it writes nothing, and fails if openapi.json is stale.
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createOpenApiDocument } from '../http/openapi';
import { routes } from '../routes';
import { SetupError } from '../setup-error';
import { runCommand } from './run-command';

const DOCUMENT_URL = new URL('../../openapi.json', import.meta.url);

await runCommand(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const json = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`;
  if (!values.check) {
    await writeFile(DOCUMENT_URL, json);
  } else if (json !== (await readFile(DOCUMENT_URL, 'utf8'))) {
    throw new SetupError('server/openapi.json is stale: run "npm run generate:api" in the repository root.');
  }
});
