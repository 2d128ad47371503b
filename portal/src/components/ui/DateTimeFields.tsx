import { TextInput, type TextInputProps, VisuallyHidden } from '@mantine/core';
import { formatDate, isCalendarDate } from '@veilogg/domain/format';
import { type ReactElement, type Ref, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendarOutline } from 'react-icons/io5';
import { parseDate, parseTime } from '../../i18n/parse-date-time';
import { IconButton } from './IconButton';

// Native date and time inputs follow the browser's language, so an American one would show 8 June as 06/08.

interface FieldProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value?: string;
  /** Receives the parsed value, or unreadable text as typed, which the form's validation then rejects. */
  onChange: (value: string) => void;
}

interface ParsedFieldProps extends FieldProps {
  ref?: Ref<HTMLInputElement>;
  parseText: (text: string) => string | null;
}

/** Shows the text as typed until the field loses the focus, and then `value`. */
function ParsedField({ value, parseText, onChange, ...inputProps }: ParsedFieldProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleText(text: string): void {
    setTypedText(text);
    onChange(parseText(text) ?? text);
  }

  return (
    <TextInput
      {...inputProps}
      autoComplete="off"
      value={typedText ?? value}
      onChange={(event) => handleText(event.currentTarget.value)}
      onBlur={() => setTypedText(null)}
    />
  );
}

export function TimeField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return <ParsedField {...props} placeholder={t('timeFormat')} parseText={parseTime} />;
}

export function DateField({ value = '', ...props }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const textInputRef = useRef<HTMLInputElement>(null);
  const pickerRef = useRef<HTMLInputElement>(null);
  const isValid = isCalendarDate(value);

  function openPicker(): void {
    textInputRef.current?.focus();
    pickerRef.current?.showPicker();
  }

  const picker = (
    <>
      <IconButton icon={IoCalendarOutline} label={t('openCalendar')} onClick={openPicker} />
      <VisuallyHidden aria-hidden>
        <input
          ref={pickerRef}
          type="date"
          tabIndex={-1}
          value={isValid ? value : ''}
          onChange={(event) => props.onChange(event.currentTarget.value)}
        />
      </VisuallyHidden>
    </>
  );
  return (
    <ParsedField
      {...props}
      ref={textInputRef}
      value={isValid ? formatDate(value) : value}
      placeholder={t('dateFormat')}
      parseText={parseDate}
      rightSection={picker}
    />
  );
}
