import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeSystemUi } from '../../../../../dev/fakes/fake-system-ui';
import { fillField, pressButton } from '../../../../test/support/actions';
import { renderScreens, restartApp } from '../../../../test/support/render-app';
import { createTestPhone } from '../../../../test/support/test-phone';

async function renderOnboarding(systemUi = createFakeSystemUi()) {
  const phone = await createTestPhone({ records: { profile: [], vehicle: [], recipient: [] } });
  phone.services.location.access.permission = 'undetermined';
  await renderScreens(phone, { systemUi });
  return phone;
}

async function continueToStep(stepNumber: number) {
  await pressButton('Continue');
  await screen.findByText(`${stepNumber} of 4`);
}

async function completeDriverStep() {
  await fillField('Full name', 'Test Sjåfør');
  await fillField('Postal address', 'Storgata 1, 0155 Oslo');
  await fillField('Registration number', 'ab 12345');
  await continueToStep(2);
}

describe('OnboardingScreen', () => {
  it('shows an error beside each blank field of the first step', async () => {
    await renderOnboarding();
    await pressButton('Continue');
    expect(await screen.findAllByText('Fill in this field.')).toHaveLength(3);
  });

  it('saves the profile, the vehicle and the recipient', async () => {
    const phone = await renderOnboarding();
    await completeDriverStep();
    await fillField('Employer’s name', 'Eksempel AS');
    await fillField('E-mail address for reports', ' Lonn@Example.com');
    await continueToStep(3);

    expect(await phone.listRecords('profile')).toMatchObject([
      { displayName: 'Test Sjåfør', postalAddress: 'Storgata 1, 0155 Oslo' },
    ]);
    expect(await phone.listRecords('vehicle')).toMatchObject([{ regNo: 'AB12345', isDefault: true }]);
    expect(await phone.listRecords('recipient')).toMatchObject([{ name: 'Eksempel AS', email: 'lonn@example.com' }]);
  });

  it("saves the employer's rate in place of the standard rate", async () => {
    const phone = await renderOnboarding();
    await completeDriverStep();
    await fireEvent.press(screen.getByText('The standard rate is NOK 4.48 per km.'));
    await fillField('Rate per km', '5,30');
    await continueToStep(3);
    expect(await phone.listRecords('agreedRate')).toMatchObject([{ perKmNok: 5.3 }]);
  });

  it('does not validate a half-typed e-mail address', async () => {
    await renderOnboarding();
    await completeDriverStep();
    await fillField('E-mail address for reports', 'lonn@');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it("keeps the values of both steps across Android's back action", async () => {
    const systemUi = createFakeSystemUi();
    await renderOnboarding(systemUi);
    await completeDriverStep();
    await fillField('E-mail address for reports', 'lonn@');
    await act(systemUi.pressBack);
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Test Sjåfør');
    await continueToStep(2);
    expect(screen.getByLabelText('E-mail address for reports')).toHaveDisplayValue('lonn@');
  });

  it('requests the foreground permission, then the background and notification permissions', async () => {
    const { services } = await renderOnboarding();
    await completeDriverStep();
    await continueToStep(3);
    expect(services.location.access.permission).toBe('undetermined');
    await continueToStep(4);
    expect(services.location.access.permission).toBe('whileUsing');
    await pressButton('Continue');
    await screen.findByRole('button', { name: 'Start' });
    expect(services.location.access.permission).toBe('always');
    expect(services.notifications.wasPermissionRequested).toBe(true);
  });

  it('reaches Home when location is denied', async () => {
    const { services } = await renderOnboarding();
    services.location.promptAnswer = 'denied';
    await completeDriverStep();
    await continueToStep(3);
    await continueToStep(4);
    await screen.findByText(/You can still add them manually/);
    await pressButton('Continue');
    expect(await screen.findByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('opens on Home if the process ends during the permission steps', async () => {
    const phone = await renderOnboarding();
    await completeDriverStep();
    await continueToStep(3);
    await restartApp(phone);
    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
