import type { Position, TrackPoint } from '@veilogg/domain/records';
import type { ComponentType } from 'react';

type MarkerKind = 'start' | 'end' | 'visit' | 'toll' | 'current';

export interface MapMarker extends Position {
  kind: MarkerKind;
}

export interface MapPalette {
  isDark: boolean;
  route: string;
  /** The outline of the route and of the markers. */
  casing: string;
  markers: Record<MarkerKind, string>;
}

export interface RouteDrawing {
  points: TrackPoint[];
  /** Never empty. */
  markers: MapMarker[];
  palette: MapPalette;
}

export interface TileMapProps extends RouteDrawing {
  onLoad: () => void;
}

export interface MapAdapter {
  /** Fills its parent, and suspends until the map library is ready. Null without an access token. */
  TileMap: ComponentType<TileMapProps> | null;
}
