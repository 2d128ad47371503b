import { screen, waitFor } from '@testing-library/react-native';
import { createDrive, pressStart, pressStop } from '../support/recording-actions';
import { renderApp } from '../support/render-app';

test('Start, a 2 km drive and Stop give a draft trip with both addresses', async () => {
  const phone = await renderApp();

  await pressStart();
  await phone.services.location.deliverFixes(createDrive(phone).drive(2000).fixes);
  await pressStop();

  await waitFor(() => expect(screen.getAllByDisplayValue('Storgata 1, Oslo')).toHaveLength(2));
  expect(await phone.listRecords('trip')).toMatchObject([
    { state: 'draft', distanceKm: 2, startAddress: 'Storgata 1, Oslo', endAddress: 'Storgata 1, Oslo' },
  ]);
});
