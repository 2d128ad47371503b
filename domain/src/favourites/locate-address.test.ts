import { describe, expect, it } from 'vitest';
import { findUniqueAddress } from './locate-address';

function findAddress(typedAddress: string, addresses: string[]) {
  const searchResults = addresses.map((address) => ({ address, lat: 59.913, lng: 10.748 }));
  return findUniqueAddress(typedAddress, searchResults)?.address;
}

describe('findUniqueAddress', () => {
  it.each([
    ['storgata 1 oslo', 'Storgata 1, Oslo'],
    ['Storgata 1', 'Storgata 1, Oslo'],
    ['Storgt. 1, 0155', 'Storgata 1, Oslo'],
    ['Storgaten 1, Oslo', 'Storgata 1, Oslo'],
    ['STORGATA 1B', 'Storgata 1B, Oslo'],
    ['Storgata 1 b, 0155 Oslo', 'Storgata 1B, Oslo'],
  ])('resolves "%s" to %s', (typedAddress, expectedAddress) => {
    const addresses = ['Storgata 1, Oslo', 'Storgata 1B, Oslo', 'Storgata 10, Oslo'];
    expect(findAddress(typedAddress, addresses)).toBe(expectedAddress);
  });

  it.each([
    ['a house that exists in several towns', 'Storgata 1', ['Storgata 1, Oslo', 'Storgata 1, Elverum']],
    ['a street without a house number', 'Storgata, Oslo', ['Storgata, Oslo']],
    ['a house number that does not exist', 'Storgata 999, Oslo', ['Storgata, Oslo']],
    ['a merely similar street without a town', 'Lager 2', ['Lagerveien 2, Stavanger']],
  ])('does not resolve %s', (_, typedAddress, addresses) => {
    expect(findAddress(typedAddress, addresses)).toBeUndefined();
  });
});
