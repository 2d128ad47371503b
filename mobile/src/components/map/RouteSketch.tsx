import { projectRoute } from '@veilogg/domain/track';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import type { RouteDrawing } from '../../platform/map/map.types';
import { SPACING, useTheme } from '../../theme';

const GRID_CELL_SIZE = 32;

function getGridPathData(width: number, height: number): string {
  const lineCount = Math.ceil(Math.max(width, height) / GRID_CELL_SIZE);
  const offsets = Array.from({ length: lineCount }, (_, index) => (index + 0.5) * GRID_CELL_SIZE);
  return offsets.map((offset) => `M${offset} 0V${height}M0 ${offset}H${width}`).join('');
}

function RouteSvg({
  points,
  markers,
  palette,
  width,
  height,
}: RouteDrawing & { width: number; height: number }): ReactElement {
  const { colors } = useTheme();
  const { paths, projectPosition } = projectRoute(points, { width, height, padding: SPACING.xl }, markers);
  return (
    <Svg width={width} height={height}>
      <Path d={getGridPathData(width, height)} stroke={colors.border} strokeOpacity={0.55} />
      <G fill="none" stroke={palette.route} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        {paths.map(({ isGap, pathData }, index) => (
          <Path
            key={index}
            testID={isGap ? 'route-gap' : 'route-line'}
            d={pathData}
            strokeDasharray={isGap ? [4, 9] : undefined}
          />
        ))}
      </G>
      {markers.map((marker, index) => {
        const { x, y } = projectPosition(marker);
        return (
          <G key={index} fill={palette.markers[marker.kind]}>
            {marker.kind === 'current' && <Circle cx={x} cy={y} r={18} fillOpacity={0.2} />}
            <Circle cx={x} cy={y} r={7.5} stroke={palette.casing} strokeWidth={3} />
          </G>
        );
      })}
    </Svg>
  );
}

/** The route on a plain surface, without map tiles. Fills its parent. */
export function RouteSketch(drawing: RouteDrawing): ReactElement {
  const { colors } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      testID="route-sketch"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.inset }]}
    >
      {size.width > 0 && <RouteSvg {...drawing} width={size.width} height={size.height} />}
    </View>
  );
}
