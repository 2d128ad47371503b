import type { Trip } from '../records';

// A split moves kilometres to another trip. If an edit from a device that has not seen it restored the whole route,
// they would be counted twice. So the route competes apart from the other fields. Only a split or a trim changes a
// trip's track, and both shorten it, so the shorter of two routes is never the outdated one.

/** Returns the times, places, distances and track of `routeSource`, with the other fields of `detailSource`. */
function combineVersions(routeSource: Trip, detailSource: Trip): Trip {
  const { updatedAt, state, type, vehicleId, purpose, routeNote, passengerCount, passengerNames } = detailSource;
  return { ...routeSource, updatedAt, state, type, vehicleId, purpose, routeNote, passengerCount, passengerNames };
}

/** Returns `edit` with the shorter route, and with the other fields of `stored` where only its route wins. */
export function reconcileRoute(edit: Trip, stored: Trip): Trip {
  if (stored.trackVersion === null || edit.trackVersion === stored.trackVersion) return edit;
  const isShorter = (edit.gpsDistanceKm ?? 0) < (stored.gpsDistanceKm ?? 0);
  if (!isShorter) return combineVersions(stored, edit);
  return edit.updatedAt < stored.updatedAt ? combineVersions(edit, stored) : edit;
}
