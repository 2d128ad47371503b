import type { Recipient } from '@veilogg/domain/records';
import { type ClaimOptions, type ClaimPreview, previewClaim } from '@veilogg/domain/reports';
import { useMemo, useState } from 'react';
import type { PeriodSource } from './use-report-queries';

type ClaimChoices = Omit<ClaimOptions, 'period'>;

interface ClaimPreviewState {
  preview: ClaimPreview;
  choices: ClaimChoices;
  updateChoices: (changes: Partial<ClaimChoices>) => void;
}

/** Returns `preferredId` if that recipient exists, else the first employer, else the first recipient. */
export function resolveRecipientId(recipients: Recipient[], preferredId: string | null): string | null {
  const recipient =
    recipients.find(({ id }) => id === preferredId) ??
    recipients.find(({ kind }) => kind === 'employer') ??
    recipients[0];
  return recipient?.id ?? null;
}

export function useClaimPreview({ period, source }: PeriodSource, lastRecipientId: string | null): ClaimPreviewState {
  const [choices, setChoices] = useState<ClaimChoices>({
    recipientId: null,
    includePrivate: false,
    excludedTripIds: [],
  });
  const preview = useMemo(() => {
    const recipientId = resolveRecipientId(source.recipients, choices.recipientId ?? lastRecipientId);
    return previewClaim(source, { ...choices, period, recipientId });
  }, [source, period, choices, lastRecipientId]);
  return { preview, choices, updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })) };
}
