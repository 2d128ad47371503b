import type { Position } from '@veilogg/domain/records';

export interface Address extends Position {
  /** Four digits. An import replaces whole municipalities. */
  municipalityNumber: string;
  /** For a cadastral address, which has no street, its whole text. */
  streetName: string;
  houseNumber: number | null;
  houseLetter: string;
  postalTown: string;
  /** Found by search but not displayed: the postcode, the municipality's name and a farm name. */
  keywords: string;
}

/** An address, a street or a town, as the API returns it. */
export interface Place extends Position {
  address: string;
}

export type AddressParts = Omit<Address, 'municipalityNumber' | 'keywords'>;

/** The text reads "Storgata 1B, Oslo". */
export function toPlace({ streetName, houseNumber, houseLetter, postalTown, lat, lng }: AddressParts): Place {
  const house = houseNumber === null ? '' : ` ${houseNumber}${houseLetter}`;
  return { address: `${streetName}${house}, ${postalTown}`, lat, lng };
}
