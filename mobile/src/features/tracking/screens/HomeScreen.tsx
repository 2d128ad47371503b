import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../../components/ui';
import { useProfile } from '../../../database/hooks/use-records';
import { IdleOverview } from '../components/IdleOverview';
import { LiveMap } from '../components/LiveMap';
import { RecordingOverview } from '../components/RecordingOverview';
import { TripButton } from '../components/TripButton';
import { useRecording } from '../hooks/use-recording';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('tracking');
  const recordingQuery = useRecording();
  const { data: recording } = recordingQuery;
  const { data: profile } = useProfile();
  const greeting = profile ? t('greeting', { name: profile.displayName.split(' ')[0] }) : '';

  return (
    <Screen
      title={recording ? undefined : greeting}
      footer={recording !== undefined && <TripButton recording={recording} />}
    >
      {recording ? (
        <>
          <RecordingOverview recording={recording} />
          <LiveMap />
        </>
      ) : (
        <QueryView query={recordingQuery}>{() => <IdleOverview />}</QueryView>
      )}
    </Screen>
  );
}
