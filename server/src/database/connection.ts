import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export const CONNECTION_TIMEOUT_MS = 5000;

/** A lost connection also fails its query. Without a listener, the `error` event would end the process. */
function ignoreConnectionError(): void {}

/** Close the result with `database.$client.end()`. */
export function openDatabase(databaseUrl: string, poolSize?: number): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Releases the account lock of an instance that vanished without closing its connection.
    idle_in_transaction_session_timeout: 60_000,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Use this in place of `database.transaction`, which never releases a connection whose BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Executor) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, { casing: 'snake_case' }).transaction(operation, config);
  } finally {
    client.release();
  }
}

/** Runs several reads on one snapshot. */
export function runSnapshotRead<Result>(
  database: Database,
  operation: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, operation, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
