import type { Place } from '@veilogg/domain/favourites';
import { LIMITS } from '@veilogg/domain/validation';
import type { Account } from '../../../session/account.types';

const MIN_QUERY_LENGTH = 2;

/** Returns null when `query` is too short or too long to search for. */
export async function searchAddresses({ api }: Account, query: string, signal?: AbortSignal): Promise<Place[] | null> {
  if (query.length < MIN_QUERY_LENGTH || query.length > LIMITS.maxAddressLength) return null;
  const { results } = await api.requestJson('get', '/geo/search', { query: { q: query }, signal });
  return results;
}
