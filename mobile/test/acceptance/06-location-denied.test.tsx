import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/actions';
import { renderScreens } from '../support/render-app';
import { createTestPhone } from '../support/test-phone';

async function renderWithLocationDenied() {
  const phone = await createTestPhone();
  phone.services.location.access.permission = 'denied';
  await renderScreens(phone);
  await screen.findByText('Location access is off');
  return phone;
}

test('Start is disabled', async () => {
  await renderWithLocationDenied();

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('the link opens the system settings', async () => {
  const phone = await renderWithLocationDenied();

  await pressButton('Open settings');

  expect(phone.services.linking.openedSettings).toEqual(['app']);
});

test('a manual trip can be added', async () => {
  const phone = await renderWithLocationDenied();

  await pressButton('Add trip');
  await fillField('From', 'Kontoret');
  await fillField('To', 'Lageret');
  await fillField('Distance', '10');
  await fillField('Purpose', 'Henting');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await phone.listRecords('trip')).toMatchObject([{ state: 'complete', distanceKm: 10, gpsDistanceKm: null }]),
  );
});
