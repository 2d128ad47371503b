import { buildTrip } from '@veilogg/domain/test/builders';
import { buildClaim, buildReportSource } from '@veilogg/domain/test/report-builders';
import { createTestPhone } from '../../../../test/support/test-phone';
import { queuedDeliveries } from '../../reports/report.tables';
import { countClaimedTrips, findStoredMergeBlocker } from './claim.queries';

const listedTrip = buildTrip();
const laterTrip = buildTrip({ startedAt: '2026-05-04T07:00:00.000Z', startLat: listedTrip.endLat });
const report = buildClaim(buildReportSource({ trips: [listedTrip] }));

async function openDatabase({ isDeliveryQueued }: { isDeliveryQueued: boolean }) {
  const phone = await createTestPhone({ records: { trip: [listedTrip, laterTrip], report: [report] } });
  phone.services.network.setConnected(false);
  const { database } = phone.account;
  if (isDeliveryQueued)
    await database.write(async (transaction) => transaction.insert(queuedDeliveries).values({ reportId: report.id }));
  return database;
}

describe('countClaimedTrips', () => {
  it.each([
    [false, 0],
    [true, 1],
  ])('with isDeliveryQueued %s counts %i', async (isDeliveryQueued, expectedCount) => {
    const database = await openDatabase({ isDeliveryQueued });
    expect(await database.read((reader) => countClaimedTrips(reader, [listedTrip, laterTrip]))).toBe(expectedCount);
  });
});

describe('findStoredMergeBlocker', () => {
  it('blocks a merge of a trip in a queued delivery with an unclaimed one', async () => {
    const database = await openDatabase({ isDeliveryQueued: true });
    expect(await database.read((reader) => findStoredMergeBlocker(reader, listedTrip, laterTrip))).toBe(
      'different_report',
    );
  });
});
