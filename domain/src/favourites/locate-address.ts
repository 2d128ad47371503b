import { matchesSearch, toSearchWords } from '../search';
import type { Place } from './favourite-form';

/** Matches "Storgata 1B, Oslo". A result without a house number is a whole street or town, and too coarse to use. */
const HOUSE_ADDRESS_PATTERN = /^(.+) (\d+[A-Z]?), (.+)$/;
const POSTCODE_PATTERN = /\b\d{4}\b/;

/** Returns ["1b", "0155"] for "Storgata 1 B, 0155 Oslo". */
function listNumbers(text: string): string[] {
  const foldedText = toSearchWords(text).join(' ');
  return (foldedText.match(/\d+(?: ?[a-z]\b)?/g) ?? []).map((number) => number.replace(' ', ''));
}

function matchesTypedAddress({ address }: Place, typedAddress: string): boolean {
  const [, street = '', houseNumber = '', town = ''] = HOUSE_ADDRESS_PATTERN.exec(address) ?? [];
  if (!listNumbers(typedAddress).includes(houseNumber.toLowerCase())) return false;
  // The search also returns similar names, so an abbreviated or misspelt street needs its town or a postcode.
  return [street, town].some((name) => matchesSearch(name, [typedAddress])) || POSTCODE_PATTERN.test(typedAddress);
}

/** Returns the one house that `typedAddress` means among its `searchResults`, or undefined if none or several match. */
export function findUniqueAddress(typedAddress: string, searchResults: Place[]): Place | undefined {
  const matches = searchResults.filter((place) => matchesTypedAddress(place, typedAddress));
  return matches.length === 1 ? matches[0] : undefined;
}
