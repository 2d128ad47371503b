import { runCommand } from '../src/commands/run-command';
import { createTestDatabase } from './test-database';

/** Stops the run with one line, in place of a failure per test, when PostgreSQL cannot be used. */
export async function setup(): Promise<void> {
  await runCommand(async () => {
    const database = await createTestDatabase();
    await database.drop();
  });
}
