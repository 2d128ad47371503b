import { File, Paths } from 'expo-file-system';
import { downloadsAdapter } from './downloads.adapter';

describe('downloadsAdapter', () => {
  it('downloads with the headers to the documents directory, over an earlier file', async () => {
    const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => file);

    await downloadsAdapter.downloadFile('https://example.com/export', 'export/a.zip', { Authorization: 'Bearer a' });

    const [url, file, options] = downloadFileAsync.mock.lastCall;
    expect([url, file.uri, options]).toEqual([
      'https://example.com/export',
      `${Paths.document.uri}export/a.zip`,
      { headers: { Authorization: 'Bearer a' }, idempotent: true },
    ]);
  });
});
