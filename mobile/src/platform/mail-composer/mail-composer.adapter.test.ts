import { composeAsync, MailComposerStatus } from 'expo-mail-composer';
import { mailComposerAdapter } from './mail-composer.adapter';

jest.mock('expo-mail-composer', () => ({
  composeAsync: jest.fn(),
  MailComposerStatus: { SENT: 'sent', SAVED: 'saved', CANCELLED: 'cancelled' },
}));

const DRAFT = {
  recipient: 'lonn@example.com',
  subject: 'Mai',
  text: 'Hei',
  attachmentUris: ['file:///a.pdf', 'file:///a.csv'],
};

test('composeMail passes the recipient, the text and both attachments', async () => {
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });

  await mailComposerAdapter.composeMail(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['lonn@example.com'],
    subject: 'Mai',
    body: 'Hei',
    attachments: ['file:///a.pdf', 'file:///a.csv'],
  });
});

test.each([
  [MailComposerStatus.SENT, 'closed'],
  [MailComposerStatus.SAVED, 'closed'],
  [MailComposerStatus.CANCELLED, 'cancelled'],
])('composeMail maps the status %s to %s', async (status, expectedOutcome) => {
  jest.mocked(composeAsync).mockResolvedValue({ status });

  expect(await mailComposerAdapter.composeMail(DRAFT)).toBe(expectedOutcome);
});
