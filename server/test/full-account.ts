import { tagRecords } from '@veilogg/domain/records';
import {
  buildAgreedRate,
  buildExpense,
  buildFavourite,
  buildProfile,
  buildRecipient,
  buildSuggestion,
  buildTrip,
  buildVehicle,
  createTestId,
} from '@veilogg/domain/test/builders';
import { buildClaim, buildReportSource } from '@veilogg/domain/test/report-builders';
import { insertReportFiles } from '../src/modules/reports/report-file.queries';
import type { TestServer } from './test-server';

export const RECEIPT_CONTENT = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00]);

/** Creates an account with one record of each kind, a track, a receipt, and a sent report that claims the trip. */
export async function createFullAccount(server: TestServer) {
  const account = await server.createAccount();
  const profile = buildProfile({ id: account.userId });
  const [vehicle, recipient, favourite] = [buildVehicle(), buildRecipient(), buildFavourite()];
  const trackVersion = createTestId();
  const trip = buildTrip({ vehicleId: vehicle.id, favouriteId: favourite.id, trackVersion });
  const expense = buildExpense({ tripId: trip.id, receiptUri: `${createTestId()}.jpg` });
  const report = buildClaim(
    buildReportSource({
      email: account.email,
      profile,
      vehicles: [vehicle],
      recipients: [recipient],
      favourites: [favourite],
      trips: [trip],
      expenses: [expense],
    }),
  );
  const points = [
    { lat: 59.913, lng: 10.748, timestampMs: Date.parse(trip.startedAt), accuracyM: 5, isAfterGap: false },
  ];

  await account.seedRecords({
    upserts: [
      ...tagRecords('profile', [profile]),
      ...tagRecords('vehicle', [vehicle]),
      ...tagRecords('recipient', [recipient]),
      ...tagRecords('favourite', [favourite]),
      ...tagRecords('agreedRate', [buildAgreedRate({ validFrom: '2026-07-01' })]),
      ...tagRecords('trip', [trip]),
      ...tagRecords('suggestion', [buildSuggestion({ tripId: trip.id })]),
      ...tagRecords('expense', [expense]),
      ...tagRecords('report', [report]),
    ],
    deletions: [{ kind: 'trip', id: createTestId() }],
    tracks: [{ tripId: trip.id, trackVersion, points }],
  });
  await account.api
    .put(`/expenses/${expense.id}/receipt?receiptUri=${expense.receiptUri}`)
    .type('image/jpeg')
    .send(RECEIPT_CONTENT)
    .expect(204);
  // Stored in advance, so that no test of this account needs Chromium.
  await insertReportFiles(server.context.database, account.userId, report.id, {
    pdf: Buffer.from('PDF content'),
    csv: Buffer.from('CSV content'),
  });
  await account.api.post(`/reports/${report.id}/send`).send({ deliveryMethod: 'external' }).expect(200);
  return { account, vehicle, recipient, favourite, trip, expense, report };
}
