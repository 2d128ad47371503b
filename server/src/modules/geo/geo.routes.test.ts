import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';
import type { Address } from './address';
import { replaceAddresses } from './import/replace-addresses';

const OSLO = { municipalityNumber: '0301', postalTown: 'Oslo', keywords: '0155', lat: 59.93, lng: 10.7 };
const ELVERUM = { municipalityNumber: '3420', postalTown: 'Elverum', keywords: '2408', lat: 60.88, lng: 11.56 };

function buildAddress(streetName: string, houseNumber: number | null, overrides: Partial<Address> = {}): Address {
  return { ...OSLO, streetName, houseNumber, houseLetter: '', ...overrides };
}

const server = await useTestServer();
const { api } = await server.createAccount();
await replaceAddresses(server.context.config.DATABASE_URL, [
  [
    buildAddress('Storgata', 1, ELVERUM),
    buildAddress('Storgata', 1, { lat: 59.913, lng: 10.748 }),
    buildAddress('Storgata', 1, { houseLetter: 'B' }),
    buildAddress('Storgata', 10),
    buildAddress('Gamle Storgata', 1),
    buildAddress('Brogata', 1),
    buildAddress('Kirkeveien', 3),
    buildAddress('Kirkevikstien', 3),
    buildAddress('Østre vei', 5),
    buildAddress('Karl Johans gate', 22),
    buildAddress('Tverrvei 2', 5),
    buildAddress('Bærumsveien', 7, { houseLetter: 'A' }),
    buildAddress('Kárášjohgeaidnu', 1204, { keywords: 'Nordgård' }),
    buildAddress('12/345-6', null),
    buildAddress('Nordveien', 1, { postalTown: 'Alta', lat: 70.0009, lng: 23 }),
    buildAddress('Østveien', 1, { postalTown: 'Alta', lat: 70, lng: 23.0021 }),
  ],
]);

async function searchAddresses(q: string): Promise<string[]> {
  const response = await api.get('/geo/search').query({ q }).expect(200);
  return response.body.results.map((place: { address: string }) => place.address);
}

describe('GET /geo/reverse', () => {
  it.each([
    ['145 m from an address', { lat: 59.9117, lng: 10.748 }, 'Storgata 1, Oslo'],
    ['156 m from an address', { lat: 59.9116, lng: 10.748 }, 'Nær Storgata 1, Oslo'],
    ['156 m from an address, in English', { lat: 59.9116, lng: 10.748, language: 'en' }, 'Near Storgata 1, Oslo'],
    ['80 m west of one address and 100 m south of another', { lat: 70, lng: 23 }, 'Østveien 1, Alta'],
    ['in a town without imported addresses', { lat: 63.43, lng: 10.39 }, 'Nær Trondheim'],
    ['at sea', { lat: 62, lng: 1.5 }, '62.0000, 1.5000'],
    ['at the pole', { lat: 90, lng: 0 }, '90.0000, 0.0000'],
  ])('names a position %s', async (_, query, address) => {
    expect((await api.get('/geo/reverse').query(query)).body).toEqual({ address });
  });

  it.each(['lat=59.9', 'lat=&lng=', 'lat=91&lng=10', 'lat=north&lng=10'])('rejects the query %s', async (query) => {
    expect((await api.get(`/geo/reverse?${query}`)).body).toMatchObject({ status: 400, code: 'invalid_request' });
  });
});

describe('GET /geo/search', () => {
  it.each([
    ['storgata 1 oslo', 'Storgata 1, Oslo'],
    ['Storgt. 1, 0155', 'Storgata 1, Oslo'],
    ['STORGATA 1B', 'Storgata 1B, Oslo'],
    ['storgaten1 b', 'Storgata 1B, Oslo'],
    ['stor gata 1', 'Storgata 1, Oslo'],
    ['Storgata 1 H0201, NO-2408 Elverum, Norge', 'Storgata 1, Elverum'],
    ['elverum storgata 1', 'Storgata 1, Elverum'],
    ['storgata 1 elv', 'Storgata 1, Elverum'],
    ['storgata 2408', 'Storgata, Elverum'],
    ['storgata 1, 0999 Oslo', 'Storgata 1, Oslo'],
    ['storgata 999 oslo', 'Storgata, Oslo'],
    ['ostre', 'Østre vei, Oslo'],
    ['Oestre veg 5', 'Østre vei 5, Oslo'],
    ['barumsvn 7', 'Bærumsveien 7A, Oslo'],
    ['karl joh', 'Karl Johans gate, Oslo'],
    ['Karl Johansgt 22', 'Karl Johans gate 22, Oslo'],
    ['Tverrvei 2 5', 'Tverrvei 2 5, Oslo'],
    ['Nordgård, karasjohgeaidnu 1204', 'Kárášjohgeaidnu 1204, Oslo'],
    ['12/345-6', '12/345-6, Oslo'],
    ['strogata 1', 'Storgata 1, Oslo'],
    ['kirkevien 3', 'Kirkeveien 3, Oslo'],
    ['storgta 1 oslo', 'Storgata 1, Oslo'],
    ['stprgata 1 elverum', 'Storgata 1, Elverum'],
    [`"storgata" & '1' | !oslo:* \\ %\0`, 'Storgata 1, Oslo'],
    ['tromso', 'Tromsø'],
    ['trondh', 'Trondheim'],
  ])('for %j returns %s first', async (q, expectedAddress) => {
    expect((await searchAddresses(q))[0]).toBe(expectedAddress);
  });

  it('ranks the exact street name first, and the larger town before the smaller', async () => {
    expect(await searchAddresses('storgata 1')).toEqual([
      'Storgata 1, Oslo',
      'Storgata 1, Elverum',
      'Storgata 1B, Oslo',
      'Gamle Storgata 1, Oslo',
    ]);
  });

  it("returns the address's position", async () => {
    const response = await api.get('/geo/search').query({ q: 'storgata 1 elverum' });
    expect(response.body.results).toEqual([{ address: 'Storgata 1, Elverum', lat: 60.88, lng: 11.56 }]);
  });

  it.each(['', ' ', `'&|!`, 'xyzzy', '東京'])('returns nothing for %j', async (q) => {
    expect(await searchAddresses(q)).toEqual([]);
  });

  it('rejects a query of 201 characters', async () => {
    expect((await api.get('/geo/search').query({ q: 'a'.repeat(201) })).status).toBe(400);
  });
});
