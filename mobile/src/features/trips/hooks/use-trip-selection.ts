import type { Trip } from '@veilogg/domain/records';
import { useState } from 'react';

export interface TripSelection {
  isActive: boolean;
  trips: Trip[];
  hasTrip: (trip: Trip) => boolean;
  /** Replaces the selection, and activates it. */
  selectTrips: (trips: Trip[]) => void;
  toggleTrip: (trip: Trip) => void;
  endSelection: () => void;
}

/** Only members of `listedTrips` count as selected, so that no action reaches a trip that a filter hides. */
export function useTripSelection(listedTrips: Trip[]): TripSelection {
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const trips = listedTrips.filter(hasTrip);

  function hasTrip(trip: Trip): boolean {
    return selectedIds?.has(trip.id) ?? false;
  }

  function selectTrips(newTrips: Trip[]): void {
    setSelectedIds(new Set(newTrips.map((trip) => trip.id)));
  }

  return {
    isActive: selectedIds !== null,
    trips,
    hasTrip,
    selectTrips,
    toggleTrip: (trip) => selectTrips(hasTrip(trip) ? trips.filter(({ id }) => id !== trip.id) : [...trips, trip]),
    endSelection: () => setSelectedIds(null),
  };
}
