import { screen, waitFor } from '@testing-library/react-native';
import { buildExpense, buildTrip } from '@veilogg/domain/test/builders';
import { encodeBase64 } from '../../../../../dev/fakes/fake-files';
import { SAMPLE_RECEIPT_BASE64 } from '../../../../../dev/fakes/fake-image-picker';
import { fillField, openTab, pressButton, pressDialogButton } from '../../../../test/support/actions';
import { renderScreens, restartApp } from '../../../../test/support/render-app';
import type { TestPhone } from '../../../../test/support/test-phone';
import { buildReportedRecords, pressRadio, renderTripDetail } from '../../../../test/support/trip-actions';

const trip = buildTrip();
const expense = buildExpense({ tripId: trip.id });

async function openNewExpense() {
  const phone = await renderTripDetail({ records: { trip: [trip] } });
  await pressButton('Add expense');
  await screen.findByLabelText('Amount');
  return phone;
}

async function waitForTripDetail() {
  await waitFor(() => expect(screen.queryByLabelText('Amount')).toBeNull());
}

async function saveExpense() {
  await pressButton('Save');
  await waitForTripDetail();
}

describe('Expense editor', () => {
  it('saves an expense and lists it in Trip detail', async () => {
    const phone = await openNewExpense();
    await pressRadio('Ferry');
    await fillField('Amount', 'kr 1 234,50');
    await fillField('Note', 'Moss–Horten');
    await saveExpense();

    expect(await screen.findByRole('button', { name: /Ferry, Moss–Horten, NOK\s1,234\.50/ })).toBeOnTheScreen();
    expect(await phone.listRecords('expense')).toMatchObject([
      { tripId: trip.id, amountNok: 1234.5, date: '2026-05-04' },
    ]);
  });

  it.each([
    ['100000,01', 'Enter a number from 0 to 100,000.'],
    ['1.234', /could mean thousands or decimals/],
  ])('rejects the amount %j and keeps it', async (amount, expectedMessage) => {
    await openNewExpense();
    await fillField('Amount', amount);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount);
  });

  it('leaves the unsaved edits of Trip detail in place', async () => {
    await renderTripDetail({ records: { trip: [trip] } });
    await fillField('Purpose', 'Befaring');
    await pressButton('Add expense');
    await fillField('Amount', '45');
    await saveExpense();

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Befaring');
  });

  it('deletes an expense after confirmation', async () => {
    const phone = await renderTripDetail({ records: { trip: [trip], expense: [expense] } });
    await pressButton(/^Parking/);
    await pressButton('Delete expense');
    await pressDialogButton('Delete');
    await waitForTripDetail();

    expect(await phone.listRecords('expense')).toEqual([]);
  });
});

describe('Expense editor on a reported trip', () => {
  const records = buildReportedRecords([trip], [expense]);

  it('asks before a change, and flags the report', async () => {
    const phone = await renderTripDetail({ records });
    await pressButton(/^Parking/);
    await fillField('Amount', '60');
    await pressButton('Save');
    await pressDialogButton('Change anyway');
    await waitForTripDetail();

    expect(await phone.listRecords('report')).toMatchObject([{ isChangedAfterSending: true }]);
  });

  it('neither asks nor flags for a save without changes', async () => {
    const phone = await renderTripDetail({ records });
    await pressButton(/^Parking/);
    await fillField('Amount', '45,-');
    await saveExpense();

    expect(await phone.listRecords('report')).toMatchObject([{ isChangedAfterSending: false }]);
  });
});

describe('a receipt', () => {
  async function saveReceiptOffline() {
    const phone = await openNewExpense();
    phone.services.network.setConnected(false);
    await fillField('Amount', '45');
    await pressButton('Camera');
    await screen.findByLabelText('Photo of the receipt');
    await saveExpense();
    return phone;
  }

  async function readDisplayedReceipt(phone: TestPhone) {
    await openTab('Logbook');
    await pressButton(/→/);
    await pressButton(/^Parking/);
    const [source] = (await screen.findByLabelText('Photo of the receipt')).props.source;
    return encodeBase64(phone.services.files.readUri(source.uri));
  }

  it('is displayed after the documents directory moves', async () => {
    const phone = await saveReceiptOffline();
    phone.services.files.moveDocumentsDirectory();
    await restartApp(phone);

    expect(await readDisplayedReceipt(phone)).toBe(SAMPLE_RECEIPT_BASE64);
  });

  it('is uploaded after the documents directory moves, and displayed on a second phone', async () => {
    const phone = await saveReceiptOffline();
    await screen.unmount();
    phone.services.files.moveDocumentsDirectory();
    await phone.restartProcess();
    phone.services.network.setConnected(true);
    await phone.account.sync.run();

    const secondPhone = await phone.addSecondPhone();
    await renderScreens(secondPhone);
    expect(await readDisplayedReceipt(secondPhone)).toBe(SAMPLE_RECEIPT_BASE64);
  });

  it('leaves no file when the form is discarded', async () => {
    const phone = await openNewExpense();
    await pressButton('Photos');
    await screen.findByLabelText('Photo of the receipt');
    await pressButton('Back');
    await pressDialogButton('Discard');

    expect(phone.services.files.listPaths()).toEqual([]);
  });

  it('attaches the photo of a pick during which Android killed the app', async () => {
    const { imagePicker } = (await renderTripDetail({ records: { trip: [trip] } })).services;
    imagePicker.pendingResult = imagePicker.result;
    await pressButton('Add expense');

    expect(await screen.findByLabelText('Photo of the receipt')).toBeOnTheScreen();
  });

  it('links to the settings when camera access is denied', async () => {
    const phone = await openNewExpense();
    phone.services.imagePicker.result = { status: 'denied' };
    await pressButton('Camera');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
