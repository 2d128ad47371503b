import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme';

type ColumnProps = ViewProps & {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({ gap = 'md', isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />;
}

type RowProps = ColumnProps & {
  /** Moves children to the next line when they do not fit, as with large text. */
  isWrapping?: boolean;
  justify?: 'center' | 'space-between' | 'flex-end';
  align?: 'center' | 'flex-start' | 'stretch' | 'baseline';
};

export function Row({ isWrapping, justify, align = 'center', style, ...columnProps }: RowProps): ReactElement {
  const alignment = { justifyContent: justify, alignItems: align };
  return <Column style={[styles.row, alignment, isWrapping && styles.wrapping, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
