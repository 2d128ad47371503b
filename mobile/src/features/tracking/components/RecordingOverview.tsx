import { SECOND_MS } from '@veilogg/domain/format';
import type { ReactElement } from 'react';
import { useNowMs } from '../hooks/use-now';
import { useRecordingStatus } from '../hooks/use-recording-status';
import type { Recording } from '../tracking.tables';
import { RecordingCard } from './RecordingCard';
import { RecordingNotice } from './RecordingNotice';

export function RecordingOverview({ recording }: { recording: Recording }): ReactElement {
  const nowMs = useNowMs(SECOND_MS);
  const status = useRecordingStatus(recording.progress, nowMs);
  return (
    <>
      <RecordingCard progress={recording.progress} elapsedMs={Math.max(0, nowMs - recording.startedAtMs)} />
      <RecordingNotice status={status} />
    </>
  );
}
