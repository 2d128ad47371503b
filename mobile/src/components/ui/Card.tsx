import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SPACING, useTheme } from '../../theme';

type CardProps = ViewProps & { variant?: 'plain' | 'summary' };

export function Card({ variant = 'plain', style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const surface =
    variant === 'summary'
      ? { backgroundColor: colors.summary, borderColor: colors.summaryBorder }
      : { backgroundColor: colors.card, borderColor: colors.border };
  return <View style={[styles.card, surface, style]} {...viewProps} />;
}

/** A card without padding that draws a divider between its rows. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card },
  list: { gap: 0, padding: 0, overflow: 'hidden' },
});
