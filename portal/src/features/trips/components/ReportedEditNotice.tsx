import type { Trip } from '@veilogg/domain/records';
import { isTripClaimed } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';

/** For a dialog that is itself the confirmation of a change to `trip`. */
export function ReportedEditNotice({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation('trips');
  return isTripClaimed(trip) ? <Banner tone="warning">{t('reportedEdit.message')}</Banner> : null;
}
