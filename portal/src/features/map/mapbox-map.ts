import 'mapbox-gl/dist/mapbox-gl.css';
import type { TrackPoint } from '@veilogg/domain/records';
import { getBounds } from '@veilogg/domain/track';
import i18next from 'i18next';
import type { Map as MapboxMap } from 'mapbox-gl';
import mapboxgl from 'mapbox-gl/dist/mapbox-gl-csp.js';
import workerUrl from 'mapbox-gl/dist/mapbox-gl-csp-worker.js?url';
import { COLORS } from '../../theme/tokens';
import { createRouteLayers, ROUTE_SOURCE_ID, toGeoJson } from './route-layers';

mapboxgl.workerUrl = workerUrl;

interface MapOptions {
  container: HTMLElement;
  accessToken: string;
  colorScheme: 'light' | 'dark';
  points: TrackPoint[];
}

/** Creates a map that is fitted to `points`. Throws where the browser has no WebGL. */
export function createMap({ container, accessToken, colorScheme, points }: MapOptions): MapboxMap {
  const colors = COLORS[colorScheme];
  const { southWest, northEast } = getBounds(points);
  const map = new mapboxgl.Map({
    container,
    accessToken,
    style: `mapbox://styles/mapbox/${colorScheme}-v11`,
    projection: 'mercator',
    bounds: [southWest, northEast],
    fitBoundsOptions: { padding: 36, maxZoom: 15 },
    scrollZoom: false,
    dragRotate: false,
    locale: {
      'Map.Title': i18next.t('map:title'),
      'NavigationControl.ZoomIn': i18next.t('map:zoomIn'),
      'NavigationControl.ZoomOut': i18next.t('map:zoomOut'),
    },
    performanceMetricsCollection: false,
  });
  map.addControl(new mapboxgl.NavigationControl({ showCompass: false }));
  map.on('style.load', () => {
    map.addSource(ROUTE_SOURCE_ID, { type: 'geojson', data: toGeoJson({ points, markers: [] }, colors) });
    for (const layer of createRouteLayers(colors)) map.addLayer(layer);
  });
  return map;
}
