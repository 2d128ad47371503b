import type { ChangeSet, RecordKind, TaggedRecord } from '@veilogg/domain/records';
import { getRecordKey } from '@veilogg/domain/sync';
import { isConnectionError } from '../../mobile/src/api/api-error';
import { commitChanges } from '../../mobile/src/database/commit-changes';
import { listReceiptUris } from '../../mobile/src/database/version.queries';
import { getReceiptPath } from '../../mobile/src/session/account-paths';
import { dropRequest, type Fault, loseReply, respondWithCaptivePortal } from '../fakes/faulty-backend';
import type { EditHistory } from './edit-history';
import { buildNewRecord, RECEIPT_BYTES, writeMarker } from './marked-records';
import type { Edit, RequestEvent, Schedule, Step } from './schedule';
import type { SimulatedDevice } from './simulated-device';

interface Simulation {
  devices: SimulatedDevice[];
  history: EditHistory;
  /** Moves the true time forward, for the server and every device. */
  advanceTime(): void;
}

async function buildChangeSet(device: SimulatedDevice, edit: Edit, marker: number): Promise<ChangeSet> {
  async function selectVersion(kind: RecordKind): Promise<TaggedRecord | undefined> {
    const versions = await device.listVersions(kind);
    return versions[edit.recordIndex % versions.length];
  }

  const target = edit.operation === 'create' ? undefined : await selectVersion(edit.kind);
  if (target) return edit.operation === 'delete' ? { deletions: [getRecordKey(target)] } : { upserts: [target] };
  return buildNewRecord(edit.kind, {
    // Records are selected in the order of their ids, so a random id would make a seed irreproducible.
    id: `00000000-0000-4000-8000-${String(marker).padStart(12, '0')}`,
    tripId: (await selectVersion('trip'))?.record.id,
    favouriteId: (await selectVersion('favourite'))?.record.id,
  });
}

async function applyEdit({ history, advanceTime }: Simulation, device: SimulatedDevice, edit: Edit): Promise<void> {
  advanceTime();
  const marker = history.createMarker();
  const changeSet = await buildChangeSet(device, edit, marker);
  const upserts = (changeSet.upserts ?? []).map((upsert) => writeMarker(upsert, marker));
  for (const receiptUri of listReceiptUris(upserts)) {
    await device.account.services.files.writeFile(getReceiptPath(device.account, receiptUri), RECEIPT_BYTES);
  }
  await commitChanges(device.account, { ...changeSet, upserts });
  history.addChanges({ ...changeSet, upserts }, device.isClockOffsetKnown);
}

function createFault(simulation: Simulation, device: SimulatedDevice, event: RequestEvent): Fault {
  if (event === 'dropRequest') return dropRequest;
  if (event === 'loseReply') return loseReply;
  if (event === 'captivePortal') return respondWithCaptivePortal;
  if (event === 'killBeforeReply')
    return (config, forward) => loseReply(config, forward).finally(() => device.restartApp());
  if (event === 'deliver') return (config, forward) => forward(config);
  return (config, forward) => forward(config).finally(() => applyEdit(simulation, device, event));
}

async function runFaultySync(simulation: Simulation, device: SimulatedDevice, events: RequestEvent[]): Promise<void> {
  const accountAtStart = device.account;
  try {
    await device.runSync(events.map((event) => createFault(simulation, device, event)));
  } catch (error) {
    const wasKilled = device.account !== accountAtStart;
    if (!wasKilled && !isConnectionError(error)) throw error;
  }
}

async function runStep(simulation: Simulation, device: SimulatedDevice, step: Step): Promise<unknown> {
  switch (step.type) {
    case 'edit':
      return applyEdit(simulation, device, step.edit);
    case 'sync':
      return runFaultySync(simulation, device, step.requestEvents);
    case 'syncAllAtOnce':
      return Promise.all(simulation.devices.map((eachDevice) => eachDevice.runSync()));
    case 'restart':
      return device.restartApp();
    case 'setClock':
      return device.setClockSkew(step.skewMs);
  }
}

/** Runs the steps, then lets every device sync twice on a good network: once to push, and once to pull. */
export async function runSchedule(simulation: Simulation, { initialSkewsMs, steps }: Schedule): Promise<void> {
  const { devices } = simulation;
  for (const [deviceIndex, device] of devices.entries()) {
    device.setClockSkew(initialSkewsMs[deviceIndex] ?? 0);
    await device.runSync();
  }
  for (const step of steps) {
    simulation.advanceTime();
    const device = devices[step.deviceIndex];
    if (device) await runStep(simulation, device, step);
  }
  for (const device of [...devices, ...devices]) await device.runSync();
}
