import { loadDatabaseUrl } from '../config';
import { migrateDatabase } from '../database/setup';
import { runCommand } from './run-command';

await runCommand(() => migrateDatabase(loadDatabaseUrl()));
