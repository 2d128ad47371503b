import type { ReportHeader } from '@veilogg/domain/records';
import { getReportState, type ReportState } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import type { Tone } from '../../../theme/tokens';

const TONES: Record<ReportState, Tone> = {
  generated: 'info',
  discarded: 'neutral',
  queued: 'info',
  uncertain: 'warning',
  sent: 'success',
  changed: 'warning',
};

export function ReportStateBadge({ report }: { report: ReportHeader }): ReactElement {
  const { t } = useTranslation('reports');
  const state = getReportState(report);
  return <Badge tone={TONES[state]}>{t(`states.${state}`)}</Badge>;
}
