import { SECOND_MS } from '@veilogg/domain/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, type IconName, Row } from '../../../components/ui';
import { SPACING, type Tone } from '../../../theme';
import { useNowMs } from '../hooks/use-now';
import { useRecordingStatus } from '../hooks/use-recording-status';
import type { RecordingStatus } from '../services/recording-status';
import type { Recording } from '../tracking.tables';
import { RecordingCard } from './RecordingCard';
import { RecordingNotice } from './RecordingNotice';

const BADGE_APPEARANCES: Record<RecordingStatus['kind'], { tone: Tone; icon: IconName }> = {
  recording: { tone: 'success', icon: 'radio-button-on' },
  searching: { tone: 'info', icon: 'locate' },
  paused: { tone: 'warning', icon: 'pause' },
  noSignal: { tone: 'warning', icon: 'locate' },
  interrupted: { tone: 'error', icon: 'alert-circle' },
};

export function RecordingOverview({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation('tracking');
  const nowMs = useNowMs(SECOND_MS);
  const status = useRecordingStatus(recording.progress, nowMs);
  const untilMs = status.kind === 'paused' ? status.pausedAtMs : nowMs;
  return (
    <>
      <Row isWrapping justify="space-between" gap="sm" style={styles.header}>
        <AppText role="heading" variant="title">
          {t('recording.title')}
        </AppText>
        <Badge label={t(`recording.status.${status.kind}`)} {...BADGE_APPEARANCES[status.kind]} />
      </Row>
      <RecordingCard progress={recording.progress} elapsedMs={Math.max(0, untilMs - recording.startedAtMs)} />
      <RecordingNotice status={status} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
