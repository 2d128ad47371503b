import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../test/test-database';
import { createDatabaseIfMissing, migrateDatabase, withConnection } from './setup';

async function createDatabaseUrl() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** Listens on loopback, and answers a connection's first message with `reply` before it closes the connection. */
async function startSocketServer(reply: Buffer) {
  const socketServer = createServer((socket) => socket.once('data', () => socket.end(reply)));
  await once(socketServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void socketServer.close());
  return (socketServer.address() as AddressInfo).port;
}

function buildErrorResponse(sqlState: string) {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0Mrefused\0\0`);
  return Buffer.concat([Buffer.from('E'), Buffer.from([0, 0, 0, fields.length + 4]), fields]);
}

async function countRates(databaseUrl: string) {
  return (await withConnection(databaseUrl, (client) => client.query('select from rates'))).rowCount;
}

it('applies each migration once when three instances start together', async () => {
  const databaseUrl = await createDatabaseUrl();
  await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);
  expect(await countRates(databaseUrl)).toBe(1);
});

it('keeps an existing database', async () => {
  const databaseUrl = await createDatabaseUrl();
  await migrateDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  expect(await countRates(databaseUrl)).toBe(1);
});

it('says what to do when PostgreSQL is unreachable, without the password', async () => {
  const port = await startSocketServer(Buffer.alloc(0));
  await expect(migrateDatabase(`postgres://driver:secret@127.0.0.1:${port}/veilogg`)).rejects.toThrow(
    `PostgreSQL is unreachable at 127.0.0.1:${port}: start it, or correct DATABASE_URL in .env.`,
  );
});

it.each([
  ['28P01', 'PostgreSQL refused the login of "driver": create the role'],
  ['28000', 'PostgreSQL refused the login of "driver": create the role'],
  ['3D000', 'PostgreSQL has no database "veilogg": run "createdb veilogg"'],
])('says what to do for SQLSTATE %s', async (sqlState, expectedMessage) => {
  const port = await startSocketServer(buildErrorResponse(sqlState));
  await expect(migrateDatabase(`postgres://driver:secret@127.0.0.1:${port}/veilogg`)).rejects.toThrow(expectedMessage);
});
