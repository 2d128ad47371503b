import { fireEvent, screen } from '@testing-library/react-native';
import { buildAgreedRate, buildTrip } from '@veilogg/domain/test/builders';
import { fillField, openTab, pressButton, pressDialogButton } from '../../../../test/support/actions';
import { renderApp } from '../../../../test/support/render-app';
import type { TestPhoneOptions } from '../../../../test/support/test-phone';

async function openSetting(rowName: RegExp, records?: TestPhoneOptions['records']) {
  const phone = await renderApp({ records });
  phone.services.network.setConnected(false);
  await openTab('Settings');
  await pressButton(rowName);
  return phone;
}

describe('the settings editors, offline', () => {
  it('save the profile', async () => {
    const phone = await openSetting(/^Test Sjåfør/);
    await fillField('Employee number (optional)', ' 1042 ');
    await pressButton('Save');
    await screen.findByText('Recording');
    expect(await phone.listRecords('profile')).toMatchObject([{ employeeNumber: '1042' }]);
  });

  it('move the default to a new vehicle', async () => {
    await openSetting(/^Vehicles/);
    await pressButton('Add vehicle');
    await fillField('Registration number', 'el 54321');
    await fireEvent.press(await screen.findByRole('switch', { name: 'Default vehicle' }));
    await pressButton('Save');
    expect(await screen.findByLabelText('EL54321, Default')).toBeOnTheScreen();
    expect(screen.getByLabelText('AB12345')).toBeOnTheScreen();
  });

  it('hide a deleted vehicle and keep its registration number for reports', async () => {
    const phone = await openSetting(/^Vehicles/);
    await pressButton(/^AB12345/);
    await pressButton('Delete');
    await pressDialogButton('Delete');
    expect(await screen.findByText('No vehicles')).toBeOnTheScreen();
    expect(await phone.listRecords('vehicle')).toMatchObject([{ regNo: 'AB12345', isArchived: true }]);
  });

  it('add an accountant', async () => {
    await openSetting(/^Recipients/, { recipient: [] });
    await pressButton('Add recipient');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Accountant' }));
    await fillField('Name', 'Eksempel Regnskap');
    await fillField('E-mail address', 'POST@example.com');
    await pressButton('Save');
    expect(await screen.findByText('Accountant · post@example.com')).toBeOnTheScreen();
  });

  it('apply an agreed rate from midnight in Oslo', async () => {
    const trip = [
      buildTrip({ startedAt: '2025-12-31T22:30:00.000Z' }),
      buildTrip({ startedAt: '2025-12-31T23:30:00.000Z' }),
    ];
    const phone = await openSetting(/^Rates/, { trip });
    await pressButton('Add agreed rate');
    await fillField('Rate per km', '5,30');
    await pressButton('Valid from');
    await fillField('YYYY-MM-DD', '2026-01-01');
    await pressButton('OK');
    await pressButton('Save');
    await screen.findByText('From 01.01.2026');

    const amounts = (await phone.listRecords('trip')).map(({ startedAt, amountNok }) => [startedAt, amountNok]);
    expect(Object.fromEntries(amounts)).toEqual({ '2025-12-31T22:30:00.000Z': 44.8, '2025-12-31T23:30:00.000Z': 53 });
  });

  it("restore the table's rate when an agreed rate is deleted", async () => {
    const agreedRate = buildAgreedRate();
    const trip = buildTrip({ rateId: agreedRate.id, perKmNok: 5.3, amountNok: 53 });
    const phone = await openSetting(/^Rates/, { agreedRate: [agreedRate], trip: [trip] });
    await pressButton(/From 01.01.2026/);
    await pressButton('Delete');
    await pressDialogButton('Delete');
    await screen.findByText('Rate table');
    expect(await phone.listRecords('trip')).toMatchObject([{ amountNok: 44.8 }]);
  });
});
