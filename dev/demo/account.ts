import { type ChangeSet, type Favourite, type Instant, tagRecords, UNSAVED } from '@veilogg/domain/records';
import { DEMO_DRIVES } from './drives';
import { DEMO_OFFICE, type DemoPlace, formatDemoAddress } from './places';
import { listScheduledDrives } from './schedule';
import { buildDemoTrip } from './trips';

const EMPLOYER_NAME = 'Eksempel AS';

const FAVOURITES: (Pick<Favourite, 'name' | 'kind' | 'defaultPurpose'> & { place: DemoPlace })[] = [
  { name: 'Kontoret', kind: 'place', defaultPurpose: '', place: DEMO_OFFICE },
  { name: 'Lageret', kind: 'place', defaultPurpose: 'Hente materiell', place: DEMO_DRIVES.warehouse.end },
  { name: 'Eksempel Bygg AS', kind: 'customer', defaultPurpose: 'Byggemøte', place: DEMO_DRIVES.buildingSite.end },
  { name: 'Eksempel Arkitekter', kind: 'customer', defaultPurpose: '', place: DEMO_DRIVES.architect.end },
  { name: 'Eksempel Verft', kind: 'customer', defaultPurpose: 'Månedlig befaring', place: DEMO_DRIVES.shipyard.end },
];

interface DemoAccountOptions {
  userId: string;
  now: Instant;
  createId: () => string;
}

/** Returns an onboarded account with last month's trips and this month's so far. */
export function buildDemoAccount({
  userId,
  now,
  createId,
}: DemoAccountOptions): Required<Omit<ChangeSet, 'deletions'>> {
  const updatedAt = UNSAVED;
  const vehicleId = createId();
  const favourites = FAVOURITES.map(({ place, ...fields }) => ({
    ...fields,
    id: createId(),
    updatedAt,
    address: formatDemoAddress(place),
    lat: place.lat,
    lng: place.lng,
  }));
  const trips = listScheduledDrives(now).map((drive) => buildDemoTrip(drive, { vehicleId, favourites, createId }));
  return {
    upserts: [
      {
        kind: 'profile',
        record: {
          id: userId,
          updatedAt,
          displayName: 'Demo Sjåfør',
          postalAddress: 'Eksempelveien 2, 0150 Oslo',
          employeeNumber: '1042',
          employerName: EMPLOYER_NAME,
        },
      },
      {
        kind: 'vehicle',
        record: {
          id: vehicleId,
          updatedAt,
          regNo: 'AB12345',
          label: 'Stasjonsvogn',
          isDefault: true,
          isArchived: false,
        },
      },
      {
        kind: 'recipient',
        record: { id: createId(), updatedAt, name: EMPLOYER_NAME, email: 'lonn@example.com', kind: 'employer' },
      },
      ...tagRecords('favourite', favourites),
      ...trips.flatMap(({ upserts }) => upserts),
    ],
    tracks: trips.map(({ track }) => track),
  };
}
