import type { Database } from './database';
import { syncState } from './sync.tables';

type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

export async function getSyncState(database: Database): Promise<SyncState> {
  const [row] = await database.select().from(syncState);
  return row ?? { cursor: null, clockOffsetMs: 0, lastSyncedAt: null };
}

export async function updateSyncState(transaction: Database, changes: Partial<SyncState>): Promise<void> {
  await transaction
    .insert(syncState)
    .values({ id: 1, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
}
