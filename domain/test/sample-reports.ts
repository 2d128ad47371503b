import type { Expense, Report, Trip, Visit } from '../src/records';
import type { ReportSource } from '../src/reports';
import { buildExpense, buildProfile, buildVehicle, createTestId } from './builders';
import {
  buildClaim,
  buildCorrection,
  buildMayTrips,
  buildReportSource,
  deliverReport,
  editTrip,
} from './report-builders';

// Reports whose fields are as long as validation allows, for the layout tests.

const LONG_PURPOSE = 'Befaring og gjennomgang av tilstandsrapport for ventilasjonsanlegget med byggherre. '
  .repeat(3)
  .slice(0, 200);
const LONG_ADDRESS = 'Ávjovárgeaidnu 50 B, inngang fra Fitnodatgeaidnu, 9730 Kárášjohka, '.repeat(3).slice(0, 200);

export function buildVisits(visitCount: number): Visit[] {
  return Array.from({ length: visitCount }, (_, index) => ({
    lat: 59.95,
    lng: 10.75,
    address: `Trondheimsveien ${index + 1}, Oslo`,
    favouriteId: null,
    arrivedAt: '2026-05-04T06:05:00.000Z',
    durationMinutes: 12,
  }));
}

const TRIP_VARIANTS: Partial<Trip>[] = [
  { purpose: LONG_PURPOSE, startAddress: LONG_ADDRESS, routeNote: 'Omkjøring fordi E6 var stengt.' },
  { purpose: 'Møte; "Ås"\n=1+1 <img src=x>', passengerCount: 2, passengerNames: ['Passasjer En', 'Passasjer To'] },
  { gpsDistanceKm: 10, distanceKm: 12.5, distanceOverrideReason: 'Mistet signal i tunnel', estimatedKm: 2.1 },
  { visits: buildVisits(12), gpsDistanceKm: 1999.9, ferryKm: 9.9, distanceKm: 1990, trailerKm: 40, forestRoadKm: 6 },
  { purpose: 'W'.repeat(200), gpsDistanceKm: null, endedAt: '2026-05-31T20:00:00.000Z' },
];

function buildTripExpenses(trip: Trip, index: number): Expense[] {
  const shared = { tripId: trip.id, date: trip.startedAt.slice(0, 10) };
  if (index % 15 !== 0) return [];
  return [
    buildExpense({ ...shared, kind: 'toll', amountNok: 38, note: 'Ring 1 Nord', passedAt: trip.startedAt }),
    buildExpense({ ...shared, note: index === 0 ? LONG_PURPOSE : 'P-hus', receiptUri: `${createTestId()}.jpg` }),
  ];
}

export function buildLongFieldSource(tripCount: number): ReportSource {
  const vehicle = buildVehicle();
  const trips = buildMayTrips(tripCount, { vehicleId: vehicle.id, distanceKm: 12.3 }).map((trip, index) => ({
    ...trip,
    ...TRIP_VARIANTS[index],
  }));
  const profile = buildProfile({ employeeNumber: '1042' });
  return buildReportSource({ profile, vehicles: [vehicle], trips, expenses: trips.flatMap(buildTripExpenses) });
}

/** The first trip has a new distance, and the second is deleted. */
export function buildLongFieldCorrection(): Report {
  const source = buildLongFieldSource(5);
  const claim = buildClaim(source);
  const editedSource = editTrip(deliverReport(source, claim), 0, {
    distanceKm: 40,
    distanceOverrideReason: 'Glemte å starte',
  });
  return buildCorrection({ ...editedSource, trips: editedSource.trips.filter((_, index) => index !== 1) }, claim);
}
