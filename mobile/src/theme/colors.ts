export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  inset: '#F1F5F9',
  summary: '#EDF5FF',
  summaryBorder: '#BCD5F0',
  /** The outline of fields and unchecked controls: 3:1 against `card`. */
  outline: '#8494AA',
  text: '#273449',
  secondary: '#5B6B82',
  primary: '#2D6AF4',
  onPrimary: '#FFFFFF',
  link: '#0072B5',
  success: '#15803D',
  successSurface: '#ECFDF3',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  error: '#B91C1C',
  errorSurface: '#FEF2F2',
  /** A fill under `onPrimary` text. */
  destructive: '#C62828',
  pressed: 'rgba(39, 52, 73, 0.12)',
  backdrop: 'rgba(8, 19, 32, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#081320',
  card: '#102334',
  border: '#294157',
  inset: '#142A3D',
  summary: '#0B2540',
  summaryBorder: '#19466F',
  outline: '#56728C',
  text: '#F3F7FC',
  secondary: '#9FB1C5',
  primary: '#2D6AF4',
  onPrimary: '#FFFFFF',
  link: '#50C7EF',
  success: '#35D779',
  successSurface: '#0B2A24',
  warning: '#EAC77E',
  warningSurface: '#382F20',
  error: '#FF959C',
  errorSurface: '#40252D',
  destructive: '#C62828',
  pressed: 'rgba(243, 247, 252, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; surface: ColorName }> = {
  neutral: { foreground: 'secondary', surface: 'inset' },
  info: { foreground: 'link', surface: 'summary' },
  success: { foreground: 'success', surface: 'successSurface' },
  warning: { foreground: 'warning', surface: 'warningSurface' },
  error: { foreground: 'error', surface: 'errorSurface' },
};
