export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { card: 20, control: 14, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Keeps lines readable on tablets and unfolded phones. */
export const MAX_CONTENT_WIDTH = 640;

/** `maxScale` caps the system's text size: text that is large already grows less, so that it fits a phone's width. */
export const TEXT_VARIANTS = {
  amount: { fontSize: 44, lineHeight: 52, fontWeight: '700', letterSpacing: -1, maxScale: 1.1 },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5, maxScale: 1.25 },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2, maxScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: 0, maxScale: 1.8 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: 0, maxScale: 2 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400', letterSpacing: 0, maxScale: 2 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: 0, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0, maxScale: 2 },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0, maxScale: 1.15 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
