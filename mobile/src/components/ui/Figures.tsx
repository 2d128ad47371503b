import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

interface Figure {
  label: string;
  value: string;
}

/** Figures side by side, each above its label. */
export function FigureColumns({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Row isWrapping align="flex-start">
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.column}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

/** One line of a table: the label to the left, the value to the right. */
export function FigureRow({ label, value, isTotal }: Figure & { isTotal?: boolean }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'secondary'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'strong'}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  label: { flexGrow: 1, flexBasis: '55%' },
});
