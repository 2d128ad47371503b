import { Button } from '@mantine/core';
import { describeSignalProblems, findOverlappingTrips } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Banner } from '../../../components/ui/Banner';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import type { TripEditor } from '../hooks/use-trip-editor';
import { useTripHistory } from '../hooks/use-trip-history';

export function TripNotices({ editor: { storedTrip, editedTrip } }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { formatDayAndTime } = useFormat();
  const history = useTripHistory(storedTrip);
  const [overlappingTrip] = findOverlappingTrips(editedTrip, history?.trips ?? []);
  const signalProblems = describeSignalProblems(storedTrip, language);
  const { reportId } = storedTrip;
  const reportButton = (
    <Button component={Link} to={`/reports/${reportId}`} size="xs" variant="default">
      {t('notices.openReport')}
    </Button>
  );
  return (
    <>
      {reportId !== null && (
        <Banner tone="info" action={reportButton}>
          {t('notices.reported')}
        </Banner>
      )}
      {overlappingTrip && (
        <Banner tone="warning">{t('notices.overlap', { start: formatDayAndTime(overlappingTrip.startedAt) })}</Banner>
      )}
      {signalProblems && <Banner tone="warning">{signalProblems}</Banner>}
    </>
  );
}
