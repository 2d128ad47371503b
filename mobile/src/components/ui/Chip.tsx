import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 40;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that performs an action. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const surface = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, surface]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : 'link'} />}
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
