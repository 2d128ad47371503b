import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Layout';

interface SummaryCardProps {
  label: string;
  value: string;
  badge?: ReactNode;
  /** Lines that explain `value`. */
  notes?: string[];
  valueTestID?: string;
  children?: ReactNode;
}

/** The one large number of a screen. Screen readers read it together with its label. */
export function SummaryCard({
  label,
  value,
  badge,
  notes = [],
  valueTestID,
  children,
}: SummaryCardProps): ReactElement {
  return (
    <Card variant="summary">
      <View accessible>
        <Row isWrapping justify="space-between" gap="xs">
          <AppText variant="label" color="secondary">
            {label}
          </AppText>
          {badge}
        </Row>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit testID={valueTestID}>
          {value}
        </AppText>
        {notes.map((note) => (
          <AppText key={note} color="secondary">
            {note}
          </AppText>
        ))}
      </View>
      {children}
    </Card>
  );
}
