// Usage: npm run test:soak. Two instances serve 200 clients while one is killed and PostgreSQL is restarted.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Environment, loadConfig } from '../../src/config';
import { openDatabase } from '../../src/database/connection';
import { type ServerProcess, spawnServer } from '../server-process';
import { createTestAccount } from '../test-account';
import { startTestMailbox } from '../test-mailbox';
import { createTestEnvironment } from '../test-server';
import { type PostgresCluster, startPostgresCluster } from './postgres-cluster';
import { SoakClient } from './soak-client';

/** Each account has two clients. */
const ACCOUNT_COUNT = 100;
const DURATION_MS = 60_000;

async function createClientPairs(environment: Environment, serverUrls: [string, string]): Promise<SoakClient[][]> {
  const config = loadConfig(environment);
  const database = openDatabase(config.DATABASE_URL);
  const accounts = await Promise.all(
    Array.from({ length: ACCOUNT_COUNT }, () => createTestAccount({ config, database }, serverUrls[0])),
  );
  await database.$client.end();
  return accounts.map(({ token }) => [new SoakClient(token, serverUrls), new SoakClient(token, serverUrls)]);
}

async function injectFaults(instance: ServerProcess, cluster: PostgresCluster): Promise<void> {
  await sleep(DURATION_MS / 3);
  console.log('Killing one instance');
  await instance.stop('SIGKILL');
  await sleep(DURATION_MS / 3);
  console.log('Restarting PostgreSQL');
  await cluster.restart();
}

/** Only the surviving instance can answer these pulls, so they also show that it recovered. */
async function assertNoWriteLost(clientPair: SoakClient[]): Promise<void> {
  const expectedTrips = new Map(clientPair.flatMap((client) => [...client.acknowledgedTrips]));
  for (const client of clientPair) {
    await client.pullChanges();
    assert.deepEqual(client.pulledTrips, expectedTrips);
  }
}

function printSummary(clients: SoakClient[]): void {
  const outcomes = clients.flatMap((client) => client.outcomes);
  for (const [outcome, group] of Map.groupBy(outcomes, String)) console.log(`${outcome}: ${group.length} requests`);
  const writeCount = clients.reduce((total, client) => total + client.acknowledgedWriteCount, 0);
  console.log(`${clients.length} clients, ${writeCount} acknowledged writes, none lost`);
}

await using resources = new AsyncDisposableStack();
const cluster = resources.adopt(await startPostgresCluster(), ({ remove }) => remove());
const mailbox = resources.adopt(await startTestMailbox(), ({ close }) => close());
const environment = { ...createTestEnvironment(cluster.url, mailbox.url), DATABASE_POOL_SIZE: '10' };

async function startInstance(): Promise<ServerProcess> {
  return resources.adopt(await spawnServer(environment), async ({ stop }) => void (await stop()));
}

// Both start on an empty database, so their migrations race too.
const [killedInstance, survivingInstance] = await Promise.all([startInstance(), startInstance()]);
const clientPairs = await createClientPairs(environment, [killedInstance.url, survivingInstance.url]);
const clients = clientPairs.flat();

const endTimeMs = Date.now() + DURATION_MS;
await Promise.all([injectFaults(killedInstance, cluster), ...clients.map((client) => client.syncUntil(endTimeMs))]);
await Promise.all(clientPairs.map(assertNoWriteLost));
printSummary(clients);
