import { HOUR_MS } from '@veilogg/domain/format';
import type { Progress } from '@veilogg/domain/track';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Icon, Row } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { useCurrentPlace } from '../hooks/use-current-place';

/** Returns `mm:ss`, and `h:mm:ss` from one hour. */
function formatElapsedTime(elapsedMs: number): string {
  const minutesAndSeconds = moment.utc(elapsedMs).format('mm:ss');
  return elapsedMs < HOUR_MS ? minutesAndSeconds : `${Math.floor(elapsedMs / HOUR_MS)}:${minutesAndSeconds}`;
}

export function RecordingCard({ progress, elapsedMs }: { progress: Progress; elapsedMs: number }): ReactElement {
  const { t } = useTranslation('tracking');
  const { formatKm } = useFormat();
  const currentPlace = useCurrentPlace(progress);
  return (
    <Card variant="summary">
      <Row isWrapping justify="space-between" align="baseline">
        <View accessible accessibilityHint={t('recording.distance')}>
          <AppText variant="amount">{formatKm(progress.distanceM / 1000)}</AppText>
        </View>
        <View accessible role="timer" accessibilityHint={t('recording.elapsed')}>
          <AppText variant="title" color="secondary">
            {formatElapsedTime(elapsedMs)}
          </AppText>
        </View>
      </Row>
      <Row gap="sm" accessible accessibilityHint={t('recording.currentPlace')}>
        <Icon name="navigate" size={18} />
        <AppText variant="strong" numberOfLines={2}>
          {currentPlace}
        </AppText>
      </Row>
    </Card>
  );
}
