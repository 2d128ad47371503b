import { useHotkeys } from '@mantine/hooks';
import { fromOsloDateTime, getMonthPeriod } from '@veilogg/domain/format';
import { findDefaultVehicle } from '@veilogg/domain/settings';
import { createManualTrip } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCarSportOutline } from 'react-icons/io5';
import { getCurrentMonth, getNow } from '../../../api/server-clock';
import { AddButton } from '../../../components/ui/AddButton';
import { Banner, BannerLink } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { MonthSwitcher } from '../../../components/ui/MonthSwitcher';
import { Page } from '../../../components/ui/Page';
import { QueryContent } from '../../../components/ui/QueryContent';
import { useMonthParam } from '../../../hooks/use-month-param';
import { useUrlState } from '../../../hooks/use-url-state';
import { createId } from '../../../platform/create-id';
import { useAccount } from '../../account/hooks/use-account';
import { TripPanelOutlet } from '../../trips/components/TripPanelOutlet';
import { useTripPanel } from '../../trips/hooks/use-trip-panel';
import { MonthSummary } from '../components/MonthSummary';
import { TripBrowser } from '../components/TripBrowser';
import { useInlineEdits } from '../hooks/use-inline-edits';
import { useLogbook } from '../hooks/use-logbook';

export function LogbookPage(): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const { profile, vehicles } = useAccount();
  const month = useMonthParam();
  const { updateParams } = useUrlState();
  const { openTripId, openUnsavedTrip } = useTripPanel();
  const query = useLogbook(getMonthPeriod(month));
  const inlineEdits = useInlineEdits();

  function addTrip(): void {
    const now = month === getCurrentMonth() ? getNow() : fromOsloDateTime({ date: `${month}-01`, time: '12:00' });
    openUnsavedTrip(createManualTrip({ id: createId(), vehicleId: findDefaultVehicle(vehicles)?.id ?? null, now }));
  }
  useHotkeys(openTripId === null ? [['n', addTrip]] : []);

  const actions = (
    <>
      <MonthSwitcher month={month} onChange={(value) => updateParams({ month: value, trip: null })} />
      <AddButton variant="filled" size="sm" onClick={addTrip}>
        {t('addTrip')}
      </AddButton>
    </>
  );
  return (
    <Page title={t('common:navigation.logbook')} actions={actions}>
      {profile === null && (
        <Banner tone="info" action={<BannerLink to="/settings" label={t('setup.action')} />}>
          {t('setup.message')}
        </Banner>
      )}
      <QueryContent query={query} skeletonHeightsPx={[108, 36, 480]}>
        {(logbook) => (
          <>
            <MonthSummary month={month} logbook={logbook} />
            {logbook.trips.length > 0 ? (
              <TripBrowser logbook={logbook} inlineEdits={inlineEdits} />
            ) : (
              <Card>
                <EmptyState icon={IoCarSportOutline} title={t('empty.title')} description={t('empty.description')} />
              </Card>
            )}
            <TripPanelOutlet logbook={logbook} />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
