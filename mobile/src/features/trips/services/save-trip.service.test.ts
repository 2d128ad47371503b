import type { Trip } from '@veilogg/domain/records';
import { buildExpense, buildFavourite, buildTrip } from '@veilogg/domain/test/builders';
import { toTripFormValues, type TripFormValues } from '@veilogg/domain/trips';
import { createTestPhone } from '../../../../test/support/test-phone';
import { saveTripForm } from './save-trip.service';

const openedTrip = buildTrip();

function buildSubmission(edits: Partial<TripFormValues>) {
  const initialValues = toTripFormValues(openedTrip, 'en');
  return { initialValues, values: { ...initialValues, ...edits } };
}

function createPhoneWithTrip(changes: Partial<Trip>) {
  return createTestPhone({ records: { trip: [{ ...openedTrip, ...changes }] } });
}

describe('saveTripForm', () => {
  it('keeps a change that the screen has not rendered yet', async () => {
    const phone = await createPhoneWithTrip({ routeNote: 'Omkjøring' });
    await saveTripForm(phone.account, openedTrip, buildSubmission({ purpose: 'Befaring' }));

    expect(await phone.listRecords('trip')).toMatchObject([{ purpose: 'Befaring', routeNote: 'Omkjøring' }]);
  });

  it('rejects an edit that is invalid for the stored version', async () => {
    const phone = await createPhoneWithTrip({ ferryKm: 3, distanceKm: 7 });
    await expect(saveTripForm(phone.account, openedTrip, buildSubmission({ trailerKm: '10' }))).rejects.toThrow(
      'trailerKm (exceeds_distance)',
    );
  });

  it('does not recreate a deleted trip', async () => {
    const phone = await createTestPhone();
    await expect(saveTripForm(phone.account, openedTrip, buildSubmission({ purpose: 'Befaring' }))).rejects.toThrow(
      'was deleted',
    );
  });

  it('moves the expenses to the new date of the trip', async () => {
    const expense = buildExpense({ tripId: openedTrip.id, date: '2026-05-04' });
    const phone = await createTestPhone({ records: { trip: [openedTrip], expense: [expense] } });
    await saveTripForm(phone.account, openedTrip, buildSubmission({ startDate: '2026-05-07', endDate: '2026-05-07' }));

    expect(await phone.listRecords('expense')).toMatchObject([{ date: '2026-05-07' }]);
  });

  it('suggests the passengers of a newly chosen favourite', async () => {
    const favourite = buildFavourite();
    const earlierTrip = buildTrip({
      startedAt: '2026-05-01T06:00:00.000Z',
      favouriteId: favourite.id,
      passengerCount: 1,
      passengerNames: ['Passasjer En'],
    });
    const phone = await createTestPhone({ records: { favourite: [favourite], trip: [earlierTrip, openedTrip] } });
    await saveTripForm(phone.account, openedTrip, buildSubmission({ favouriteId: favourite.id }));

    expect(await phone.listRecords('suggestion')).toMatchObject([
      { tripId: openedTrip.id, passengerNames: ['Passasjer En'] },
    ]);
  });
});
