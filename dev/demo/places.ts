import type { Position } from '@veilogg/domain/records';

/** A sample address. Its position is approximate, and comes from no address register. */
export interface DemoPlace extends Position {
  street: string;
  houseNumber: number;
  postcode: string;
  town: string;
  /** The real number, so that an import of that municipality replaces the sample. */
  municipalityNumber: string;
}

export const DEMO_OFFICE: DemoPlace = {
  street: 'Storgata',
  houseNumber: 1,
  postcode: '0155',
  town: 'Oslo',
  municipalityNumber: '0301',
  lat: 59.913,
  lng: 10.748,
};

export function formatDemoAddress({ street, houseNumber, town }: DemoPlace): string {
  return `${street} ${houseNumber}, ${town}`;
}
