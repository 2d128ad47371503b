export interface MailDraft {
  recipient: string;
  subject: string;
  text: string;
  attachmentUris: string[];
}

/** Android reports every closed composer as sent, so only `cancelled` can be relied on. */
export type ComposerOutcome = 'cancelled' | 'closed';

export interface MailComposerAdapter {
  /** False on a phone without a mail account. */
  isAvailable: () => Promise<boolean>;
  composeMail: (draft: MailDraft) => Promise<ComposerOutcome>;
}
