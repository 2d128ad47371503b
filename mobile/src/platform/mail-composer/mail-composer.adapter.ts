import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import type { MailComposerAdapter } from './mail-composer.types';

export const mailComposerAdapter: MailComposerAdapter = {
  isAvailable: () => isAvailableAsync(),
  async composeMail({ recipient, subject, text, attachmentUris }) {
    const { status } = await composeAsync({
      recipients: [recipient],
      subject,
      body: text,
      attachments: attachmentUris,
    });
    return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'closed';
  },
};
