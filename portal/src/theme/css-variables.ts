import type { CSSVariablesResolver } from '@mantine/core';
import { type Colors, COLORS } from './tokens';

function createColorVariables(colors: Colors): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--color-${name}`, color])),
    '--mantine-color-body': colors.card,
    '--mantine-color-text': colors.text,
    '--mantine-color-bright': colors.text,
    '--mantine-color-dimmed': colors['secondary-text'],
    '--mantine-color-placeholder': colors['secondary-text'],
    '--mantine-color-anchor': colors.link,
    '--mantine-color-error': colors.error,
    '--mantine-color-default': colors.card,
    '--mantine-color-default-hover': colors.inset,
    '--mantine-color-default-color': colors.text,
    '--mantine-color-default-border': colors['field-border'],
    '--mantine-color-blue-filled': colors.primary,
    '--mantine-color-blue-filled-hover': colors['primary-hover'],
    '--mantine-color-blue-light': colors['link-surface'],
    '--mantine-color-blue-light-hover': colors.inset,
    '--mantine-color-blue-light-color': colors.link,
    '--mantine-color-red-filled': colors.destructive,
    '--mantine-color-red-filled-hover': colors['destructive-hover'],
    '--mantine-color-red-light': colors['error-surface'],
    '--mantine-color-red-light-hover': colors['error-surface'],
    '--mantine-color-red-light-color': colors.error,
    '--mantine-color-gray-light-hover': colors.inset,
    '--mantine-color-gray-light-color': colors['secondary-text'],
  };
}

/** Mantine's components draw borders and surfaces with `gray` in the light scheme and `dark` in the dark one. */
const NEUTRAL_SCALES = {
  '--mantine-color-gray-0': COLORS.light.background,
  '--mantine-color-gray-1': COLORS.light.inset,
  '--mantine-color-gray-2': COLORS.light.border,
  '--mantine-color-gray-3': COLORS.light.border,
  '--mantine-color-gray-4': COLORS.light['field-border'],
  '--mantine-color-gray-6': COLORS.light['secondary-text'],
  '--mantine-color-gray-7': COLORS.light['secondary-text'],
  '--mantine-color-dark-0': COLORS.dark.text,
  '--mantine-color-dark-1': COLORS.dark['secondary-text'],
  '--mantine-color-dark-2': COLORS.dark['secondary-text'],
  '--mantine-color-dark-3': COLORS.dark['secondary-text'],
  '--mantine-color-dark-4': COLORS.dark['field-border'],
  '--mantine-color-dark-5': COLORS.dark.border,
  '--mantine-color-dark-6': COLORS.dark.inset,
  '--mantine-color-dark-7': COLORS.dark.card,
  '--mantine-color-dark-8': COLORS.dark.background,
};

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: NEUTRAL_SCALES,
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
});
