import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RouteMap } from '../../../components/map/RouteMap';
import { AppText, Card, Icon } from '../../../components/ui';
import { useLivePoints } from '../hooks/use-recording';

export function LiveMap(): ReactElement {
  const { t } = useTranslation('tracking');
  const { data: points = [] } = useLivePoints();
  if (points.length > 0) return <RouteMap points={points} isLive style={styles.map} />;
  return (
    <Card style={[styles.map, styles.placeholder]}>
      <Icon name="locate-outline" size={28} />
      <AppText color="secondary" align="center">
        {t('recording.mapPending')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 160 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
