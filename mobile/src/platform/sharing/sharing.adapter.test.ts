import { shareAsync } from 'expo-sharing';
import { sharingAdapter } from './sharing.adapter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareFile passes the media type for Android and the type identifier for iOS', async () => {
  await sharingAdapter.shareFile('file:///report.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});
