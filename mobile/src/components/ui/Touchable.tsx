import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useTheme } from '../../theme';

type TouchableProps = Omit<TouchableRippleProps, 'children' | 'style'> & {
  style?: ViewProps['style'];
  children: ReactNode;
};

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to the control's corners. */
export function Touchable({ children, style, ...rippleProps }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      // Android clips a ripple to rounded corners only when it is drawn in the foreground.
      background={{ color: colors.pressed, foreground: true }}
      underlayColor={colors.pressed}
      style={[styles.clipped, style]}
      {...rippleProps}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
