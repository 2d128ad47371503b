import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RouteMap } from '../../../components/map/RouteMap';
import { Card, EmptyState } from '../../../components/ui';
import { useLivePoints } from '../hooks/use-recording';

export function LiveMap(): ReactElement {
  const { t } = useTranslation('tracking');
  const { data: points = [] } = useLivePoints();
  if (points.length > 0) return <RouteMap points={points} isLive style={styles.map} />;
  return (
    <Card style={styles.map}>
      <EmptyState icon="locate-outline" message={t('recording.mapPending')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
});
