import { screen, waitFor } from '@testing-library/react-native';
import { tagRecords } from '@veilogg/domain/records';
import { buildRecipient } from '@veilogg/domain/test/builders';
import { fillField, openTab, pressButton, pressDialogButton } from '../../../test/support/actions';
import { renderApp } from '../../../test/support/render-app';

const recipient = buildRecipient();

async function editRecipientName(name: string) {
  const phone = await renderApp({ records: { recipient: [recipient] } });
  await openTab('Settings');
  await pressButton(/^Recipients/);
  await pressButton(/^Eksempel AS/);
  await fillField('Name', name);
  return phone;
}

describe('RecordEditor', () => {
  it('shows a validation issue and keeps the typed text', async () => {
    await editRecipientName('x'.repeat(101));
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 100 characters.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(101));
  });

  it('shows a failed write and keeps the typed text', async () => {
    const phone = await editRecipientName('Nytt navn');
    phone.services.sqlite.setDiskFull(true);
    await pressButton('Save');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nytt navn');
  });

  it('stays open when discarding is cancelled', async () => {
    await editRecipientName('Nytt navn');
    await pressButton('Back');
    await pressDialogButton('Keep editing');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Nytt navn');
  });

  it('closes without saving when discarding is confirmed', async () => {
    await editRecipientName('Nytt navn');
    await pressButton('Back');
    await pressDialogButton('Discard');
    expect(await screen.findByText('Eksempel AS')).toBeOnTheScreen();
  });

  it('deletes an edited record after a single confirmation', async () => {
    await editRecipientName('Nytt navn');
    await pressButton('Delete');
    await pressDialogButton('Delete');
    expect(await screen.findByText('No recipients')).toBeOnTheScreen();
  });

  it('keeps a field that another device changed while the form was open', async () => {
    const phone = await editRecipientName('Nytt navn');
    const remoteVersion = { ...recipient, email: 'ny@example.com', updatedAt: '2026-05-19T10:00:00.000Z' };
    phone.serverAccount.pushChanges({ upserts: tagRecords('recipient', [remoteVersion]) });
    await phone.account.sync.run();
    await screen.findByText(/ny@example.com/, { includeHiddenElements: true });
    await pressButton('Save');
    await waitFor(async () =>
      expect(await phone.listRecords('recipient')).toMatchObject([{ name: 'Nytt navn', email: 'ny@example.com' }]),
    );
  });
});
