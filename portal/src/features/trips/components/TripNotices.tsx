import { describeSignalProblems, findOverlappingTrips } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BannerLink } from '../../../components/ui/Banner';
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
  return (
    <>
      {reportId !== null && (
        <Banner tone="info" action={<BannerLink to={`/reports/${reportId}`} label={t('notices.openReport')} />}>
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
