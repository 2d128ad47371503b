import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Tone, TONE_COLORS, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, surface } = TONE_COLORS[tone];
  return (
    // The outer row keeps the badge as narrow as its text inside a column.
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: colors[surface], borderColor: colors.pressed }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="label" color={foreground}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
