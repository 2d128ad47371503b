import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SPACING, TEXT_VARIANTS, useTheme } from '../../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Field, type FieldProps, useInputFrameStyle } from './Field';
import { type ControlledProps, useField } from './use-field';
import { useImmediateValue } from './use-immediate-value';

/** Makes the return key focus the next input. */
export const NEXT_INPUT_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const satisfies TextInputProps;

type AppTextInputProps = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> & {
    value: string;
    onChange: (text: string) => void;
    icon?: IconName;
    /** A unit, such as "km". */
    suffix?: string;
    trailing?: ReactNode;
    /** Shown between the input and its hint. */
    suggestions?: ReactNode;
    /** For the main amount of a screen. */
    isLarge?: boolean;
    ref?: Ref<ComponentRef<typeof TextInput>>;
  };

export function AppTextInput(props: AppTextInputProps): ReactElement {
  const { label, hint, errorMessage, isLabelHidden, ...otherProps } = props;
  const { value, onChange, icon, suffix, trailing, suggestions, isLarge, ...inputProps } = otherProps;
  const field = { label, hint, errorMessage, isLabelHidden };
  const { colors, colorScheme } = useTheme();
  const [text, changeText] = useImmediateValue(value, onChange);
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle(field, isFocused);
  const { fontSize, fontWeight, maxScale } = TEXT_VARIANTS[isLarge ? 'title' : 'body'];
  return (
    <Field {...field}>
      <View style={[frameStyle, icon && styles.frameWithIcon]}>
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={maxScale}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.link}
          {...inputProps}
          value={text}
          onChangeText={changeText}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, { fontSize, fontWeight, color: colors.text }, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <AppText color="secondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {suggestions}
    </Field>
  );
}

export function TextField<Values extends FieldValues>(props: ControlledProps<Values, AppTextInputProps>): ReactElement {
  const { control, name, ...inputProps } = props;
  return <AppTextInput {...inputProps} {...useField({ control, name })} />;
}

export function ClearButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="close-circle" label={t('clear')} color="outline" onPress={onPress} />;
}

type SearchInputProps = Pick<AppTextInputProps, 'label' | 'value' | 'onChange' | 'autoFocus'>;

export function SearchInput(props: SearchInputProps): ReactElement {
  return (
    <AppTextInput
      {...props}
      isLabelHidden
      placeholder={props.label}
      icon="search"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && <ClearButton onPress={() => props.onChange('')} />}
    />
  );
}

const styles = StyleSheet.create({
  frameWithIcon: { paddingLeft: SPACING.md },
  // The frame draws the focus ring.
  input: { flex: 1, alignSelf: 'stretch', minWidth: 0, padding: SPACING.md, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  suffix: { flexShrink: 0, paddingRight: SPACING.md },
});
