import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SectionProps {
  title: string;
  /** Shown to the right of the title. */
  trailing?: ReactNode;
  footnote?: string;
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

export function Section({ title, trailing, footnote, onLayout, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" onLayout={onLayout} style={styles.section}>
      <Row justify="space-between" isWrapping gap="xs" style={styles.inset}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
      {footnote ? (
        <AppText variant="caption" color="secondary" style={styles.inset}>
          {footnote}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  inset: { paddingHorizontal: SPACING.xs },
});
