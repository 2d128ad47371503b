import { screen } from '@testing-library/react-native';
import { buildFavourite } from '@veilogg/domain/test/builders';
import { DRIVE_START, movePosition } from '@veilogg/domain/test/drives';
import { createDrive, pressStart, pressStop } from '../support/recording-actions';
import { renderApp } from '../support/render-app';

test('a trip that ends 100 m from a customer gets that customer and its default purpose', async () => {
  const customer = buildFavourite({ ...movePosition(DRIVE_START, 2100), defaultPurpose: 'Byggemøte' });
  const phone = await renderApp({ records: { favourite: [customer] } });

  await pressStart();
  await phone.services.location.deliverFixes(createDrive(phone).drive(2000).fixes);
  await pressStop();

  expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Byggemøte');
  expect(await phone.listRecords('trip')).toMatchObject([{ favouriteId: customer.id, purpose: 'Byggemøte' }]);
});
