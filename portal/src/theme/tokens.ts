/** The colours of LOOK.md. Each becomes a CSS variable: `summary-border` is `var(--color-summary-border)`. */
const LIGHT_COLORS = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  'field-border': '#CBD5E1',
  inset: '#F1F5F9',
  summary: '#EDF5FF',
  'summary-border': '#BCD5F0',
  text: '#273449',
  'secondary-text': '#5B6B82',
  primary: '#2D6AF4',
  'primary-hover': '#2259D6',
  'on-primary': '#FFFFFF',
  link: '#0072B5',
  'link-surface': '#EDF5FF',
  success: '#15803D',
  'success-surface': '#ECFDF3',
  warning: '#92400E',
  'warning-surface': '#FEF3C7',
  error: '#B91C1C',
  'error-surface': '#FEF2F2',
  destructive: '#B91C1C',
  'destructive-hover': '#991B1B',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#081320',
  card: '#102334',
  border: '#294157',
  'field-border': '#3A566F',
  inset: '#142A3D',
  summary: '#0B2540',
  'summary-border': '#19466F',
  text: '#F3F7FC',
  'secondary-text': '#9FB1C5',
  link: '#50C7EF',
  'link-surface': '#143757',
  success: '#35D779',
  'success-surface': '#0B2A24',
  warning: '#EAC77E',
  'warning-surface': '#382F20',
  error: '#FF959C',
  'error-surface': '#40252D',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Selects a text colour and its surface, through the `data-tone` rules in global.css. */
export type Tone = 'info' | 'neutral' | 'success' | 'warning' | 'error';
