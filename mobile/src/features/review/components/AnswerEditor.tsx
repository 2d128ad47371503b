import type { AnsweredGroup, ReviewAnswer } from '@veilogg/domain/proposals';
import { describeFieldError } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppTextInput } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { PurposeChips } from '../../trips/components/PurposeChips';
import { TripTypeControl } from '../../trips/components/TripTypeControl';

interface AnswerEditorProps {
  group: AnsweredGroup;
  onChange: (answer: ReviewAnswer) => void;
}

export function AnswerEditor({ group: { answer, issues }, onChange }: AnswerEditorProps): ReactElement {
  const { t } = useTranslation('trips');
  const { language } = useFormat();
  const [issue] = issues;

  function changePurpose(purpose: string): void {
    onChange({ ...answer, purpose });
  }

  return (
    <>
      <TripTypeControl value={answer.type} onChange={(type) => onChange({ ...answer, type })} />
      {answer.type === 'work' && (
        <>
          <AppTextInput
            label={t('fields.purpose')}
            placeholder={t('form.purposePlaceholder.work')}
            value={answer.purpose}
            errorMessage={issue && describeFieldError(issue, language)}
            enterKeyHint="done"
            onChange={changePurpose}
          />
          <PurposeChips value={answer.purpose} onChange={changePurpose} />
        </>
      )}
    </>
  );
}
