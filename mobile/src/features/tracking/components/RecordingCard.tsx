import { HOUR_MS } from '@veilogg/domain/format';
import type { Progress } from '@veilogg/domain/track';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Row } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { SPACING } from '../../../theme';
import { useCurrentPlace } from '../hooks/use-current-place';

/** Returns `h:mm:ss`, which cannot be mistaken for a time of day. */
function formatElapsedTime(elapsedMs: number): string {
  return `${Math.floor(elapsedMs / HOUR_MS)}:${moment.utc(elapsedMs).format('mm:ss')}`;
}

export function RecordingCard({ progress, elapsedMs }: { progress: Progress; elapsedMs: number }): ReactElement {
  const { t } = useTranslation('tracking');
  const { formatDecimal } = useFormat();
  const currentPlace = useCurrentPlace(progress);
  return (
    <Card variant="summary">
      <Row isWrapping justify="space-between" align="flex-start">
        <View accessible>
          <AppText variant="label" color="secondary">
            {t('recording.distance')}
          </AppText>
          <AppText variant="amount">
            {formatDecimal(progress.distanceM / 1000, 1)}
            <AppText variant="figure" color="secondary">
              {' km'}
            </AppText>
          </AppText>
        </View>
        <View accessible>
          <AppText variant="label" color="secondary">
            {t('recording.elapsed')}
          </AppText>
          <AppText variant="title" style={styles.timer}>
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

const styles = StyleSheet.create({
  // Puts the smaller figure on the baseline of the distance.
  timer: { marginTop: SPACING.md },
});
