import { fireEvent, screen } from '@testing-library/react-native';
import { buildTrip } from '@veilogg/domain/test/builders';
import { getReceiptPath } from '../../src/session/account-paths';
import { fillField, openTab, pressButton, pressDialogButton } from '../support/actions';
import { renderApp } from '../support/render-app';
import { syncUntilFailure } from '../support/sync-actions';
import { TEST_LOGIN, type TestPhone } from '../support/test-phone';

function renderAccountWithTrips() {
  return renderApp({ records: { trip: [buildTrip(), buildTrip()] } });
}

async function answerSecondConfirmation(buttonName: string) {
  await openTab('Settings');
  await pressButton('Delete account');
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'I understand that this cannot be undone' }));
  await pressButton('Delete my account');
  await pressDialogButton(buttonName);
}

async function deleteAccount() {
  await answerSecondConfirmation('Delete for good');
  await screen.findByText('The account and all its data have been deleted.');
}

function storeReceipt({ account, services }: TestPhone) {
  return services.files.writeFile(getReceiptPath(account, 'a.jpg'), 'image');
}

function listStoredFiles({ services }: TestPhone) {
  return [...services.sqlite.listFileNames(), ...services.files.listPaths()];
}

describe('acceptance check 11: delete account', () => {
  it('signs the user out, and refuses the next sign-in', async () => {
    const { server } = await renderAccountWithTrips();
    await deleteAccount();

    await fillField('E-mail', TEST_LOGIN.email);
    await fillField('Password', TEST_LOGIN.password);
    await pressButton('Sign in');

    expect(await screen.findByText('Wrong e-mail address or password.')).toBeOnTheScreen();
    expect(server.state.accounts.size).toBe(0);
  });

  it("erases this phone's database and files", async () => {
    const phone = await renderAccountWithTrips();
    await storeReceipt(phone);

    await deleteAccount();

    expect(listStoredFiles(phone)).toEqual([]);
  });

  it('makes a second phone erase its copy on its next sync', async () => {
    const secondPhone = await (await renderAccountWithTrips()).addSecondPhone();
    await storeReceipt(secondPhone);

    await deleteAccount();
    await syncUntilFailure(secondPhone);

    expect(listStoredFiles(secondPhone)).toEqual([]);
  });

  it('stops a running recording', async () => {
    const { services } = await renderAccountWithTrips();
    await pressButton('Start');
    await screen.findByRole('button', { name: 'Stop' });

    await deleteAccount();

    expect(services.location.activeUpdates).toBeNull();
  });

  it('deletes nothing when the second confirmation is cancelled', async () => {
    const phone = await renderAccountWithTrips();

    await answerSecondConfirmation('Cancel');
    await phone.account.sync.run();

    expect(await phone.listRecords('trip')).toHaveLength(2);
  });

  it('deletes nothing offline, and says why', async () => {
    const phone = await renderAccountWithTrips();
    phone.services.network.setConnected(false);

    await answerSecondConfirmation('Delete for good');

    expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
    expect(await phone.listRecords('trip')).toHaveLength(2);
  });
});
