import type { RecordKey, RecordKind, RecordsByKind } from '../records';
import type { Mutation, RecordVersion, Tombstone } from './protocol';

export function isTombstone(version: RecordVersion): version is Tombstone {
  return 'deleted' in version;
}

export function getRecordKey(source: RecordVersion | Mutation): RecordKey {
  return { kind: source.kind, id: 'record' in source ? source.record.id : source.id };
}

/** Returns a string that identifies the record within an account, for use as a map key. */
export function formatRecordKey({ kind, id }: RecordKey): string {
  return `${kind}/${id}`;
}

/** Returns the live records of `kind` among `versions`. */
export function selectRecords<Kind extends RecordKind>(versions: RecordVersion[], kind: Kind): RecordsByKind[Kind][] {
  return versions.flatMap((version) =>
    version.kind === kind && !isTombstone(version) ? [version.record as RecordsByKind[Kind]] : [],
  );
}
