// Sums and products are computed in integer øre and integer hectometres (0.1 km), which have no rounding error.

function toOre(amountNok: number): number {
  return Math.round(amountNok * 100);
}

export function toHectometres(distanceKm: number): number {
  return Math.round(distanceKm * 10);
}

export function roundKm(distanceKm: number): number {
  return toHectometres(distanceKm) / 10;
}

export function sumNok(amountsNok: number[]): number {
  return amountsNok.reduce((totalOre, amountNok) => totalOre + toOre(amountNok), 0) / 100;
}

export function sumKm(distancesKm: number[]): number {
  return distancesKm.reduce((totalHectometres, distanceKm) => totalHectometres + toHectometres(distanceKm), 0) / 10;
}

/** Sums distance times rate over `terms`, and rounds once, to the øre. */
export function priceDistances(terms: { distanceKm: number; perKmNok: number }[]): number {
  const tenthsOfOre = terms.reduce((total, term) => total + toHectometres(term.distanceKm) * toOre(term.perKmNok), 0);
  return Math.round(tenthsOfOre / 10) / 100;
}
