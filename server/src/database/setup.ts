import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../setup-error';
import { CONNECTION_TIMEOUT_MS } from './connection';
import { getErrorCode } from './database-errors';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

function describeConnectionError(error: unknown, { host, port, user, database }: pg.Client): string {
  const code = getErrorCode(error);
  if (code === INVALID_CATALOG_NAME) {
    return `PostgreSQL has no database "${database}": run "createdb ${database}", or correct DATABASE_URL.`;
  }
  // node-postgres itself raises the SASL error when the server asks for a password and the URL has none.
  if (
    code.startsWith(INVALID_AUTHORIZATION_CLASS) ||
    code === INSUFFICIENT_PRIVILEGE ||
    String(error).includes('SASL')
  ) {
    const login = user ? `the login of "${user}"` : 'a login without a role name';
    return `PostgreSQL refused ${login}: create the role as the README says, and put its name and password in DATABASE_URL in .env.`;
  }
  return `PostgreSQL is unreachable at ${host}:${port}: start it, or correct DATABASE_URL in .env.`;
}

/** Runs `operation` on a connection of its own. A failure to connect throws a `SetupError`. */
export async function withConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect().catch((error: unknown) => {
      throw new SetupError(describeConnectionError(error, client), { cause: error });
    });
    return await operation(client);
  } finally {
    await client.end();
  }
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 1) return;
    try {
      await client.query(`create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`);
    } catch (error) {
      if (getErrorCode(error) !== INSUFFICIENT_PRIVILEGE) throw error;
      throw new SetupError(
        `The role "${client.user}" may not create the database "${databaseName}": as a PostgreSQL superuser, run ALTER ROLE "${client.user}" CREATEDB.`,
      );
    }
  });
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // A second instance waits here, and then finds nothing to apply. Closing the connection releases the lock.
    await client.query(`select pg_advisory_lock(hashtext('veilogg_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
