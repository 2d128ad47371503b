import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../../components/ui';
import { type ColorName, RADIUS, SPACING, useTheme } from '../../../../theme';

const DOT_COLORS = { start: 'success', visit: 'primary', end: 'text' } satisfies Record<string, ColorName>;

/** A dot in the colour of its map marker, with a line down to the next stop. */
export function TimelineStop({ kind, children }: { kind: keyof typeof DOT_COLORS; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const hasNextStop = kind !== 'end';
  return (
    <Row align="stretch">
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: colors[DOT_COLORS[kind]] }]} />
        {hasNextStop && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <Column gap="sm" isFlexible style={hasNextStop && styles.spaced}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  dot: { width: 10, height: 10, marginVertical: SPACING.xs, borderRadius: RADIUS.pill },
  line: { flex: 1, width: 2 },
  spaced: { paddingBottom: SPACING.lg },
});
