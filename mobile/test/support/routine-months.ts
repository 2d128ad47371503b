import type { Expense, Suggestion, Trip } from '@veilogg/domain/records';
import { buildExpense, buildSuggestion, buildTrip } from '@veilogg/domain/test/builders';

interface Routine {
  address: string;
  distanceKm: number;
  /** The UTC hour of departure. The return is two hours later. */
  hour: number;
  firstDay: number;
  roundTripCount: number;
  /** Absent for a place that the driver first goes to in May. */
  details?: Partial<Trip>;
  hasToll?: boolean;
}

const PASSENGER = { passengerCount: 1, passengerNames: ['Passasjer En'] };

// prettier-ignore
const ROUTINES: Routine[] = [
  { address: 'Byggveien 1', distanceKm: 10, hour: 5, firstDay: 1, roundTripCount: 10, details: { purpose: 'Byggemøte' }, hasToll: true },
  { address: 'Tegneveien 2', distanceKm: 14.6, hour: 9, firstDay: 8, roundTripCount: 6, details: { purpose: 'Møte', ...PASSENGER } },
  { address: 'Lagerveien 3', distanceKm: 5.3, hour: 12, firstDay: 15, roundTripCount: 7, details: { purpose: 'Henting' } },
  { address: 'Idrettsveien 4', distanceKm: 2, hour: 16, firstDay: 3, roundTripCount: 4, details: { type: 'private', purpose: '' } },
  { address: 'Nyveien 5', distanceKm: 7, hour: 7, firstDay: 26, roundTripCount: 1 },
  { address: 'Nyveien 6', distanceKm: 21.5, hour: 7, firstDay: 27, roundTripCount: 1 },
  { address: 'Nyveien 7', distanceKm: 3.2, hour: 7, firstDay: 28, roundTripCount: 1 },
];

function buildRoundTrip(
  { address, distanceKm, hour }: Routine,
  monthIndex: number,
  day: number,
  details: Partial<Trip>,
) {
  const lat = 59.913 + distanceKm / 111;
  const toInstant = (utcHour: number) => new Date(Date.UTC(2026, monthIndex, day, utcHour)).toISOString();
  const returnRoute = { startAddress: address, startLat: lat, endAddress: 'Storgata 1, Oslo', endLat: 59.913 };
  return [
    buildTrip({ ...details, distanceKm, startedAt: toInstant(hour), endAddress: address, endLat: lat }),
    buildTrip({ ...details, distanceKm, startedAt: toInstant(hour + 2), ...returnRoute }),
  ];
}

/**
 * March and April 2026 are complete, with each toll paid at NOK 30.40. May has 60 drafts: 54 on the same routes, 20 of
 * them with an open toll suggestion, and 6 to three new places.
 */
export function buildRoutineMonths() {
  const records = { trip: [] as Trip[], expense: [] as Expense[], suggestion: [] as Suggestion[] };
  for (const routine of ROUTINES) {
    const days = Array.from({ length: routine.roundTripCount }, (_, index) => routine.firstDay + index);
    const { details } = routine;
    const history = details
      ? [2, 3].flatMap((monthIndex) => days.flatMap((day) => buildRoundTrip(routine, monthIndex, day, details)))
      : [];
    const drafts = days.flatMap((day) => buildRoundTrip(routine, 4, day, { state: 'draft', purpose: '' }));
    records.trip.push(...history, ...drafts);
    if (!routine.hasToll) continue;
    records.expense.push(
      ...history.map(({ id, startedAt }) =>
        buildExpense({ tripId: id, kind: 'toll', amountNok: 30.4, tollPointId: 't1', passedAt: startedAt }),
      ),
    );
    records.suggestion.push(...drafts.map(({ id, startedAt }) => buildSuggestion({ tripId: id, passedAt: startedAt })));
  }
  return records;
}
