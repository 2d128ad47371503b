import { BUNDLED_RATE } from '../src/allowance';
import type { ChangeSet } from '../src/records';
import { applyMutations, createMutations, type RecordVersion, selectRecords } from '../src/sync';
import { createTestId } from './builders';

export const PUSHED_AT = '2026-06-10T10:00:00.000Z';

/** Later than the stamp of the builders' records. */
export const EDITED_AT = '2026-05-20T10:00:00.000Z';

/** Returns the results of pushing `changeSet` to an account that holds `versions`, and what the push writes. */
export function pushChanges(versions: RecordVersion[], changeSet: ChangeSet) {
  const account = { userId: createTestId(), versions, rates: [BUNDLED_RATE], storedMutationIds: new Set<string>() };
  const { results, changes } = applyMutations(createMutations(changeSet, createTestId), account, PUSHED_AT);
  return {
    results,
    changes,
    trips: selectRecords(changes, 'trip'),
    expenses: selectRecords(changes, 'expense'),
    reports: selectRecords(changes, 'report'),
  };
}
