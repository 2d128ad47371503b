import type {
  ComposerOutcome,
  MailComposerAdapter,
  MailDraft,
} from '../../mobile/src/platform/mail-composer/mail-composer.types';

export interface FakeMailComposer extends MailComposerAdapter {
  drafts: MailDraft[];
  hasMailAccount: boolean;
  outcome: ComposerOutcome;
}

export function createFakeMailComposer(): FakeMailComposer {
  const composer: FakeMailComposer = {
    drafts: [],
    hasMailAccount: true,
    outcome: 'closed',
    isAvailable: async () => composer.hasMailAccount,
    async composeMail(draft) {
      composer.drafts.push(draft);
      return composer.outcome;
    },
  };
  return composer;
}
