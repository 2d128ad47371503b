import type { Instant, Trip } from '../records';

// A split or merge moves kilometres between two trips. If an edit from a device that has not seen it restored one of
// them whole, those kilometres would be counted twice or not at all. So the route competes apart from the other fields.

/** A track version that a split, merge or trim has replaced. */
export interface ReplacedTrack {
  tripId: string;
  trackVersion: string;
  /** The stamp of the edit that replaced it. */
  replacedAt: Instant;
}

/** Returns the times, places, distances and track of `routeSource`, with the other fields of `detailSource`. */
function combineVersions(routeSource: Trip, detailSource: Trip): Trip {
  const { updatedAt, state, type, vehicleId, purpose, routeNote, passengerCount, passengerNames } = detailSource;
  return { ...routeSource, updatedAt, state, type, vehicleId, purpose, routeNote, passengerCount, passengerNames };
}

/** Returns `edit` with the latest route, and with the other fields of `stored` where only its route is the latest. */
export function reconcileRoute(edit: Trip, stored: Trip, replacedTracks: ReplacedTrack[]): Trip {
  if (stored.trackVersion === null || edit.trackVersion === stored.trackVersion) return edit;
  const isRouteStale = replacedTracks.some(
    ({ tripId, trackVersion, replacedAt }) =>
      tripId === edit.id && (trackVersion === edit.trackVersion || replacedAt > edit.updatedAt),
  );
  if (isRouteStale) return combineVersions(stored, edit);
  return edit.updatedAt < stored.updatedAt ? combineVersions(edit, stored) : edit;
}
