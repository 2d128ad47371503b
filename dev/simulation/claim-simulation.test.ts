import { RECORD_KINDS, type Report, tagRecords, type Trip } from '@veilogg/domain/records';
import * as fc from 'fast-check';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { getQueueSummary } from '../../mobile/src/features/sync/services/queue-summary.queries';
import { loadTrack } from '../../mobile/src/features/sync/services/track.service';
import type { TestAccount } from '../../server/test/test-account';
import { applyClaimEdit, type ClaimEdit, claimEditArbitrary, type DriverHistory } from './claim-edits';
import { runSchedule } from './run-schedule';
import { createScheduleArbitrary, type Schedule, SCHEDULE_COUNT, SEED } from './schedule';
import { SimulatedDevice, sortById } from './simulated-device';
import { createDriverAccount, startSimulationServer } from './simulation-server';
import { buildDrive } from './trip-actions';

const server = await startSimulationServer();
afterAll(() => server.close());

const drives = [0, 1, 2, 3].map(buildDrive);

/** One instant within each 100 m that was driven. */
const segmentTimesMs = drives
  .flatMap((drive) => drive.tracks)
  .flatMap(({ points }) => points.slice(1).map((point) => point.timestampMs - 1));

function countCovering(intervals: Pick<Trip, 'startedAt' | 'endedAt'>[], timeMs: number) {
  return intervals.filter(({ startedAt, endedAt }) => Date.parse(startedAt) < timeMs && timeMs < Date.parse(endedAt))
    .length;
}

async function expectNothingLost(user: TestAccount, { trimmedRanges, expenseIds }: DriverHistory) {
  const trips = await user.listRecords('trip');
  const keptTimesMs = segmentTimesMs.filter(
    (timeMs) => !trimmedRanges.some(({ fromMs, toMs }) => fromMs < timeMs && timeMs < toMs),
  );
  expect(keptTimesMs.filter((timeMs) => countCovering(trips, timeMs) === 0)).toEqual([]);
  expect((await user.listRecords('expense')).map(({ id }) => id).sort()).toEqual(expenseIds.toSorted());
}

async function listMailedReports(user: TestAccount) {
  const reports = await user.listRecords('report');
  return server.mailbox
    .listMails(user.email)
    .flatMap((mail) => reports.filter(({ id }) => mail.messageId?.includes(id)));
}

/** After each mail, the employer has been asked to pay for each 100 m at most once, net of corrections. */
function expectNothingClaimedTwice(mailedReports: Report[]) {
  for (const index of mailedReports.keys()) {
    const snapshots = mailedReports.slice(0, index + 1).map((report) => report.snapshot);
    const lines = snapshots.flatMap((snapshot) => snapshot.lines);
    const reversedLines = snapshots.flatMap((snapshot) => snapshot.previousLines);
    expect(
      segmentTimesMs.filter((timeMs) => countCovering(lines, timeMs) - countCovering(reversedLines, timeMs) > 1),
    ).toEqual([]);
  }
}

async function expectConvergence(device: SimulatedDevice, user: TestAccount) {
  for (const kind of RECORD_KINDS) {
    expect(await device.listVersions(kind)).toEqual(sortById(tagRecords(kind, await user.listRecords(kind))));
  }
  expect(await device.account.database.read(getQueueSummary)).toEqual({ pendingCount: 0, failedRecords: [] });
  for (const trip of await user.listRecords('trip')) {
    expect((await loadTrack(device.account, trip)).at(-1)?.timestampMs).toBe(Date.parse(trip.endedAt));
  }
}

async function checkSchedule(schedule: Schedule<ClaimEdit>) {
  vi.setSystemTime(vi.getRealSystemTime());
  const user = await createDriverAccount(server, drives);
  const devices = await Promise.all(schedule.initialSkewsMs.map(() => SimulatedDevice.create(server.url, user)));
  const history: DriverHistory = { trimmedRanges: [], expenseIds: [] };

  await runSchedule({ devices, applyEdit: (device, edit) => applyClaimEdit(history, device, edit) }, schedule);

  await expectNothingLost(user, history);
  expectNothingClaimedTwice(await listMailedReports(user));
  for (const device of devices) {
    await expectConvergence(device, user);
    await device.releaseMemory();
  }
}

it(
  'loses no kilometre and mails none twice, through concurrent splits, merges and trims',
  { timeout: SCHEDULE_COUNT * 15_000 },
  async () => {
    onTestFinished(() => void vi.useRealTimers());
    const property = fc.asyncProperty(createScheduleArbitrary(claimEditArbitrary), checkSchedule);
    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
    expect(server.mailbox.mails).not.toEqual([]);
  },
);
