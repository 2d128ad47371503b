import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, TEXT_VARIANTS, type TextVariant, useTheme } from '../../theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { maxScale, ...font } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
});
