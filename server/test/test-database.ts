import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { loadDatabaseUrl } from '../src/config';
import { createDatabaseIfMissing, replaceDatabaseName, withConnection } from '../src/database/setup';

const ROOT_ENV_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Returns the URL of the `postgres` database on the server that DATABASE_URL names. */
function getMaintenanceUrl(): string {
  if (existsSync(ROOT_ENV_PATH)) process.loadEnvFile(ROOT_ENV_PATH);
  return replaceDatabaseName(loadDatabaseUrl(), 'postgres');
}

/** Creates an empty database with a random name. The one that DATABASE_URL names is never touched. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const maintenanceUrl = getMaintenanceUrl();
  const name = `veilogg_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(maintenanceUrl, name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      await withConnection(maintenanceUrl, (client) => client.query(`drop database ${name}`));
    },
  };
}
