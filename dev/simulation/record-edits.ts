import type { ChangeSet, RecordKind, TaggedRecord } from '@veilogg/domain/records';
import { getRecordKey } from '@veilogg/domain/sync';
import * as fc from 'fast-check';
import { commitChanges } from '../../mobile/src/database/commit-changes';
import { listReceiptUris } from '../../mobile/src/database/version.queries';
import { getReceiptPath } from '../../mobile/src/session/account-paths';
import type { EditHistory } from './edit-history';
import { buildNewRecord, EDITED_KINDS, type EditedKind, RECEIPT_BYTES, writeMarker } from './marked-records';
import type { SimulatedDevice } from './simulated-device';

export interface RecordEdit {
  operation: 'create' | 'update' | 'delete';
  kind: EditedKind;
  /** Selects, modulo their count, one of the records that the device has. */
  recordIndex: number;
}

export const recordEditArbitrary: fc.Arbitrary<RecordEdit> = fc.record({
  operation: fc.constantFrom('update', 'update', 'update', 'update', 'create', 'delete'),
  kind: fc.constantFrom('trip', 'expense', ...EDITED_KINDS),
  recordIndex: fc.nat(3),
});

async function buildChangeSet(device: SimulatedDevice, edit: RecordEdit, marker: number): Promise<ChangeSet> {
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

export async function applyRecordEdit(history: EditHistory, device: SimulatedDevice, edit: RecordEdit): Promise<void> {
  const marker = history.createMarker();
  const changeSet = await buildChangeSet(device, edit, marker);
  const upserts = (changeSet.upserts ?? []).map((upsert) => writeMarker(upsert, marker));
  for (const receiptUri of listReceiptUris(upserts)) {
    await device.account.services.files.writeFile(getReceiptPath(device.account, receiptUri), RECEIPT_BYTES);
  }
  await commitChanges(device.account, { ...changeSet, upserts });
  history.addChanges({ ...changeSet, upserts }, device.isClockOffsetKnown);
}
