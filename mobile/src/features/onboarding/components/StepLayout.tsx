import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BackButton, Column, type IconName, IconTile, Logo, Row, Screen } from '../../../components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../../theme';

const STEP_NUMBERS = [1, 2, 3, 4] as const;

interface StepLayoutProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  icon: IconName;
  title: string;
  description: string;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function StepLayout(props: StepLayoutProps): ReactElement {
  const { stepNumber, icon, title, description, footer, onBack, children } = props;
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  return (
    <Screen footer={footer}>
      <Column gap="xs">
        <Row justify="space-between" style={styles.header}>
          <Row gap="sm">
            {onBack ? (
              <View style={styles.back}>
                <BackButton onPress={onBack} />
              </View>
            ) : (
              <Logo size={32} />
            )}
            <AppText variant="heading">Veilogg</AppText>
          </Row>
          <AppText variant="label" color="secondary">
            {t('progress', { stepNumber, stepCount: STEP_NUMBERS.length })}
          </AppText>
        </Row>
        <Row gap="xs">
          {STEP_NUMBERS.map((number) => (
            <View
              key={number}
              style={[styles.progress, { backgroundColor: number <= stepNumber ? colors.primary : colors.border }]}
            />
          ))}
        </Row>
      </Column>
      <Column gap="sm" style={styles.introduction}>
        <IconTile name={icon} size={52} />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="secondary">{description}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  back: { marginHorizontal: -SPACING.sm },
  progress: { flex: 1, height: 4, borderRadius: RADIUS.pill },
  introduction: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
