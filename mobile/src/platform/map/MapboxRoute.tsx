import { Camera, CircleLayer, LineLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import type { Position, TrackPoint } from '@veilogg/domain/records';
import { getBounds, listRouteSections } from '@veilogg/domain/track';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RouteDrawing, TileMapProps } from './map.types';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const CAMERA_PADDING = { paddingTop: 32, paddingRight: 32, paddingBottom: 40, paddingLeft: 32 };

function toCoordinates({ lat, lng }: Position): GeoJSON.Position {
  return [lng, lat];
}

function toRouteShape(points: TrackPoint[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: listRouteSections(points).map((section) => ({
      type: 'Feature',
      properties: { isGap: section.isGap },
      geometry: { type: 'LineString', coordinates: section.points.map(toCoordinates) },
    })),
  };
}

function toMarkerShape({ markers, palette }: Omit<RouteDrawing, 'points'>): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: markers.map((marker) => ({
      type: 'Feature',
      properties: { color: palette.markers[marker.kind] },
      geometry: { type: 'Point', coordinates: toCoordinates(marker) },
    })),
  };
}

/** Gestures are off, because the map sits in a scrolling screen. The attribution button stays. */
export function MapboxRoute({ points, markers, palette, onLoad }: TileMapProps): ReactElement {
  const { southWest, northEast } = getBounds([...points, ...markers]);
  const lineStyle = { lineColor: palette.route, lineWidth: 4, lineCap: 'round', lineJoin: 'round' } as const;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={palette.isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
      // A SurfaceView ignores the rounded corners of its parent.
      surfaceView={false}
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onDidFinishLoadingMap={onLoad}
    >
      <Camera
        bounds={{ sw: toCoordinates(southWest), ne: toCoordinates(northEast) }}
        padding={CAMERA_PADDING}
        animationMode="none"
      />
      <ShapeSource id="route" shape={toRouteShape(points)}>
        <LineLayer id="route-recorded" filter={['!', ['get', 'isGap']]} style={lineStyle} />
        <LineLayer id="route-gaps" filter={['get', 'isGap']} style={{ ...lineStyle, lineDasharray: [1, 2] }} />
      </ShapeSource>
      <ShapeSource id="markers" shape={toMarkerShape({ markers, palette })}>
        <CircleLayer
          id="marker-circles"
          style={{
            circleColor: ['get', 'color'],
            circleRadius: 6,
            circleStrokeColor: palette.casing,
            circleStrokeWidth: 3,
          }}
        />
      </ShapeSource>
    </MapView>
  );
}
