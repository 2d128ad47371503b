import { useComputedColorScheme } from '@mantine/core';
import type { GeoJSONSource } from 'mapbox-gl';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { COLORS } from '../../../theme/tokens';
import { createMap } from '../mapbox-map';
import { type Route, ROUTE_SOURCE_ID, toGeoJson } from '../route-layers';
import classes from './RouteMap.module.css';

/** Stays invisible until the map has loaded, so that the drawing beneath it shows when Mapbox is unreachable. */
export function MapboxRoute({ accessToken, points, markers }: Route & { accessToken: string }): ReactElement {
  const colorScheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  const containerRef = useRef<HTMLDivElement>(null);
  const routeSourceRef = useRef<GeoJSONSource>(undefined);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap({ container: containerRef.current, accessToken, colorScheme, points });
    map.on('load', () => {
      routeSourceRef.current = map.getSource(ROUTE_SOURCE_ID);
      setIsLoaded(true);
    });
    return () => {
      routeSourceRef.current = undefined;
      setIsLoaded(false);
      map.remove();
    };
  }, [accessToken, colorScheme, points]);

  useEffect(() => {
    routeSourceRef.current?.setData(toGeoJson({ points, markers }, COLORS[colorScheme]));
  }, [isLoaded, points, markers, colorScheme]);

  return (
    <div className={classes.mapbox} data-loaded={isLoaded}>
      <div ref={containerRef} />
    </div>
  );
}
