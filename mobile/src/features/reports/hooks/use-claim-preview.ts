import { type ClaimOptions, type ClaimPreview, previewClaim, resolveRecipientId } from '@veilogg/domain/reports';
import { useMemo, useState } from 'react';
import type { PeriodSource } from './use-report-queries';

type ClaimChoices = Omit<ClaimOptions, 'period'>;

interface ClaimPreviewState {
  preview: ClaimPreview;
  choices: ClaimChoices;
  updateChoices: (changes: Partial<ClaimChoices>) => void;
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
