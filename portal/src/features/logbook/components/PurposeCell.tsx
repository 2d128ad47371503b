import { Text } from '@mantine/core';
import { describeFieldError, type ValidationIssue } from '@veilogg/domain/validation';
import { type KeyboardEvent, type ReactElement, useState } from 'react';
import { flushSync } from 'react-dom';
import { useUnsavedChanges } from '../../../hooks/use-unsaved-changes';
import { useLanguage } from '../../../i18n/use-format';
import { moveRowFocus } from '../move-row-focus';
import classes from './TripTable.module.css';

interface PurposeCellProps {
  label: string;
  placeholder: string | undefined;
  purpose: string;
  issue: ValidationIssue | undefined;
  onSave: (purpose: string) => void;
  onDiscard: () => void;
}

export function PurposeCell({ label, placeholder, purpose, issue, onSave, onDiscard }: PurposeCellProps): ReactElement {
  const language = useLanguage();
  const [typedText, setTypedText] = useState<string | null>(null);
  useUnsavedChanges(typedText !== null);

  function savePurpose(): void {
    onSave(typedText ?? purpose);
    setTypedText(null);
  }

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    if (event.key === 'Escape') {
      setTypedText(null);
      onDiscard();
    } else if (event.key === 'Enter' && !event.nativeEvent.isComposing) {
      event.preventDefault();
      // Rendered before the focus moves, so that the blur does not save a second time.
      flushSync(savePurpose);
      moveRowFocus(event.currentTarget, 'down');
    }
  }

  return (
    <>
      <input
        className={classes.purpose}
        aria-label={label}
        aria-invalid={issue !== undefined}
        placeholder={placeholder}
        autoComplete="off"
        value={typedText ?? purpose}
        onChange={(event) => setTypedText(event.currentTarget.value)}
        onBlur={typedText === null ? undefined : savePurpose}
        onKeyDown={handleKeyDown}
      />
      {issue && (
        <Text role="alert" size="xs" c="var(--color-error)" px={8} mt={2} style={{ whiteSpace: 'normal' }}>
          {describeFieldError(issue, language)}
        </Text>
      )}
    </>
  );
}
