import { toInstant, toOsloTime } from '@veilogg/domain/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useStartTrip } from '../hooks/use-start-trip';
import type { RecordingStatus } from '../services/recording-status';
import { LocationAccessBanner } from './LocationAccessBanner';

/** Shows one banner: the explanation of `status`, or else any problem with location access. */
export function RecordingNotice({ status }: { status: RecordingStatus }): ReactElement {
  const { t } = useTranslation(['tracking', 'common']);
  const { mutate: continueTrip } = useStartTrip();

  if (status.kind === 'paused') {
    const time = toOsloTime(toInstant(status.pausedAtMs));
    return <Banner tone="warning" icon="pause-circle" message={t('recording.paused', { time })} />;
  }
  if (status.kind === 'noSignal') {
    return <Banner tone="warning" message={t('recording.noSignal', { count: status.fixAgeMinutes })} />;
  }
  if (status.kind === 'interrupted' && status.cause === 'write') {
    return <Banner tone="error" message={t('recording.writeFailed')} />;
  }
  if (status.kind === 'interrupted' && status.cause === 'updates') {
    const action = { label: t('common:retry'), onPress: continueTrip };
    return <Banner tone="error" message={t('recording.updatesFailed')} action={action} />;
  }
  return <LocationAccessBanner />;
}
