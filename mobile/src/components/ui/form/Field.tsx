import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
}

/** Puts the label above an input, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hint, errorMessage, isLabelHidden, children } = props;
  const note = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      )}
      {children}
      {note ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={errorMessage ? 'error' : 'secondary'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

export function useInputFrameStyle({ errorMessage }: FieldProps, isFocused = false): ViewProps['style'] {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.link : colors.outline;
  const borderColor = errorMessage ? colors.error : validColor;
  const focusRing = isFocused && { boxShadow: `0 0 0 1px ${borderColor}` };
  return [styles.frame, { backgroundColor: colors.card, borderColor }, focusRing];
}

interface ButtonInputProps extends FieldProps {
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function ButtonInput({ valueText, icon = 'chevron-down', onPress, ...field }: ButtonInputProps): ReactElement {
  const frameStyle = useInputFrameStyle(field);
  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        accessibilityValue={{ text: valueText }}
        onPress={() => onPress()}
        style={[frameStyle, styles.button]}
      >
        <AppText>{valueText}</AppText>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', minHeight: 50, borderWidth: 1, borderRadius: RADIUS.control },
  button: { justifyContent: 'space-between', gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
