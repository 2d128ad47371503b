import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { COLORS, type ColorScheme } from './colors';

/** Sets every colour role, so that none of Paper's default purple remains. */
export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const colors = COLORS[colorScheme];
  const { card, text, secondary, link, summary, inset } = colors;
  return {
    ...(colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: summary,
      onPrimaryContainer: link,
      secondary: link,
      onSecondary: card,
      secondaryContainer: summary,
      onSecondaryContainer: link,
      tertiary: link,
      onTertiary: card,
      tertiaryContainer: summary,
      onTertiaryContainer: link,
      error: colors.error,
      onError: card,
      errorContainer: colors.errorSurface,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: inset,
      onSurfaceVariant: secondary,
      surfaceDisabled: inset,
      onSurfaceDisabled: colors.outline,
      inverseSurface: text,
      inverseOnSurface: card,
      inversePrimary: summary,
      outline: colors.outline,
      outlineVariant: colors.border,
      shadow: colors.backdrop,
      scrim: colors.backdrop,
      backdrop: colors.backdrop,
      elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
    },
  };
}

export function createNavigationTheme(colorScheme: ColorScheme): NavigationTheme {
  const { link, background, card, text, border, destructive } = COLORS[colorScheme];
  return {
    ...(colorScheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary: link, background, card, text, border, notification: destructive },
  };
}
