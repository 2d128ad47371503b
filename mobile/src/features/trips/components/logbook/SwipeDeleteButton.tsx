import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../../components/ui';
import { RADIUS, SPACING, useTheme } from '../../../../theme';

export const SWIPE_ACTION_WIDTH = 96;

/** Lies behind a row. It is hidden from screen readers, which use the row's delete action instead. */
export function SwipeDeleteButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Touchable focusable={false} onPress={onPress} style={[styles.button, { backgroundColor: colors.destructive }]}>
        <Icon name="trash-outline" size={22} color="onPrimary" />
        <AppText variant="label" color="onPrimary">
          {t('delete')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the button's colour from showing at the rounded corners of a closed row.
  container: { flex: 1, alignItems: 'flex-end', padding: 2 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: SWIPE_ACTION_WIDTH - SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
