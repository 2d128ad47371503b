import { lazy, type ReactElement, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { Route } from '../route-layers';
import { RouteDrawing } from './RouteDrawing';
import classes from './RouteMap.module.css';

const MAPBOX_TOKEN: string | undefined = import.meta.env.EXPO_PUBLIC_MAPBOX_TOKEN;

const MapboxRoute = lazy(async () => ({ default: (await import('./MapboxRoute')).MapboxRoute }));

/** Draws the route in SVG. With a Mapbox token, a map covers the drawing once it has loaded. */
export function RouteMap(route: Route): ReactElement {
  return (
    <div className={classes.frame}>
      <RouteDrawing {...route} />
      {MAPBOX_TOKEN && (
        <ErrorBoundary fallback={null}>
          <Suspense>
            <MapboxRoute accessToken={MAPBOX_TOKEN} {...route} />
          </Suspense>
        </ErrorBoundary>
      )}
    </div>
  );
}
