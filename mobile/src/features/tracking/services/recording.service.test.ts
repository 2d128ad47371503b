import { HOUR_MS, MINUTE_MS } from '@veilogg/domain/format';
import { buildVehicle } from '@veilogg/domain/test/builders';
import { DRIVE_START, movePosition } from '@veilogg/domain/test/drives';
import { SEEDS, shuffleItems } from '@veilogg/domain/test/noise';
import { validateTrip } from '@veilogg/domain/validation';
import {
  createDrive,
  deliverEachFix,
  readProgress,
  startTestRecording,
  stopTestRecording,
} from '../../../../test/support/recording-actions';
import { loadTrack } from '../../sync/services/track.service';
import { recordFixes, startRecording, stopRecording } from './recording.service';

describe('Start', () => {
  test('requests updates in the chosen accuracy mode and language', async () => {
    const phone = await startTestRecording({ preferences: { accuracyMode: 'balanced', language: 'nb' } });

    expect(phone.services.location.activeUpdates).toMatchObject({
      accuracyMode: 'balanced',
      notice: { title: 'Veilogg registrerer turen' },
    });
  });

  test('begins a new recording when the running one has expired', async () => {
    const phone = await startTestRecording();
    await phone.services.location.deliverFixes(createDrive(phone).drive(2000).fixes);
    phone.services.clock.advanceBy(13 * HOUR_MS);

    await startRecording(phone.account);
    await phone.services.location.deliverFixes(createDrive(phone).drive(3000).fixes);

    expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 2 }, { distanceKm: 3 }]);
  });

  test('continues the running recording when it is repeated', async () => {
    const phone = await startTestRecording();
    await phone.services.location.deliverFixes(createDrive(phone).drive(2000).fixes);

    await Promise.all([startRecording(phone.account), startRecording(phone.account)]);

    expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 2, startedAt: '2026-05-20T10:00:00.000Z' }]);
  });
});

describe('the order of delivery', () => {
  test.each([[1, 4, 2, 5, 3], ...SEEDS.slice(0, 8).map((seed) => shuffleItems([1, 2, 3, 4, 5], seed))])(
    'five fixes 250 m apart, delivered as %i %i %i %i %i, give 1.0 km',
    async (...fixNumbers) => {
      const phone = await startTestRecording();
      const { fixes } = createDrive(phone).drive(1000, 90);

      await deliverEachFix(
        phone,
        fixNumbers.flatMap((fixNumber) => fixes.slice(fixNumber - 1, fixNumber)),
      );

      expect(await readProgress(phone)).toMatchObject({ distanceM: expect.closeTo(1000) });
      expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 1 }]);
    },
  );

  test('overlapping concurrent batches give 1.0 km', async () => {
    const phone = await startTestRecording();
    const { fixes } = createDrive(phone).drive(1000, 90);

    await Promise.all([fixes.slice(0, 3), fixes.slice(1)].map(phone.services.location.deliverFixes));

    expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 1 }]);
  });

  test.each([1, 10])(
    '20 minutes of fixes every %i s in one late batch give 20.0 km and no pause',
    async (intervalS) => {
      const phone = await startTestRecording();

      await phone.services.location.deliverFixes(createDrive(phone, { intervalS }).drive(20_000, 60).fixes);

      expect(await readProgress(phone)).toMatchObject({ pausedAtMs: null });
      expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 20, visits: [], signalWarnings: [] }]);
    },
  );

  test('a batch from before the checkpoint corrects the live distance', async () => {
    const phone = await startTestRecording();
    const { fixes } = createDrive(phone).drive(3000).turn(90).drive(12_000);

    await phone.services.location.deliverFixes([...fixes.slice(0, 6), ...fixes.slice(30)]);
    await phone.services.location.deliverFixes(fixes.slice(6, 30));

    expect(await readProgress(phone)).toMatchObject({ distanceM: expect.closeTo(15_000, -1) });
  });

  test.each([-40 * MINUTE_MS, 3 * MINUTE_MS, 24 * HOUR_MS])(
    'a fix dated %i ms from now is ignored',
    async (offsetMs) => {
      const phone = await startTestRecording();
      const drive = createDrive(phone).drive(2000);

      await recordFixes(phone.account, [
        { ...movePosition(DRIVE_START, 5000), timestampMs: drive.startMs + offsetMs, accuracyM: 5 },
      ]);
      await phone.services.location.deliverFixes(drive.fixes);

      expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 2, startLat: 59.913 }]);
    },
  );
});

describe('Stop', () => {
  test.each([0, 1])('gives a valid draft with %i fixes', async (fixCount) => {
    const phone = await startTestRecording();
    await deliverEachFix(phone, createDrive(phone).fixes.slice(0, fixCount));

    const trips = await stopTestRecording(phone);

    expect(trips).toMatchObject([{ state: 'draft', distanceKm: 0 }]);
    expect(trips.flatMap(validateTrip)).toEqual([]);
  });

  test('stores the track with its gap', async () => {
    const phone = await startTestRecording();
    await deliverEachFix(phone, createDrive(phone).drive(1000).loseSignal(19, 24_000).drive(1000).fixes);

    const trips = await stopTestRecording(phone);

    expect(trips).toMatchObject([{ distanceKm: 26, estimatedKm: 24 }]);
    const tracks = await Promise.all(trips.map((trip) => loadTrack(phone.account, trip)));
    expect(tracks.flat().filter((point) => point.isAfterGap)).toHaveLength(1);
  });

  test('takes a final fix for the batches that were not delivered', async () => {
    const phone = await startTestRecording();
    const { fixes } = createDrive(phone).drive(2000);
    await phone.services.location.deliverFixes(fixes.slice(0, -2));
    phone.services.location.latestFix = fixes.at(-1) ?? null;

    expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 2 }]);
  });

  test('uses the default vehicle', async () => {
    const defaultVehicle = buildVehicle({ regNo: 'EL54321' });
    const phone = await startTestRecording({
      records: { vehicle: [buildVehicle({ isDefault: false }), defaultVehicle] },
    });

    expect(await stopTestRecording(phone)).toMatchObject([{ vehicleId: defaultVehicle.id }]);
  });

  test('stores the suggestions for the toll stations passed', async () => {
    const station = {
      id: 't1',
      name: 'Ring 1 Nord',
      ...movePosition(DRIVE_START, 900),
      radiusM: 60,
      kind: 'toll' as const,
    };
    const phone = await startTestRecording({ tollPoints: [station] });
    await phone.services.location.deliverFixes(createDrive(phone).drive(2000).fixes);

    await stopTestRecording(phone);

    expect(await phone.listRecords('suggestion')).toMatchObject([{ tollPointId: 't1', status: 'open' }]);
  });

  test('creates one trip when it is repeated', async () => {
    const phone = await startTestRecording();

    await Promise.all([stopRecording(phone.account), stopRecording(phone.account)]);

    expect(await phone.listRecords('trip')).toHaveLength(1);
  });

  test('ends the location updates and cancels the pause notification', async () => {
    const phone = await startTestRecording();

    await stopTestRecording(phone);

    expect(phone.services.location.activeUpdates).toBeNull();
    expect(phone.services.notifications.listPending()).toEqual([]);
  });
});
