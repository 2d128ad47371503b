import { useCallbackRef } from '@mantine/hooks';
import type { Trip } from '@veilogg/domain/records';
import { useState } from 'react';
import { type Selection, toggleSelection } from '../selection';

interface TripSelection {
  /** Only trips that are on screen, so that no action reaches one that a filter hides. */
  selectedTrips: Trip[];
  toggleTrip: (trip: Trip, isRange: boolean) => void;
  selectTrips: (trips: Trip[]) => void;
}

export function useTripSelection(visibleTrips: Trip[]): TripSelection {
  const [selection, setSelection] = useState<Selection>({ ids: new Set(), anchorId: null });
  const rowIds = visibleTrips.map(({ id }) => id);
  return {
    selectedTrips: visibleTrips.filter(({ id }) => selection.ids.has(id)),
    toggleTrip: useCallbackRef(({ id }: Trip, isRange: boolean) =>
      setSelection(toggleSelection(selection, rowIds, id, isRange)),
    ),
    selectTrips: (trips) => setSelection({ ids: new Set(trips.map(({ id }) => id)), anchorId: null }),
  };
}
