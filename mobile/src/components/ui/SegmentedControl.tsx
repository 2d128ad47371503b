import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** For two or three options. `label` is read by screen readers only. */
export function SegmentedControl<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'onPrimary' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth: `${Math.floor(99 / options.length)}%` },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={foreground} />}
            <AppText variant="strong" color={foreground}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
});
