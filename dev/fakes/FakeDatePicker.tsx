import { type ReactElement, useState } from 'react';
import { AppTextInput, Button, Sheet } from '../../mobile/src/components/ui';
import type { DatePickerProps } from '../../mobile/src/platform/date-picker/date-picker.types';

/** Takes the value as text, in place of the native calendar and clock. */
export function FakeDatePicker({ mode, title, value, onConfirm, onDismiss }: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const isValid = !Number.isNaN(Date.parse(mode === 'date' ? `${text}T12:00Z` : `2026-01-15T${text}:00Z`));
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="OK" isDisabled={!isValid} onPress={() => onConfirm(text)} />}
    >
      <AppTextInput label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'} value={text} onChange={setText} />
    </Sheet>
  );
}
