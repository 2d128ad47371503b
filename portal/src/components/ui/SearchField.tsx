import { CloseButton, Kbd, TextInput } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearch } from 'react-icons/io5';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  // A Norwegian keyboard types the slash with Shift.
  useHotkeys([
    ['/', () => inputRef.current?.focus()],
    ['shift+/', () => inputRef.current?.focus()],
  ]);
  const clearButton = <CloseButton aria-label={t('clearSearch')} onClick={() => onChange('')} />;
  return (
    <TextInput
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      flex="1 1 11rem"
      maw={340}
      leftSection={<IoSearch aria-hidden />}
      rightSection={
        value === '' ? (
          <Kbd size="xs" aria-hidden>
            /
          </Kbd>
        ) : (
          clearButton
        )
      }
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
