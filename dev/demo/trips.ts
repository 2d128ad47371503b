import { BUNDLED_RATE, type RateTables } from '@veilogg/domain/allowance';
import { createExpense } from '@veilogg/domain/expenses';
import { attachFavourites } from '@veilogg/domain/favourites';
import { toInstant } from '@veilogg/domain/format';
import { type Favourite, type TaggedRecord, tagRecords, type TripTrack } from '@veilogg/domain/records';
import { acceptSuggestions, suggestFromTrack } from '@veilogg/domain/suggestions';
import { completeTrip, createDraftTrip } from '@veilogg/domain/trips';
import { listDrivePoints } from './drive-points';
import { formatDemoAddress } from './places';
import type { ScheduledDrive } from './schedule';
import { DEMO_TOLL_POINTS } from './toll-points';

const FERRY_FARE_NOK = 152;
const rateTables: RateTables = { rates: [BUNDLED_RATE], agreedRates: [] };

interface DemoTripContext {
  vehicleId: string;
  favourites: Favourite[];
  createId: () => string;
}

/** Builds the records of one trip with the rules that Stop and Save use. */
export function buildDemoTrip(
  { drive, startedAtMs, details, parkingNok }: ScheduledDrive,
  { vehicleId, favourites, createId }: DemoTripContext,
): { upserts: TaggedRecord[]; track: TripTrack } {
  const points = listDrivePoints(drive, startedAtMs);
  const track = { tripId: createId(), trackVersion: createId(), points };
  const times = { startedAt: toInstant(startedAtMs), endedAt: toInstant(points.at(-1)?.timestampMs ?? startedAtMs) };
  const recordedTrip = {
    ...createDraftTrip({ ...track, ...times, id: track.tripId, vehicleId, visits: [], signalWarnings: [] }, rateTables),
    startAddress: formatDemoAddress(drive.start),
    endAddress: formatDemoAddress(drive.end),
  };
  const { trip, suggestions } = suggestFromTrack(attachFavourites(recordedTrip, favourites), points, {
    tollPoints: DEMO_TOLL_POINTS,
    rateTables,
    createId,
  });
  if (!details) return { track, upserts: [...tagRecords('trip', [trip]), ...tagRecords('suggestion', suggestions)] };

  const savedTrip = completeTrip({ ...trip, ...details, passengerCount: details.passengerNames.length }, rateTables);
  const acceptances = suggestions.map(({ id, estimatedNok }) => ({ id, amountNok: estimatedNok ?? FERRY_FARE_NOK }));
  const { upserts: acceptedRecords = [] } = acceptSuggestions(
    { trip: savedTrip, suggestions },
    acceptances,
    rateTables,
  );
  const parkingExpenses = parkingNok ? [{ ...createExpense(savedTrip, createId()), amountNok: parkingNok }] : [];
  return {
    track,
    upserts: [...tagRecords('trip', [savedTrip]), ...acceptedRecords, ...tagRecords('expense', parkingExpenses)],
  };
}
