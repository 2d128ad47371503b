import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Action, AppText, type IconName, IconTile, Row, Touchable } from '../../../components/ui';
import { RADIUS, SPACING, useTheme } from '../../../theme';

function ShortcutTile({ icon, label, onPress }: Action & { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <IconTile name={icon} />
      <AppText variant="strong">{label}</AppText>
    </Touchable>
  );
}

export function ShortcutTiles(): ReactElement {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();
  return (
    <Row isWrapping align="stretch">
      <ShortcutTile icon="add" label={t('shortcuts.addTrip')} onPress={() => navigation.navigate('ManualTrip')} />
      <ShortcutTile
        icon="star-outline"
        label={t('shortcuts.favourites')}
        onPress={() => navigation.navigate('Favourites')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text, the tiles wrap to one per line.
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
