import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone, TONE_COLORS, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, surface } = TONE_COLORS[tone];
  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: colors[surface] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={22} color={foreground} />
      <View style={styles.content}>
        <View accessible role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
          {title ? (
            <AppText variant="strong" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText>{message}</AppText>
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="strong" color={foreground}>
              {action.label}
            </AppText>
            <Icon name="chevron-forward" size={16} color={foreground} />
          </Touchable>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.control },
  content: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
