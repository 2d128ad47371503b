import type { TrackPoint } from '@veilogg/domain/records';
import { type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { MapMarker, MapPalette } from '../../platform/map/map.types';
import { useServices } from '../../providers/services-context';
import { RADIUS, useTheme } from '../../theme';
import { RouteSketch } from './RouteSketch';

interface RouteMapProps {
  points: TrackPoint[];
  /** Drawn in addition to the markers at the two ends. */
  markers?: MapMarker[];
  /** Marks the last point as the current position, in place of the two ends. */
  isLive?: boolean;
  style?: ViewProps['style'];
}

function listEndMarkers(points: TrackPoint[], isLive: boolean): MapMarker[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return [];
  if (isLive) return [{ ...last, kind: 'current' }];
  return [
    { ...first, kind: 'start' },
    { ...last, kind: 'end' },
  ];
}

function useMapPalette(): MapPalette {
  const { colors, colorScheme } = useTheme();
  const isDark = colorScheme === 'dark';
  const route = isDark ? colors.link : colors.primary;
  return {
    isDark,
    route,
    casing: colors.card,
    markers: { start: colors.success, end: colors.text, visit: route, toll: colors.warning, current: route },
  };
}

/** Shows the route on map tiles, and on a plain surface until they have loaded. Renders nothing without a position. */
export function RouteMap({ points, markers = [], isLive = false, style }: RouteMapProps): ReactElement | null {
  const { t } = useTranslation('tracking');
  const { colors } = useTheme();
  const { TileMap } = useServices().map;
  const [areTilesLoaded, setTilesLoaded] = useState(false);
  const drawing = { points, markers: [...listEndMarkers(points, isLive), ...markers], palette: useMapPalette() };
  if (drawing.markers.length === 0) return null;

  return (
    <View role="group" aria-label={t('routeMap')} style={[styles.frame, { borderColor: colors.border }, style]}>
      <Suspense>{TileMap && <TileMap {...drawing} onLoad={() => setTilesLoaded(true)} />}</Suspense>
      {!areTilesLoaded && <RouteSketch {...drawing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 180, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
