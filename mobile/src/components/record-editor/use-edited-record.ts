import type { UseQueryResult } from '@tanstack/react-query';
import type { RecordKind, RecordsByKind } from '@veilogg/domain/records';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { Database } from '../../database/database';
import { useLocalQuery } from '../../database/hooks/use-local-query';
import { findRecord } from '../../database/record.queries';

/** Loads the record with `id`, or without `id` an unsaved one from `createRecord`. The data is null once deleted. */
export function useEditedRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
  createRecord: (newId: string, database: Database) => RecordsByKind[Kind] | Promise<RecordsByKind[Kind]>,
): UseQueryResult<RecordsByKind[Kind] | null> {
  const [newId] = useState(() => createUuid());
  return useLocalQuery(['editedRecord', kind, id ?? newId], async (database) =>
    id === undefined ? createRecord(newId, database) : findRecord(database, kind, id),
  );
}
