import type { Position } from '@veilogg/domain/records';

/** Tests against a box around the mainland, Svalbard and Jan Mayen. It catches swapped axes and a wrong projection. */
export function isInNorway({ lat, lng }: Position): boolean {
  return lat >= 57 && lat <= 81 && lng >= -10 && lng <= 35;
}
