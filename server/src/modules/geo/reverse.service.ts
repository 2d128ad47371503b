import type { Language, Position } from '@veilogg/domain/records';
import { getDistanceM } from '@veilogg/domain/track';
import type { Executor } from '../../database/connection';
import { findNearestAddress } from './address.queries';
import { findNearestTown } from './towns';

const AT_ADDRESS_RADIUS_M = 150;
const NEAR_ADDRESS_RADIUS_M = 2000;
const NEAR_TOWN_RADIUS_M = 30_000;

const NEAR_WORDS: Record<Language, string> = { nb: 'Nær', en: 'Near' };

/** Never claims more precision than the data has. */
export async function describePosition(executor: Executor, position: Position, language: Language): Promise<string> {
  const place = await findNearestAddress(executor, position);
  if (place) {
    const distanceM = getDistanceM(position, place);
    if (distanceM <= AT_ADDRESS_RADIUS_M) return place.address;
    if (distanceM <= NEAR_ADDRESS_RADIUS_M) return `${NEAR_WORDS[language]} ${place.address}`;
  }
  const town = await findNearestTown(position);
  if (getDistanceM(position, town) <= NEAR_TOWN_RADIUS_M) return `${NEAR_WORDS[language]} ${town.address}`;
  return `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`;
}
