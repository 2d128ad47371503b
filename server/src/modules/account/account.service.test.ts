import { expect, it } from 'vitest';
import { createFullAccount } from '../../../test/full-account';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const pool = server.context.database.$client;

/** Returns the rows of every table that has any, as text, by table name. */
async function dumpTables() {
  const { rows: tables } = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const dump: Record<string, string> = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query(`select * from ${tablename}`);
    if (rows.length > 0) dump[tablename] = JSON.stringify(rows);
  }
  return dump;
}

it('leaves no data of a deleted account in any table', async () => {
  const { account } = await createFullAccount(server);
  await server.api.post('/auth/code/request').send({ email: account.email });

  await account.api.delete('/account').expect(204);

  const dump = await dumpTables();
  expect(Object.keys(dump).sort()).toEqual(['deleted_accounts', 'rate_limits', 'rates']);
  expect(JSON.stringify(dump)).not.toMatch(new RegExp(`${account.userId}|${account.email}`));
});
