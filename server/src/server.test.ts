import { spawnSync } from 'node:child_process';
import { tagRecords } from '@veilogg/domain/records';
import { buildTrip } from '@veilogg/domain/test/builders';
import { describe, expect, it, onTestFinished } from 'vitest';
import { SERVER_ARGUMENTS, SERVER_DIRECTORY, spawnServer } from '../test/server-process';
import { createTestAccount } from '../test/test-account';
import { useTestServer } from '../test/use-test-server';
import { replaceDatabaseName, withConnection } from './database/setup';
import { withAccountLock } from './modules/records/write-records';

const server = await useTestServer();
const { database, config } = server.context;
const POLL_OPTIONS = { timeout: 30_000 };

async function countBlockedQueries() {
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await database.$client.query(query)).rowCount;
}

it('finishes a push in progress after SIGTERM, and exits with code 0', async () => {
  const instance = await spawnServer(server.environment);
  onTestFinished(() => void instance.child.kill('SIGKILL'));
  const account = await createTestAccount(server.context, instance.url);

  const [results, exitCode] = await withAccountLock(database, account.userId, async () => {
    const blockedPush = account.pushChanges({ upserts: tagRecords('trip', [buildTrip()]) });
    await expect.poll(countBlockedQueries, POLL_OPTIONS).toBe(1);
    const exit = instance.stop('SIGTERM');
    await expect.poll(() => fetch(`${instance.url}/health`).catch(() => 'refused'), POLL_OPTIONS).toBe('refused');
    return [blockedPush, exit];
  });

  expect(await results).toMatchObject([{ status: 'stored' }]);
  expect(await exitCode).toBe(0);
});

it('refuses to start without JWT_SECRET, in one line', () => {
  const env = { ...server.environment, JWT_SECRET: '' };
  const { status, stderr } = spawnSync(process.execPath, SERVER_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    env,
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringMatching(/^Set JWT_SECRET to .*\n$/)]);
});

describe('GET /health', () => {
  async function setDatabaseAvailable(isAvailable: boolean) {
    const name = new URL(config.DATABASE_URL).pathname.slice(1);
    await withConnection(replaceDatabaseName(config.DATABASE_URL, 'postgres'), async (client) => {
      await client.query(`alter database ${name} allow_connections ${isAvailable}`);
      await client.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
    });
  }

  it('answers 503 while the database refuses connections, and recovers by itself', async () => {
    await setDatabaseAvailable(false);
    const outageResponse = await server.api.get('/health');
    await setDatabaseAvailable(true);
    expect(outageResponse).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
    expect((await server.api.get('/health')).status).toBe(200);
  });
});
