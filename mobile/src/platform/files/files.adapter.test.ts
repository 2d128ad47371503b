import { File, Paths } from 'expo-file-system';
import { filesAdapter } from './files.adapter';

// jest-expo replaces the native module with an in-memory file system.
describe('filesAdapter', () => {
  it('writes into directories that do not exist yet', async () => {
    await filesAdapter.writeFile('written/receipts/a.jpg', new Uint8Array([1, 2]));

    expect([...(await filesAdapter.readBytes('written/receipts/a.jpg'))]).toEqual([1, 2]);
  });

  it('moves a cache file over an existing file', async () => {
    const cacheFile = new File(Paths.cache, 'print.pdf');
    await cacheFile.write('new');
    await filesAdapter.writeFile('imported/a.pdf', 'old');

    await filesAdapter.importFile(cacheFile.uri, 'imported/a.pdf');

    expect(atob(await filesAdapter.readBase64('imported/a.pdf'))).toBe('new');
  });

  it('deletes a directory with its content', async () => {
    await filesAdapter.writeFile('deleted/receipts/a.jpg', 'image');

    filesAdapter.deleteDirectory('deleted');

    expect(filesAdapter.hasFile('deleted/receipts/a.jpg')).toBe(false);
  });

  it.each(['deleteFile', 'deleteDirectory'] as const)('%s accepts a missing path', (methodName) => {
    expect(() => filesAdapter[methodName]('missing')).not.toThrow();
  });
});
