import type { Trip } from '@veilogg/domain/records';
import { type Location, useLocation } from 'react-router';
import { useUrlState } from '../../../hooks/use-url-state';

interface TripPanelState {
  openTripId: string | null;
  unsavedTrip: Trip | undefined;
  /** With `expenseId`, the link also opens that expense's editor. */
  getTripLink: (tripId: string, expenseId?: string) => string;
  openUnsavedTrip: (trip: Trip) => void;
  /** Asks first if there are unsaved edits. */
  requestClose: () => void;
  closePanel: () => void;
}

/** The open trip is the URL's `trip`. One that is not saved yet travels in the history state. */
export function useTripPanel(): TripPanelState {
  const { searchParams, createSearch, updateParams } = useUrlState();
  const { state }: Location<{ unsavedTrip: Trip } | null> = useLocation();
  return {
    openTripId: searchParams.get('trip'),
    unsavedTrip: state?.unsavedTrip,
    getTripLink: (tripId, expenseId) => createSearch({ trip: tripId, expense: expenseId ?? null }),
    openUnsavedTrip: (unsavedTrip) => updateParams({ trip: unsavedTrip.id }, { state: { unsavedTrip } }),
    requestClose: () => updateParams({ trip: null, expense: null }),
    closePanel: () => updateParams({ trip: null, expense: null }, { replace: true }),
  };
}
