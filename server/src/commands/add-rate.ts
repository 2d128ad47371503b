// Usage: npm run add:rate -- --valid-from 2027-01-01 --per-km 5.30
import { loadDatabaseUrl } from '../config';
import { openDatabase } from '../database/connection';
import { migrateDatabase } from '../database/setup';
import { parseRateArguments } from '../modules/rates/rate-arguments';
import { listRates } from '../modules/rates/rate.queries';
import { saveRate } from '../modules/rates/rate.service';
import { runCommand } from './run-command';

await runCommand(async () => {
  const databaseUrl = loadDatabaseUrl();
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  try {
    const rate = parseRateArguments(process.argv.slice(2), await listRates(database));
    const repricedCount = await saveRate(database, rate);
    console.log(`Saved ${JSON.stringify(rate)} and repriced ${repricedCount} unclaimed trips.`);
  } finally {
    await database.$client.end();
  }
});
