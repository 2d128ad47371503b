import type { ReportState } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName } from '../../../components/ui';
import type { Tone } from '../../../theme';

const APPEARANCES: Record<ReportState, { tone: Tone; icon: IconName }> = {
  generated: { tone: 'neutral', icon: 'ellipse-outline' },
  discarded: { tone: 'neutral', icon: 'trash-outline' },
  queued: { tone: 'info', icon: 'time-outline' },
  uncertain: { tone: 'warning', icon: 'help-circle' },
  sent: { tone: 'success', icon: 'checkmark-circle' },
  changed: { tone: 'warning', icon: 'warning' },
};

export function ReportStateBadge({ state }: { state: ReportState }): ReactElement {
  const { t } = useTranslation('reports');
  return <Badge label={t(`states.${state}`)} {...APPEARANCES[state]} />;
}
