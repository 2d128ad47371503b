import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { lazy } from 'react';
import type { MapAdapter } from './map.types';
import { MapboxRoute } from './MapboxRoute';

export function createMapAdapter(accessToken: string | undefined): MapAdapter {
  // On Android, any Mapbox call without a token may crash the app.
  if (!accessToken) return { TileMap: null };
  return {
    // Lazy, so that a launch for background location does not construct a map.
    TileMap: lazy(async () => {
      await setAccessToken(accessToken);
      setTelemetryEnabled(false);
      return { default: MapboxRoute };
    }),
  };
}
