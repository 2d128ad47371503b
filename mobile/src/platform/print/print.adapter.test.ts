import { printToFileAsync } from 'expo-print';
import { printAdapter } from './print.adapter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/1.pdf' })) }));

test('printToPdf requests A4 landscape without the system font scale', async () => {
  await printAdapter.printToPdf('<p>1</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>1</p>', width: 842, height: 595, textZoom: 100 });
});

test('printToPdf returns the URI of the printed file', async () => {
  expect(await printAdapter.printToPdf('<p>1</p>')).toBe('file:///cache/1.pdf');
});
