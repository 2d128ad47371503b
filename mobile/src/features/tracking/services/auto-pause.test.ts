import { HOUR_MS, MINUTE_MS } from '@veilogg/domain/format';
import { scatterFixes, SEEDS } from '@veilogg/domain/test/noise';
import {
  createDrive,
  deliverEachFix,
  readProgress,
  startTestRecording,
  stopTestRecording,
} from '../../../../test/support/recording-actions';

/** 15:50 in Oslo. */
const AFTERNOON = '2026-05-20T13:50:00.000Z';

test.each(SEEDS.slice(0, 5))(
  '16 minutes of scattered fixes give 0 km, a pause and one notification, seed %i',
  async (seed) => {
    const phone = await startTestRecording();

    await deliverEachFix(phone, scatterFixes(createDrive(phone, { accuracyM: 20 }).stand(16).fixes, 15, seed));

    expect(await readProgress(phone)).toMatchObject({
      distanceM: 0,
      pausedAtMs: Date.parse('2026-05-20T10:00:00.000Z'),
    });
    expect(phone.services.notifications.listDelivered()).toMatchObject([{ title: 'Have you arrived?' }]);
  },
);

test('driving postpones the notification', async () => {
  const phone = await startTestRecording();

  await deliverEachFix(phone, createDrive(phone).drive(20_000).stand(14).fixes);

  expect(phone.services.notifications.listDelivered()).toEqual([]);
});

test('a walk during a pause causes no second notification', async () => {
  const phone = await startTestRecording();

  await deliverEachFix(phone, createDrive(phone).drive(1000).stand(17).walk(600).stand(17).fixes);

  expect(phone.services.notifications.listDelivered()).toHaveLength(1);
});

test('a second pause causes a second notification', async () => {
  const phone = await startTestRecording();

  await deliverEachFix(phone, createDrive(phone).stand(17).drive(2000).stand(17).fixes);

  expect(phone.services.notifications.listDelivered()).toHaveLength(2);
});

test('a refused notification does not interrupt the recording', async () => {
  const phone = await startTestRecording();
  jest.spyOn(phone.services.notifications, 'scheduleNotification').mockRejectedValue(new Error('Not allowed'));

  await deliverEachFix(phone, createDrive(phone).drive(3000).fixes);

  expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 3 }]);
});

test('a Stop forgotten at 16:00, a walk and a drive at 19:00 give a work trip that ends at 16:00', async () => {
  const phone = await startTestRecording({ now: AFTERNOON });
  const drive = createDrive(phone, { intervalS: 30 })
    .drive(10_000)
    .walk(500)
    .stand(168)
    .turn(180)
    .walk(500)
    .drive(4000);

  await deliverEachFix(phone, drive.fixes);

  expect(await stopTestRecording(phone)).toMatchObject([
    { distanceKm: 10, endedAt: '2026-05-20T14:00:00.000Z' },
    { distanceKm: 4, startedAt: '2026-05-20T17:00:00.000Z' },
  ]);
});

test('12 hours of pause end the recording at the arrival', async () => {
  const phone = await startTestRecording({ now: AFTERNOON });

  await phone.services.location.deliverFixes(createDrive(phone, { intervalS: 30 }).drive(10_000).stand(721).fixes);

  expect(await phone.listRecords('trip')).toMatchObject([{ distanceKm: 10, endedAt: '2026-05-20T14:00:00.000Z' }]);
  expect(phone.services.location.activeUpdates).toBeNull();
});

test('a drive after 12 hours of silence is not added', async () => {
  const phone = await startTestRecording({ now: AFTERNOON });

  await deliverEachFix(phone, createDrive(phone).drive(10_000).loseSignal(900, 2000).drive(1000).fixes);

  expect(await phone.listRecords('trip')).toMatchObject([{ distanceKm: 10, endedAt: '2026-05-20T14:00:00.000Z' }]);
});

describe('with auto-pause off', () => {
  test('no notification is delivered', async () => {
    const phone = await startTestRecording({ preferences: { autoPause: false } });

    await deliverEachFix(phone, createDrive(phone).drive(2000).fixes);
    phone.services.clock.advanceBy(HOUR_MS);

    expect(phone.services.notifications.listDelivered()).toEqual([]);
  });

  test('the recording continues after 13 hours', async () => {
    const phone = await startTestRecording({ preferences: { autoPause: false } });

    await deliverEachFix(
      phone,
      createDrive(phone)
        .drive(2000)
        .loseSignal((13 * HOUR_MS) / MINUTE_MS)
        .drive(1000).fixes,
    );

    expect(await stopTestRecording(phone)).toMatchObject([{ distanceKm: 3 }]);
  });
});
