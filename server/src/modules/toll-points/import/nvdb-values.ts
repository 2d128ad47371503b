import { normaliseLine } from '@veilogg/domain/format';
import type { Position } from '@veilogg/domain/records';
import { isInNorway } from '../../geo/norway-bounds';
import type { NvdbRoadObject } from './nvdb.schemas';

export const OBJECT_TYPE_IDS = { station: 45, quay: 64, connection: 770 } as const;

function getProperty(roadObject: NvdbRoadObject, propertyId: number): unknown {
  return roadObject.egenskaper.find(({ id }) => id === propertyId)?.verdi;
}

export function getTextProperty(roadObject: NvdbRoadObject, propertyId: number): string | null {
  const value = getProperty(roadObject, propertyId);
  return typeof value === 'string' ? normaliseLine(value) || null : null;
}

export function getNumberProperty(roadObject: NvdbRoadObject, propertyId: number): number | null {
  const value = getProperty(roadObject, propertyId);
  return typeof value === 'number' ? value : null;
}

/** Returns the vertices of a WKT point, line or outer ring. With srid 4326, NVDB writes the latitude first. */
export function parseVertices(wkt: string): Position[] {
  const coordinateList = /\(([^()]+)\)/.exec(wkt)?.[1] ?? '';
  return coordinateList.split(',').map((coordinates) => {
    const [lat = NaN, lng = NaN] = coordinates.trim().split(/\s+/).map(Number);
    if (!isInNorway({ lat, lng })) throw new Error(`NVDB geometry "${wkt.slice(0, 80)}" is not a position in Norway`);
    return { lat, lng };
  });
}

/** Returns the mean of the vertices, to 6 decimals (0.1 m). */
export function getCentre(vertices: Position[]): Position {
  function getMean(axis: keyof Position): number {
    return Number((vertices.reduce((total, vertex) => total + vertex[axis], 0) / vertices.length).toFixed(6));
  }
  return { lat: getMean('lat'), lng: getMean('lng') };
}
