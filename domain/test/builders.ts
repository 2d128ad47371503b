import { BUNDLED_RATE, type RateTables } from '../src/allowance';
import type { AgreedRate, Expense, Favourite, Profile, Recipient, Suggestion, Trip, Vehicle } from '../src/records';

// Valid records for the tests of every package. A test overrides only the fields that it is about.

export const RATE_TABLES: RateTables = { rates: [BUNDLED_RATE], agreedRates: [] };

export function createTestId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}

function buildSyncedRecord() {
  return { id: createTestId(), updatedAt: '2026-05-04T07:00:00.000Z' };
}

/** A complete work trip of 10.0 km by GPS, on 4 May 2026. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    ...buildSyncedRecord(),
    vehicleId: null,
    state: 'complete',
    type: 'work',
    startedAt: '2026-05-04T06:00:00.000Z',
    endedAt: new Date(Date.parse(overrides.startedAt ?? '2026-05-04T06:00:00.000Z') + 20 * 60_000).toISOString(),
    startAddress: 'Storgata 1, Oslo',
    endAddress: 'Maridalsveien 600, Oslo',
    startLat: 59.913,
    startLng: 10.748,
    endLat: 60.003,
    endLng: 10.748,
    gpsDistanceKm: overrides.distanceKm ?? 10,
    estimatedKm: 0,
    ferryKm: 0,
    distanceKm: 10,
    distanceOverrideReason: null,
    signalWarnings: [],
    trailerKm: 0,
    forestRoadKm: 0,
    purpose: 'Kundemøte',
    routeNote: '',
    favouriteId: null,
    visits: [],
    passengerCount: 0,
    passengerNames: [],
    rateId: BUNDLED_RATE.id,
    perKmNok: 4.48,
    passengerPerKmNok: 1,
    amountNok: 44.8,
    reportId: null,
    splitFromTripId: null,
    mergedTripIds: [],
    trackVersion: null,
    ...overrides,
  };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    ...buildSyncedRecord(),
    tripId: createTestId(),
    kind: 'parking',
    amountNok: 45,
    date: '2026-05-04',
    note: '',
    receiptUri: null,
    fromSuggestion: false,
    tollPointId: null,
    passedAt: null,
    ...overrides,
  };
}

export function buildSuggestion(overrides: Partial<Suggestion> = {}): Suggestion {
  return {
    ...buildSyncedRecord(),
    tripId: createTestId(),
    kind: 'toll',
    label: 'Ring 1 Nord',
    estimatedNok: 38,
    status: 'open',
    tollPointId: 't1',
    passedAt: '2026-05-04T06:05:00.000Z',
    lat: 59.915,
    lng: 10.75,
    isUncertain: false,
    ferryKm: 0,
    passengerNames: [],
    ...overrides,
  };
}

export function buildFavourite(overrides: Partial<Favourite> = {}): Favourite {
  return {
    ...buildSyncedRecord(),
    name: 'Eksempel Bygg AS',
    kind: 'customer',
    address: 'Maridalsveien 600, Oslo',
    lat: 60.003,
    lng: 10.748,
    defaultPurpose: 'Byggemøte',
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return { ...buildSyncedRecord(), regNo: 'AB12345', label: '', isDefault: true, isArchived: false, ...overrides };
}

export function buildRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return { ...buildSyncedRecord(), name: 'Eksempel AS', email: 'lonn@example.com', kind: 'employer', ...overrides };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildSyncedRecord(),
    displayName: 'Test Sjåfør',
    postalAddress: 'Storgata 1, 0155 Oslo',
    employeeNumber: '',
    employerName: 'Eksempel AS',
    ...overrides,
  };
}

export function buildAgreedRate(overrides: Partial<AgreedRate> = {}): AgreedRate {
  return { ...buildSyncedRecord(), validFrom: '2026-01-01', perKmNok: 5.3, passengerPerKmNok: 1, ...overrides };
}
