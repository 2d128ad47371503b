import { useComputedColorScheme } from '@mantine/core';
import type { GeoJSONSource, Map as MapboxMap } from 'mapbox-gl';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { COLORS } from '../../../theme/tokens';
import { createMap } from '../mapbox-map';
import { type Route, ROUTE_SOURCE_ID, toGeoJson } from '../route-layers';
import classes from './RouteMap.module.css';

/** Stays invisible until the map has loaded, so that the drawing beneath it shows when Mapbox is unreachable. */
export function MapboxRoute({ accessToken, points, markers }: Route & { accessToken: string }): ReactElement {
  const colorScheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapboxMap | null>(null);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap({ container: containerRef.current, accessToken, colorScheme, points });
    map.on('load', () => setLoadedMap(map));
    return () => {
      setLoadedMap(null);
      map.remove();
    };
  }, [accessToken, colorScheme, points]);

  useEffect(() => {
    // A removed map has no style.
    if (!loadedMap?.style) return;
    loadedMap.getSource<GeoJSONSource>(ROUTE_SOURCE_ID)?.setData(toGeoJson({ points, markers }, COLORS[colorScheme]));
  }, [loadedMap, points, markers, colorScheme]);

  return (
    <div className={classes.mapbox} data-loaded={loadedMap !== null}>
      <div ref={containerRef} />
    </div>
  );
}
