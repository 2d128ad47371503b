import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

interface ValueRowProps {
  value: ReactElement;
  accessible?: boolean;
  children: ReactNode;
}

/** Shows `value` to the right of `children`, or below them where large text leaves them too little width. */
export function ValueRow({ value, accessible, children }: ValueRowProps): ReactElement {
  return (
    <Row isWrapping align="flex-start" accessible={accessible} style={styles.row}>
      <View style={styles.label}>{children}</View>
      {value}
    </Row>
  );
}

/** One line of a table: the label to the left, the value to the right. */
export function FigureRow({ label, value, isTotal }: Figure & { isTotal?: boolean }): ReactElement {
  return (
    <ValueRow accessible value={<AppText variant={isTotal ? 'heading' : 'strong'}>{value}</AppText>}>
      <AppText variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'secondary'}>
        {label}
      </AppText>
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, maxWidth: '100%' },
  row: { rowGap: 0 },
  label: { flexGrow: 1, flexBasis: '55%', alignSelf: 'center' },
});
