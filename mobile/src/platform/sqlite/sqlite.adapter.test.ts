import { openDatabaseAsync } from 'expo-sqlite';
import { sqliteAdapter } from './sqlite.adapter';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openWithStatement(executeForRawResultAsync: jest.Mock) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, connection: await sqliteAdapter.openDatabase('test.db') };
}

describe('sqliteAdapter', () => {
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
