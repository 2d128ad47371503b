import { lazy, type ReactElement, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { CrashMessage } from '../../../components/ui/CrashMessage';
import { SidePanel } from '../../../components/ui/SidePanel';
import { type Logbook, selectAggregate } from '../../logbook/services/logbook.service';
import { useTripPanel } from '../hooks/use-trip-panel';

const TripPanel = lazy(async () => ({ default: (await import('./TripPanel')).TripPanel }));

function OpenTripPanel({ logbook }: { logbook: Logbook }): ReactElement | null {
  const { openTripId, unsavedTrip } = useTripPanel();
  const listedTrip = logbook.trips.find(({ id }) => id === openTripId);
  // The panel and its edits stay if another device deletes the trip or moves it out of the period.
  const [tripAtOpening] = useState(listedTrip ?? unsavedTrip);
  const trip = listedTrip ?? tripAtOpening;
  return trip ? <TripPanel aggregate={selectAggregate(logbook, trip)} /> : null;
}

/** Shows the trip that the URL names, from the records that the page has loaded. */
export function TripPanelOutlet({ logbook }: { logbook: Logbook }): ReactElement {
  const { t } = useTranslation();
  const { openTripId, closePanel } = useTripPanel();
  const errorPanel = (
    <SidePanel title={t('loadFailed')} onClose={closePanel}>
      <CrashMessage />
    </SidePanel>
  );
  return (
    <Suspense>
      {openTripId !== null && (
        <ErrorBoundary key={openTripId} fallback={errorPanel}>
          <OpenTripPanel logbook={logbook} />
        </ErrorBoundary>
      )}
    </Suspense>
  );
}
