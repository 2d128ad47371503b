import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ToggleRow } from '../ListRow';
import type { ControlProps } from './use-field';

type SwitchFieldProps<Values extends FieldValues> = ControlProps<Values> & { title: string; subtitle?: string };

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...texts
}: SwitchFieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return <ToggleRow {...texts} isChecked={field.value} onChange={field.onChange} />;
}
