import { formatDate } from '@veilogg/domain/format';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { DatePickerMode } from '../../../platform/date-picker/date-picker.types';
import { useServices } from '../../../providers/services-context';
import { ButtonInput, type FieldProps } from './Field';
import { type ControlledProps, useField } from './use-field';

interface DateTimeInputProps extends FieldProps {
  mode: DatePickerMode;
  /** A `CalendarDate` or a `ClockTime`, according to `mode`. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeInput({ mode, value, onChange, ...field }: DateTimeInputProps): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(pickedValue: string): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <ButtonInput
        {...field}
        valueText={mode === 'date' ? formatDate(value) : value}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={field.label}
          value={value}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateTimeField<Values extends FieldValues>(
  props: ControlledProps<Values, DateTimeInputProps>,
): ReactElement {
  const { control, name, ...inputProps } = props;
  const { ref, ...binding } = useField({ control, name });
  return <DateTimeInput {...inputProps} {...binding} />;
}
