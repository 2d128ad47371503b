import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const icon = Platform.OS === 'android' ? 'arrow-back' : 'chevron-back';
  return <IconButton icon={icon} label={t('back')} color="text" onPress={onPress} />;
}

export function PushedHeader({ title, subtitle, trailing }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.pushed}>
      <BackButton onPress={navigation.goBack} />
      <View style={styles.title}>
        <AppText role="heading" variant="heading" align="center" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" align="center" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

export function TabHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    <Row gap="xs" style={styles.tab}>
      <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  pushed: { padding: SPACING.xs },
  tab: { minHeight: 64, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
