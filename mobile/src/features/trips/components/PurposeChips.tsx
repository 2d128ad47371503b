import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui';
import { SPACING } from '../../../theme';
import { useRecentPurposes } from '../hooks/use-recent-purposes';

interface PurposeChipsProps {
  value: string;
  onChange: (purpose: string) => void;
}

/** Scrolls sideways, across the padding of its parent. */
export function PurposeChips({ value, onChange }: PurposeChipsProps): ReactElement | null {
  const { data: purposes = [] } = useRecentPurposes();
  if (purposes.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {purposes.map((purpose) => (
        <Chip key={purpose} label={purpose} isSelected={purpose === value} onPress={() => onChange(purpose)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
