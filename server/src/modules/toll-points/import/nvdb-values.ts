import { normaliseLine } from '@veilogg/domain/format';
import type { Position } from '@veilogg/domain/records';
import { convertToDegrees, isInNorway } from '../../geo/coordinates';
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

/** Returns the coordinates of a WKT point, of a line, or of a polygon's outer ring, as text. */
function getCoordinateList(wkt: string): string {
  return /\(([^()]+)\)/.exec(wkt)?.[1] ?? wkt;
}

/** With EPSG 4326, NVDB writes the latitude first. */
function parseCoordinates(coordinates: string, epsgCode: '4326' | '25833' = '4326'): Position {
  const [first = NaN, second = NaN] = coordinates.trim().split(/\s+/).map(Number);
  const position = epsgCode === '4326' ? { lat: first, lng: second } : convertToDegrees(epsgCode, first, second);
  if (!isInNorway(position)) throw new Error(`NVDB coordinates "${coordinates}" are not a position in Norway`);
  return position;
}

export function parsePoint(wkt: string): Position {
  return parseCoordinates(getCoordinateList(wkt));
}

export function parseVertices(wkt: string): Position[] {
  return getCoordinateList(wkt)
    .split(',')
    .map((coordinates) => parseCoordinates(coordinates));
}

/** A geometry inside a property is in UTM zone 33, whatever srid the request names. */
export function getPointProperty(roadObject: NvdbRoadObject, propertyId: number): Position | null {
  const wkt = getTextProperty(roadObject, propertyId);
  return wkt === null ? null : parseCoordinates(getCoordinateList(wkt), '25833');
}
