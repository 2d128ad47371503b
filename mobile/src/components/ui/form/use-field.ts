import { type Control, type FieldPath, type FieldValues, type RefCallBack, useController } from 'react-hook-form';

export interface ControlProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** The props of an input, with `control` and `name` in place of those that the form supplies. */
export type ControlledProps<Values extends FieldValues, InputProps> = ControlProps<Values> &
  Omit<InputProps, 'value' | 'onChange' | 'errorMessage' | 'ref'>;

interface FieldBinding {
  value: string;
  onChange: (value: string) => void;
  errorMessage: string | undefined;
  ref: RefCallBack;
}

export function useField<Values extends FieldValues>(controlProps: ControlProps<Values>): FieldBinding {
  const { field, fieldState } = useController(controlProps);
  return { value: field.value, onChange: field.onChange, errorMessage: fieldState.error?.message, ref: field.ref };
}
