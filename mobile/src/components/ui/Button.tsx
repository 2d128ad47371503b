import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'destructiveText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { foreground: 'onPrimary', fill: 'primary' },
  secondary: { foreground: 'link', fill: 'summary', border: 'summaryBorder' },
  text: { foreground: 'link' },
  destructive: { foreground: 'onPrimary', fill: 'destructive' },
  destructiveText: { foreground: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: ViewProps['style'];
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isLoading, isDisabled, accessibilityLabel, style } = props;
  const { colors } = useTheme();
  const { foreground, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon name={icon} color={foreground} />}
      <AppText variant="strong" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isFilled, isDisabled }: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, isFilled && { backgroundColor: colors.primary }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={isFilled ? 'onPrimary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  filled: { minHeight: 52, paddingHorizontal: SPACING.lg },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.4 },
});
