import type { ComponentType } from 'react';

export type DatePickerMode = 'date' | 'time';

export interface DatePickerProps {
  mode: DatePickerMode;
  title: string;
  /** A `CalendarDate` or a `ClockTime`, according to `mode`: Oslo wall-clock values, whatever the device's zone. */
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

/** A modal picker that is open while it is rendered. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
