import { createFakeSqlite } from '../../../dev/fakes/fake-sqlite';
import { openSerialDatabase } from './database';
import { geocodingQueue } from './sync.tables';

describe('openSerialDatabase', () => {
  it('keeps a write that overlaps a transaction that rolls back', async () => {
    const database = await openSerialDatabase(createFakeSqlite(), 'test.db');

    await Promise.allSettled([
      database.write(async (transaction) => {
        await transaction.insert(geocodingQueue).values({ tripId: 'rolled back' });
        throw new Error('The operation failed.');
      }),
      database.write((transaction) => transaction.insert(geocodingQueue).values({ tripId: 'kept' })),
    ]);

    expect(await database.read((reader) => reader.select().from(geocodingQueue))).toEqual([{ tripId: 'kept' }]);
  });

  it('keeps the rows of a migrated database that is opened again', async () => {
    const sqlite = createFakeSqlite();
    const firstDatabase = await openSerialDatabase(sqlite, 'test.db');
    await firstDatabase.write((transaction) => transaction.insert(geocodingQueue).values({ tripId: 'a' }));

    const database = await openSerialDatabase(sqlite, 'test.db');

    expect(await database.read((reader) => reader.select().from(geocodingQueue).get())).toEqual({ tripId: 'a' });
  });
});
