import { getReviewHistoryPeriod } from '@veilogg/domain/proposals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthSwitcher } from '../../../components/ui/MonthSwitcher';
import { Page } from '../../../components/ui/Page';
import { QueryContent } from '../../../components/ui/QueryContent';
import { useMonthParam } from '../../../hooks/use-month-param';
import { useUrlState } from '../../../hooks/use-url-state';
import { useLogbook } from '../../logbook/hooks/use-logbook';
import { useTollPoints } from '../../suggestions/hooks/use-toll-points';
import { TripPanelOutlet } from '../../trips/components/TripPanelOutlet';
import { MonthReview } from '../components/MonthReview';

const SKELETON_HEIGHTS_PX = [108, 36, 320];

export function ReviewPage(): ReactElement {
  const { t } = useTranslation();
  const month = useMonthParam();
  const { updateParams } = useUrlState();
  const historyQuery = useLogbook(getReviewHistoryPeriod(month));
  const tollPointsQuery = useTollPoints();
  const monthSwitcher = (
    <MonthSwitcher month={month} onChange={(value) => updateParams({ month: value, trip: null })} />
  );
  return (
    <Page title={t('navigation.review')} actions={monthSwitcher}>
      <QueryContent query={historyQuery} skeletonHeightsPx={SKELETON_HEIGHTS_PX}>
        {(history) => (
          <>
            <QueryContent query={tollPointsQuery} skeletonHeightsPx={SKELETON_HEIGHTS_PX}>
              {(tollPoints) => <MonthReview key={month} month={month} history={history} tollPoints={tollPoints} />}
            </QueryContent>
            <TripPanelOutlet logbook={history} />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
