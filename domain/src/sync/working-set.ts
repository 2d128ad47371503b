import type { RecordKey, RecordKind, RecordsByKind, Trip } from '../records';
import type { RecordVersion } from './protocol';
import { formatRecordKey, getRecordKey, isTombstone, selectRecords } from './record-version';

/** The versions that one push reads and writes. */
export class WorkingSet {
  private readonly versions: Map<string, RecordVersion>;
  private readonly changes = new Map<string, RecordVersion>();

  constructor(storedVersions: RecordVersion[]) {
    this.versions = new Map(storedVersions.map((version) => [formatRecordKey(getRecordKey(version)), version]));
  }

  findVersion(key: RecordKey): RecordVersion | undefined {
    return this.versions.get(formatRecordKey(key));
  }

  findRecord<Kind extends RecordKind>(kind: Kind, id: string | null): RecordsByKind[Kind] | undefined {
    const version = id === null ? undefined : this.findVersion({ kind, id });
    return version && selectRecords([version], kind)[0];
  }

  isDeleted(key: RecordKey): boolean {
    const version = this.findVersion(key);
    return version !== undefined && isTombstone(version);
  }

  listRecords<Kind extends RecordKind>(kind: Kind): RecordsByKind[Kind][] {
    return selectRecords([...this.versions.values()], kind);
  }

  /** Returns the live trip that a merge has replaced `tripId` with. */
  findMergedTrip(tripId: string): Trip | undefined {
    return this.listRecords('trip').find((trip) => trip.mergedTripIds.includes(tripId));
  }

  writeVersion(version: RecordVersion): void {
    const key = formatRecordKey(getRecordKey(version));
    this.versions.set(key, version);
    this.changes.set(key, version);
  }

  listChanges(): RecordVersion[] {
    return [...this.changes.values()];
  }
}
