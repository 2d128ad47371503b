import { parseArgs } from 'node:util';
import { loadDatabaseUrl } from '../config';
import { migrateDatabase } from '../database/setup';
import { describeError } from '../imports/describe-error';
import type { ImportOptions } from '../imports/import-options';
import { SetupError } from '../setup-error';
import { runCommand } from './run-command';

interface ImportCommand {
  usage: string;
  defaultSource: string;
  /** Returns the line to print on success. */
  runImport(databaseUrl: string, source: string, options: ImportOptions): Promise<string>;
}

async function executeImport({ usage, defaultSource, runImport }: ImportCommand): Promise<string> {
  const { values, positionals } = parseArgs({
    options: { 'allow-shrinkage': { type: 'boolean' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) return `Usage: ${usage}`;
  if (positionals.length > 1) throw new Error(`Expected one source, got ${positionals.length}`);

  const databaseUrl = loadDatabaseUrl();
  await migrateDatabase(databaseUrl);
  const options = { allowsShrinkage: values['allow-shrinkage'], reportProgress: console.error };
  return runImport(databaseUrl, positionals[0] ?? defaultSource, options);
}

export function runImportCommand(command: ImportCommand): Promise<void> {
  return runCommand(async () => {
    try {
      console.log(await executeImport(command));
    } catch (error) {
      throw new SetupError(`Import failed, and the stored data is unchanged. ${describeError(error)}.`);
    }
  });
}
