import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, type Tone, TONE_COLORS, useTheme } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or text beside the icon carries the label. */
export function Icon({ name, size = 20, color = 'link' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'info', size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, surface } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.35 };
  return (
    <View
      style={[
        styles.tile,
        shape,
        { backgroundColor: colors[surface], borderColor: tone === 'info' ? colors.summaryBorder : colors.border },
      ]}
    >
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: StyleSheet.hairlineWidth },
});
