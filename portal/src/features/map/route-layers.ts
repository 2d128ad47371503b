import type { Position, TrackPoint } from '@veilogg/domain/records';
import { listRouteSections } from '@veilogg/domain/track';
import type { GeoJSONSourceSpecification, LayerSpecification, LineLayerSpecification } from 'mapbox-gl';
import type { Colors } from '../../theme/tokens';

export const ROUTE_SOURCE_ID = 'route';

export interface Route {
  points: TrackPoint[];
  /** Visits, tolls, ferries or the point of a split. */
  markers: Position[];
}

type DotRole = 'start' | 'end' | 'marker';

/** The same dots are drawn in SVG and on the map. */
export const DOT_STYLES: Record<DotRole, { fill: keyof Colors; stroke: keyof Colors }> = {
  start: { fill: 'card', stroke: 'primary' },
  end: { fill: 'primary', stroke: 'card' },
  marker: { fill: 'warning', stroke: 'warning-surface' },
};

export function listDots({ points, markers }: Route): { role: DotRole; position: Position }[] {
  return [
    ...points.slice(0, 1).map((position) => ({ role: 'start' as const, position })),
    ...points.slice(-1).map((position) => ({ role: 'end' as const, position })),
    ...markers.map((position) => ({ role: 'marker' as const, position })),
  ];
}

export function toGeoJson(route: Route, colors: Colors): NonNullable<GeoJSONSourceSpecification['data']> {
  const lines = listRouteSections(route.points).map(({ isGap, points }) => ({
    type: 'Feature' as const,
    properties: { section: isGap ? 'gap' : 'recorded' },
    geometry: { type: 'LineString' as const, coordinates: points.map(({ lng, lat }) => [lng, lat]) },
  }));
  const dots = listDots(route).map(({ role, position: { lng, lat } }) => ({
    type: 'Feature' as const,
    properties: { fill: colors[DOT_STYLES[role].fill], stroke: colors[DOT_STYLES[role].stroke] },
    geometry: { type: 'Point' as const, coordinates: [lng, lat] },
  }));
  return { type: 'FeatureCollection', features: [...lines, ...dots] };
}

export function createRouteLayers(colors: Colors): LayerSpecification[] {
  const line: Omit<LineLayerSpecification, 'id'> = {
    type: 'line',
    source: ROUTE_SOURCE_ID,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  };
  const linePaint = { 'line-color': colors.primary, 'line-width': 4 };
  return [
    { ...line, id: 'route-recorded', filter: ['==', ['get', 'section'], 'recorded'], paint: linePaint },
    {
      ...line,
      id: 'route-gaps',
      filter: ['==', ['get', 'section'], 'gap'],
      paint: { ...linePaint, 'line-dasharray': [0.5, 2] },
    },
    {
      id: 'route-dots',
      type: 'circle',
      source: ROUTE_SOURCE_ID,
      filter: ['has', 'fill'],
      paint: {
        'circle-radius': 5,
        'circle-color': ['get', 'fill'],
        'circle-stroke-width': 3,
        'circle-stroke-color': ['get', 'stroke'],
      },
    },
  ];
}
