import type { Position } from '@veilogg/domain/records';
import { type GeocodedAddress, listUnresolvedPositions } from '@veilogg/domain/sync';
import { LIMITS } from '@veilogg/domain/validation';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../../api/api-error';
import { commitMutations } from '../../../database/commit-changes';
import type { Database } from '../../../database/database';
import { findRecord } from '../../../database/record.queries';
import { geocodingQueue } from '../../../database/sync.tables';
import { resolveLanguage } from '../../../i18n/resolve-language';
import type { Account } from '../../../session/account.types';

export async function fetchAddress(account: Account, { lat, lng }: Position): Promise<string> {
  const preferences = await account.preferences.read();
  const language = resolveLanguage(preferences.language, account.services.localization.getLanguageCodes());
  const { address } = await account.api.requestJson('get', '/geo/reverse', { query: { lat, lng, language } });
  if (!address) throw new ApiError('unexpected_response', 200);
  return address.slice(0, LIMITS.maxAddressLength);
}

/** Takes the trip off the geocoding queue if it is deleted or has all its addresses. */
async function checkUnresolvedPositions(transaction: Database, tripId: string): Promise<Position[]> {
  const trip = await findRecord(transaction, 'trip', tripId);
  const positions = trip ? listUnresolvedPositions(trip) : [];
  if (positions.length === 0) await transaction.delete(geocodingQueue).where(eq(geocodingQueue.tripId, tripId));
  return positions;
}

async function geocodeTrip(account: Account, tripId: string): Promise<void> {
  const positions = await account.database.write((transaction) => checkUnresolvedPositions(transaction, tripId));
  if (positions.length === 0) return;

  const addresses: GeocodedAddress[] = [];
  for (const position of positions) addresses.push({ ...position, address: await fetchAddress(account, position) });
  await commitMutations(account, async () => [
    { mutationId: createUuid(), operation: 'fillAddresses', kind: 'trip', id: tripId, addresses },
  ]);
}

/** Fills in the addresses that are shown as "Unknown place". */
export async function geocodeTrips(account: Account): Promise<void> {
  const rows = await account.database.read((database) => database.select().from(geocodingQueue));
  for (const { tripId } of rows) await geocodeTrip(account, tripId);
}
