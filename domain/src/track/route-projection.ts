import type { Position, TrackPoint } from '../records';
import { addOffset, getOffset, interpolatePosition } from './geometry';
import { listSegments } from './track-length';

/** A shorter route is not enlarged to fill the map. */
const MIN_SPAN_M = 400;

export interface RouteSection {
  isGap: boolean;
  points: TrackPoint[];
}

export interface Bounds {
  southWest: Position;
  northEast: Position;
}

/** In SVG user units. */
export interface Viewport {
  width: number;
  height: number;
  padding: number;
}

export interface ProjectedRoute {
  /** `pathData` is the `d` attribute of an SVG path. */
  paths: { isGap: boolean; pathData: string }[];
  projectPosition: (position: Position) => { x: number; y: number };
}

/** Splits a track into runs of recorded segments and runs of gaps. Neighbouring sections share a point. */
export function listRouteSections(points: TrackPoint[]): RouteSection[] {
  const sections: RouteSection[] = [];
  for (const { from, to } of listSegments(points)) {
    const section = sections.at(-1);
    if (section?.isGap === to.isAfterGap) section.points.push(to);
    else sections.push({ isGap: to.isAfterGap, points: [from, to] });
  }
  return sections;
}

/** Returns a box around `positions`, which must not be empty, at least `MIN_SPAN_M` wide and high. */
export function getBounds(positions: Position[]): Bounds {
  const southWest = { lat: Infinity, lng: Infinity };
  const northEast = { lat: -Infinity, lng: -Infinity };
  function extendBounds({ lat, lng }: Position): void {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  positions.forEach(extendBounds);
  const centre = interpolatePosition(southWest, northEast, 0.5);
  extendBounds(addOffset(centre, { eastM: -MIN_SPAN_M / 2, northM: -MIN_SPAN_M / 2 }));
  extendBounds(addOffset(centre, { eastM: MIN_SPAN_M / 2, northM: MIN_SPAN_M / 2 }));
  return { southWest, northEast };
}

/** Fits `points` and `markers` into `viewport`, centred, north up and with one scale for both axes. */
export function projectRoute(points: TrackPoint[], viewport: Viewport, markers: Position[] = []): ProjectedRoute {
  const { southWest, northEast } = getBounds([...points, ...markers]);
  const centre = interpolatePosition(southWest, northEast, 0.5);
  const halfSpan = getOffset(centre, northEast);
  const unitsPerMetre = Math.min(
    (viewport.width / 2 - viewport.padding) / halfSpan.eastM,
    (viewport.height / 2 - viewport.padding) / halfSpan.northM,
  );

  function projectPosition(position: Position): { x: number; y: number } {
    const { eastM, northM } = getOffset(centre, position);
    return { x: viewport.width / 2 + eastM * unitsPerMetre, y: viewport.height / 2 - northM * unitsPerMetre };
  }

  const paths = listRouteSections(points).map((section) => {
    const coordinates = section.points.map(projectPosition).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    return { isGap: section.isGap, pathData: `M${coordinates.join('L')}` };
  });
  return { paths, projectPosition };
}
