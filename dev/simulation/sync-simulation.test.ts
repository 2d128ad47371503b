import { type TaggedRecord, tagRecords } from '@veilogg/domain/records';
import { selectRecords } from '@veilogg/domain/sync';
import * as fc from 'fast-check';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { getQueueSummary } from '../../mobile/src/features/sync/services/queue-summary.queries';
import { loadReceipt } from '../../mobile/src/features/sync/services/receipt.service';
import { loadTrack } from '../../mobile/src/features/sync/services/track.service';
import type { TestAccount } from '../../server/test/test-account';
import { startTestServer } from '../../server/test/test-server';
import { EditHistory } from './edit-history';
import { EDITED_KINDS, readMarker, RECEIPT_BYTES, TRACK_POINTS } from './marked-records';
import { applyRecordEdit, type RecordEdit, recordEditArbitrary } from './record-edits';
import { runSchedule } from './run-schedule';
import { createScheduleArbitrary, type Schedule, SCHEDULE_COUNT, SEED } from './schedule';
import { SimulatedDevice, sortById } from './simulated-device';

const server = await startTestServer({ LOG_LEVEL: 'error' });
afterAll(() => server.close());

async function listServerVersions(user: TestAccount) {
  const versionsByKind = await Promise.all(
    EDITED_KINDS.map(async (kind) => tagRecords(kind, await user.listRecords(kind))),
  );
  return sortById(versionsByKind.flat());
}

function expectLatestEdits(serverVersions: TaggedRecord[], history: EditHistory) {
  expect(serverVersions.map(({ record }) => record.id)).toEqual(history.listSurvivingIds());
  for (const version of serverVersions) {
    expect(history.listAcceptableMarkers(version.record.id)).toContain(readMarker(version));
  }
  expect(selectRecords(serverVersions, 'trip').map((trip) => trip.endAddress)).not.toContain('');
}

async function expectConvergence(device: SimulatedDevice, serverVersions: TaggedRecord[]) {
  const { account } = device;
  const versionsByKind = await Promise.all(EDITED_KINDS.map((kind) => device.listVersions(kind)));
  expect(sortById(versionsByKind.flat())).toEqual(serverVersions);
  expect(await account.database.read(getQueueSummary)).toEqual({ pendingCount: 0, failedRecords: [] });

  for (const trip of selectRecords(serverVersions, 'trip'))
    expect(await loadTrack(account, trip)).toEqual(TRACK_POINTS);
  for (const { id, receiptUri } of selectRecords(serverVersions, 'expense')) {
    const path = await loadReceipt(account, id, receiptUri ?? '');
    expect(await account.services.files.readBytes(path)).toEqual(RECEIPT_BYTES);
  }
}

async function checkSchedule(schedule: Schedule<RecordEdit>) {
  vi.setSystemTime(vi.getRealSystemTime());
  const user = await server.createAccount();
  const devices = await Promise.all(schedule.initialSkewsMs.map(() => SimulatedDevice.create(server.url, user)));
  const history = new EditHistory();

  await runSchedule({ devices, applyEdit: (device, edit) => applyRecordEdit(history, device, edit) }, schedule);

  const serverVersions = await listServerVersions(user);
  expectLatestEdits(serverVersions, history);
  for (const device of devices) {
    await expectConvergence(device, serverVersions);
    await device.releaseMemory();
  }
}

it(
  'converges on three devices, with the latest edit of every record',
  { timeout: SCHEDULE_COUNT * 15_000 },
  async () => {
    onTestFinished(() => void vi.useRealTimers());
    const property = fc.asyncProperty(createScheduleArbitrary(recordEditArbitrary), checkSchedule);
    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
  },
);
