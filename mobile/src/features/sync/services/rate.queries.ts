import { type Rate, tagRecords } from '@veilogg/domain/records';
import { listRepricedTrips, toCanonicalJson } from '@veilogg/domain/sync';
import { isNull } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { getRateTables, listRecords } from '../../../database/record.queries';
import { rates, trips } from '../../../database/record.tables';
import { storeVersions } from '../../../database/version.queries';

/** Replaces the rate table and reprices the unclaimed trips. Returns whether the table differed. */
export async function storeRates(transaction: Database, serverRates: Rate[]): Promise<boolean> {
  const stored = await getRateTables(transaction);
  if (serverRates.length === 0 || toCanonicalJson(stored.rates) === toCanonicalJson(serverRates)) return false;

  await transaction.delete(rates);
  await transaction.insert(rates).values(serverRates.map((record) => ({ id: record.id, record })));
  const unclaimedTrips = await listRecords(transaction, 'trip', isNull(trips.reportId));
  const repricedTrips = listRepricedTrips(unclaimedTrips, { ...stored, rates: serverRates });
  await storeVersions(transaction, tagRecords('trip', repricedTrips));
  return true;
}
