import { MINUTE_MS } from '@veilogg/domain/format';
import { tagRecords } from '@veilogg/domain/records';
import { buildTrip } from '@veilogg/domain/test/builders';
import { respondWithProblem } from '../../../../../dev/fakes/faulty-backend';
import { saveTrips, syncUntilFailure } from '../../../../test/support/sync-actions';
import { createTestPhone } from '../../../../test/support/test-phone';

const trip = buildTrip({ state: 'draft', purpose: '', endAddress: '' });

async function saveTripWhileGeocoderFails() {
  const phone = await createTestPhone({ now: '2026-05-20T10:00:00.000Z' });
  phone.backend.setFault('/geo/reverse', respondWithProblem(500, 'internal_error'));
  await saveTrips(phone, trip);
  await syncUntilFailure(phone);
  phone.backend.clearFaults();
  return phone;
}

describe('late geocoding', () => {
  it('does not hold the trip back when it fails', async () => {
    const phone = await saveTripWhileGeocoderFails();

    expect(phone.serverAccount.listRecords('trip')).toMatchObject([{ endAddress: '' }]);
  });

  it('keeps a purpose that was typed meanwhile on another device', async () => {
    const phone = await saveTripWhileGeocoderFails();
    phone.services.clock.advanceBy(5 * MINUTE_MS);
    const edit = { ...trip, purpose: 'Kurs', updatedAt: '2026-05-20T10:01:00.000Z' };
    phone.serverAccount.pushChanges({ upserts: tagRecords('trip', [edit]) });

    await phone.account.sync.run();

    const expected = [{ purpose: 'Kurs', endAddress: 'Storgata 1, Oslo' }];
    expect(phone.serverAccount.listRecords('trip')).toMatchObject(expected);
    expect(await phone.listRecords('trip')).toMatchObject(expected);
  });

  it('keeps an address that the driver types during the request', async () => {
    const phone = await createTestPhone();
    phone.backend.setFault('/geo/reverse', async (config, forward) => {
      await saveTrips(phone, { ...trip, endAddress: 'Typed 1' });
      return forward(config);
    });

    await saveTrips(phone, trip);
    await phone.account.sync.run();

    expect(phone.serverAccount.listRecords('trip')).toMatchObject([{ endAddress: 'Typed 1' }]);
  });
});
