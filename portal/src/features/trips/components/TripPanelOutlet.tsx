import { type ReactElement, useState } from 'react';
import { type Logbook, selectAggregate } from '../../logbook/hooks/use-logbook';
import { useTripPanel } from '../hooks/use-trip-panel';
import { TripPanel } from './TripPanel';

function OpenTripPanel({ logbook }: { logbook: Logbook }): ReactElement | null {
  const { openTripId, unsavedTrip } = useTripPanel();
  const listedTrip = logbook.trips.find(({ id }) => id === openTripId);
  // The panel and its edits stay if another device deletes the trip or moves it out of the period.
  const [tripAtOpening] = useState(listedTrip ?? unsavedTrip);
  const trip = listedTrip ?? tripAtOpening;
  return trip ? <TripPanel aggregate={selectAggregate(logbook, trip)} /> : null;
}

/** Shows the trip that the URL names, from the records that the page has loaded. */
export function TripPanelOutlet({ logbook }: { logbook: Logbook }): ReactElement | null {
  const { openTripId } = useTripPanel();
  return openTripId === null ? null : <OpenTripPanel key={openTripId} logbook={logbook} />;
}
