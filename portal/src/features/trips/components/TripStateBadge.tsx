import type { Trip } from '@veilogg/domain/records';
import { getTripStatus, type TripStatus } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { IoAlertCircle, IoCheckmarkCircle, IoContrast, IoPaperPlane } from 'react-icons/io5';
import { Badge } from '../../../components/ui/Badge';
import type { Tone } from '../../../theme/tokens';

const APPEARANCES: Record<TripStatus, { tone: Tone; icon: IconType }> = {
  draft: { tone: 'warning', icon: IoContrast },
  complete: { tone: 'success', icon: IoCheckmarkCircle },
  reported: { tone: 'info', icon: IoPaperPlane },
  changed: { tone: 'warning', icon: IoAlertCircle },
};

/** In a narrow table, only the icon shows. */
export function TripStateBadge({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const status = getTripStatus(trip);
  const { tone, icon: Icon } = APPEARANCES[status];
  return (
    <Badge tone={tone}>
      <Icon size={14} role="img" title={t(`states.${status}`)} />
      <span data-optional aria-hidden>
        {t(`states.${status}`)}
      </span>
    </Badge>
  );
}
