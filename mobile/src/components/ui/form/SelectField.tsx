import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS, useTheme } from '../../../theme';
import { Button } from '../Button';
import { type ChoiceProps, type Option, SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { ButtonInput, Field, type FieldProps, useInputFrameStyle } from './Field';
import { type ControlledProps, useField } from './use-field';
import { useImmediateValue } from './use-immediate-value';

type SelectInputProps<Value extends string> = FieldProps & ChoiceProps<Value>;

function renderItems(options: Option<string>[]): ReactElement[] {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function Wheel<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [selectedValue, selectValue] = useImmediateValue(value, onChange);
  return (
    <Picker
      testID={`picker-${label}`}
      selectedValue={selectedValue}
      onValueChange={selectValue}
      itemStyle={{ color: colors.text }}
    >
      {renderItems(options)}
    </Picker>
  );
}

/** The iOS picker is a wheel that is always expanded, so it opens in a sheet. */
function WheelSelect<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectInputProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <ButtonInput {...field} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={field.label}
          onDismiss={() => setIsOpen(false)}
          footer={<Button label={t('done')} onPress={() => setIsOpen(false)} />}
        >
          <Wheel label={field.label} options={options} value={value} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}

function DropdownSelect<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectInputProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <View style={useInputFrameStyle(field)}>
        <Picker
          testID={`picker-${field.label}`}
          accessibilityLabel={field.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={colors.secondary}
          style={[styles.dropdown, { color: colors.text, backgroundColor: colors.card }]}
        >
          {renderItems(options)}
        </Picker>
      </View>
    </Field>
  );
}

/** `options` must contain `value`: for "none", add an option whose value is the empty string. */
export function SelectInput<Value extends string>(props: SelectInputProps<Value>): ReactElement {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DropdownSelect {...props} />;
}

export function SelectField<Values extends FieldValues>(
  props: ControlledProps<Values, SelectInputProps<string>>,
): ReactElement {
  const { control, name, ...inputProps } = props;
  const { ref, ...binding } = useField({ control, name });
  return <SelectInput {...inputProps} {...binding} />;
}

export function SegmentedField<Values extends FieldValues>(
  props: ControlledProps<Values, ChoiceProps<string>>,
): ReactElement {
  const { control, name, ...inputProps } = props;
  const { value, onChange } = useField({ control, name });
  return <SegmentedControl {...inputProps} value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.sm,
    borderWidth: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
