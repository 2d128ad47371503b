import { openDatabaseAsync } from 'expo-sqlite';
import { sqliteAdapter } from './sqlite.adapter';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openWithStatement(executeForRawResultAsync: jest.Mock) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
  const database = { execAsync: jest.fn(), prepareAsync: async () => statement };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return { database, statement, connection: await sqliteAdapter.openDatabase('test.db') };
}

describe('sqliteAdapter', () => {
  it('enables write-ahead logging', async () => {
    const { database } = await openWithStatement(jest.fn());

    expect(database.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
  });

  it('binds the parameters and returns raw rows', async () => {
    const { connection } = await openWithStatement(jest.fn(async (values) => ({ getAllAsync: async () => [values] })));

    expect(await connection.executeSql('select ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
  });

  it('finalizes a statement that fails', async () => {
    const { connection, statement } = await openWithStatement(jest.fn().mockRejectedValue(new Error('disk is full')));

    await expect(connection.executeSql('commit')).rejects.toThrow('disk is full');

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});
