import { randomUUID } from 'node:crypto';
import { toInstant } from '@veilogg/domain/format';
import type { Config } from '../../server/src/config';
import { createDatabaseIfMissing } from '../../server/src/database/setup';
import { startServer } from '../../server/src/server';
import { createTestAccount } from '../../server/test/test-account';
import { buildDemoAccount } from '../demo/account';
import { loadDemoGeodata } from '../demo/load-geodata';
import { DEMO_LOGIN } from '../demo/login';

/** Creates and migrates the database, and pushes the demo account through a temporary server unless it exists. */
export async function prepareDatabase(config: Config): Promise<void> {
  await createDatabaseIfMissing(config.DATABASE_URL);
  const { context, port, close } = await startServer({ ...config, HOST: '127.0.0.1', PORT: 0, LOG_LEVEL: 'error' });
  try {
    await loadDemoGeodata(context);
    const { rowCount } = await context.database.$client.query('select from users where email = $1', [DEMO_LOGIN.email]);
    if (rowCount === 1) return;
    const account = await createTestAccount(context, `http://127.0.0.1:${port}`, DEMO_LOGIN);
    await account.seedRecords(
      buildDemoAccount({ userId: account.userId, now: toInstant(Date.now()), createId: randomUUID }),
    );
  } finally {
    await close();
  }
}
