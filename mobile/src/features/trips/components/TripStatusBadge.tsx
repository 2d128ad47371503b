import type { TripStatus } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui';
import type { Tone } from '../../../theme';

const STATUS_TONES: Record<TripStatus, Tone> = {
  draft: 'warning',
  complete: 'success',
  reported: 'success',
  changed: 'warning',
};

export function TripStatusBadge({ status }: { status: TripStatus }): ReactElement {
  const { t } = useTranslation('trips');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
