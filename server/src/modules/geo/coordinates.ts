import type { Position } from '@veilogg/domain/records';
import proj4 from 'proj4';

/** ETRS89 in degrees, which is within a metre of the WGS 84 that phones report. */
const DEGREES_EPSG_CODE = '4258';

const UTM_CONVERTERS = new Map(
  [32, 33, 35].map((zone) => [`258${zone}`, proj4(`+proj=utm +zone=${zone} +ellps=GRS80 +units=m`, 'WGS84')]),
);

/** Rounds to 6 decimals, which is 0.1 m. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function convertToDegrees(epsgCode: string, east: number, north: number): Position {
  if (epsgCode === DEGREES_EPSG_CODE) return { lat: north, lng: east };
  const converter = UTM_CONVERTERS.get(epsgCode);
  if (!converter)
    throw new Error(
      `EPSG code "${epsgCode}" is not one of ${[DEGREES_EPSG_CODE, ...UTM_CONVERTERS.keys()].join(', ')}`,
    );
  const { x, y } = converter.forward({ x: east, y: north });
  return roundPosition({ lat: y, lng: x });
}

/** Tests against a box around the mainland, Svalbard and Jan Mayen. It catches swapped axes and a wrong projection. */
export function isInNorway({ lat, lng }: Position): boolean {
  return lat >= 57 && lat <= 81 && lng >= -10 && lng <= 35;
}
