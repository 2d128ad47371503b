import type { Suggestion } from '@veilogg/domain/records';
import type { MapMarker } from '../../platform/map/map.types';

/** Marks the stations and quays that the trip passed. A dismissed ferry that is still deducted was taken. */
export function listSuggestionMarkers(suggestions: Suggestion[]): MapMarker[] {
  return suggestions
    .filter(({ status, ferryKm }) => status !== 'dismissed' || ferryKm > 0)
    .flatMap(({ lat, lng }) => (lat === null || lng === null ? [] : [{ lat, lng, kind: 'toll' }]));
}
