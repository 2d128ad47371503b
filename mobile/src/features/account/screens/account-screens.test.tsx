import { screen, waitFor } from '@testing-library/react-native';
import { buildTrip } from '@veilogg/domain/test/builders';
import { dropRequest } from '../../../../../dev/fakes/faulty-backend';
import { fillField, openTab, pressButton, pressDialogButton } from '../../../../test/support/actions';
import { renderApp } from '../../../../test/support/render-app';
import { saveTrips, syncUntilFailure } from '../../../../test/support/sync-actions';
import { TEST_LOGIN } from '../../../../test/support/test-phone';

async function pressSettingsRow(name: string) {
  await openTab('Settings');
  await pressButton(name);
}

async function renderWithUnsyncedTrip() {
  const phone = await renderApp();
  phone.backend.setFault('/sync/push', dropRequest);
  await saveTrips(phone, buildTrip());
  await syncUntilFailure(phone);
  return phone;
}

describe('Change password', () => {
  async function submitChange(currentPassword: string) {
    await pressSettingsRow('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a new password');
    await pressButton('Save');
  }

  it('saves the new password', async () => {
    const { serverAccount } = await renderApp();

    await submitChange(TEST_LOGIN.password);

    expect(await screen.findByText('Your new password is saved.')).toBeOnTheScreen();
    expect(serverAccount.password).toBe('a new password');
  });

  it('names a wrong current password', async () => {
    await renderApp();

    await submitChange('wrong password');

    expect(await screen.findByText('The current password is wrong.')).toBeOnTheScreen();
  });
});

describe('Export all data', () => {
  it('pushes a waiting trip before it shares the file', async () => {
    const { backend, serverAccount, services } = await renderWithUnsyncedTrip();
    await pressSettingsRow('Export all data');
    backend.clearFaults();

    await pressButton('Export and share');

    await waitFor(() =>
      expect(services.sharing.sharedUris).toEqual([expect.stringMatching(/veilogg-2026-05-20\.zip$/)]),
    );
    expect(serverAccount.listRecords('trip')).toHaveLength(1);
  });

  it('shares no incomplete file when the push fails', async () => {
    const { services } = await renderWithUnsyncedTrip();
    await pressSettingsRow('Export all data');

    await pressButton('Export and share');

    expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
    expect(services.sharing.sharedUris).toEqual([]);
  });
});

describe('Sign out', () => {
  it('says how many changes are not synced', async () => {
    await renderWithUnsyncedTrip();

    await pressSettingsRow('Sign out');

    expect(await screen.findByText(/1 change is not synced yet/)).toBeOnTheScreen();
  });

  it('returns to Sign in', async () => {
    await renderApp();
    await pressSettingsRow('Sign out');

    await pressDialogButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
