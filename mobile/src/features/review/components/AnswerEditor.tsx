import type { AnsweredGroup, ReviewAnswer } from '@veilogg/domain/proposals';
import { TRIP_TYPES } from '@veilogg/domain/records';
import { describeFieldError } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppTextInput, SegmentedControl } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

interface AnswerEditorProps {
  group: AnsweredGroup;
  onChange: (answer: ReviewAnswer) => void;
}

export function AnswerEditor({ group: { answer, issues }, onChange }: AnswerEditorProps): ReactElement {
  const { t } = useTranslation('review');
  const { language } = useFormat();
  const [issue] = issues;
  return (
    <>
      <SegmentedControl
        label={t('type')}
        options={TRIP_TYPES.map((type) => ({ value: type, label: t(type) }))}
        value={answer.type}
        onChange={(type) => onChange({ ...answer, type })}
      />
      {answer.type === 'work' && (
        <AppTextInput
          label={t('purpose')}
          value={answer.purpose}
          errorMessage={issue && describeFieldError(issue, language)}
          enterKeyHint="done"
          onChange={(purpose) => onChange({ ...answer, purpose })}
        />
      )}
    </>
  );
}
