import { TOLL_POINT_KINDS, type TollPoint } from '@veilogg/domain/records';
import { readFileSync } from 'node:fs';

function isTollPoint(value: Partial<TollPoint> | null): boolean {
  const { id, name, lat, lng, radiusM, kind } = value ?? {};
  const hasTexts = typeof id === 'string' && typeof name === 'string';
  return hasTexts && [lat, lng, radiusM].every(Number.isFinite) && TOLL_POINT_KINDS.some((known) => known === kind);
}

/** Reads a JSON array in the format of `GET /tollpoints`. */
export function readTollPointFile(filePath: string): TollPoint[] {
  // `trim` also removes a byte order mark.
  const tollPoints: unknown = JSON.parse(readFileSync(filePath, 'utf8').trim());
  if (!Array.isArray(tollPoints)) throw new Error('expected a JSON array of toll points');
  const invalidIndex = tollPoints.findIndex((tollPoint) => !isTollPoint(tollPoint));
  if (invalidIndex >= 0) {
    throw new Error(`the toll point at index ${invalidIndex} needs id, name, lat, lng, radiusM and kind`);
  }
  return tollPoints;
}
