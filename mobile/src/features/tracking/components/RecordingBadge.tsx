import { SECOND_MS } from '@veilogg/domain/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName } from '../../../components/ui';
import type { Tone } from '../../../theme';
import { useNowMs } from '../hooks/use-now';
import { useRecordingStatus } from '../hooks/use-recording-status';
import type { RecordingStatus } from '../services/recording-status';
import type { Recording } from '../tracking.tables';

const APPEARANCES: Record<RecordingStatus['kind'], { tone: Tone; icon: IconName }> = {
  recording: { tone: 'success', icon: 'radio-button-on' },
  searching: { tone: 'info', icon: 'locate' },
  paused: { tone: 'warning', icon: 'pause' },
  noSignal: { tone: 'warning', icon: 'locate' },
  interrupted: { tone: 'error', icon: 'alert-circle' },
};

export function RecordingBadge({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation('tracking');
  const { kind } = useRecordingStatus(recording.progress, useNowMs(SECOND_MS));
  return <Badge label={t(`recording.status.${kind}`)} {...APPEARANCES[kind]} />;
}
