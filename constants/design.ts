/** The design tokens. The Tailwind config and the markup page read them too. */

export const colors = {
  /** Behind every screen. */
  background: '#F6F7FA',
  /** Cards, sheets and bars; also text on an accent. */
  surface: '#FFFFFF',
  text: '#1B1D2A',
  /** Card outlines and dividers. */
  border: '#DFE2E9',
  /** Outlines of what can be typed in, dark enough to be found. */
  fieldBorder: '#8A90A2',
  /** The dot of the mark, and progress drawn on the brand colour. */
  spark: '#FFC83D',
  /** What that progress has yet to cover. */
  sparkTrack: '#6673D4',
} as const;

/** Each `color` keeps a contrast of at least 4.6:1 on its `tint`. */
export const accents = {
  brand: { color: '#3B4BC8', tint: '#EBEDFC' },
  muted: { color: '#5D6273', tint: '#EEF0F4' },
  math: { color: '#1D63D8', tint: '#E7F0FD' },
  physics: { color: '#B9480F', tint: '#FDEEE4' },
  chemistry: { color: '#0B7A6B', tint: '#E0F5F1' },
  success: { color: '#157A3C', tint: '#E3F6E9' },
  warning: { color: '#8A5A00', tint: '#FDF3D9' },
  danger: { color: '#BE2F3B', tint: '#FDE9EA' },
  advanced: { color: '#7038C9', tint: '#F1EAFD' },
} as const;

export type Accent = keyof typeof accents;

export const fonts = { regular: 'Figtree_400Regular', strong: 'Figtree_600SemiBold' } as const;

export const fontSizes = {
  caption: 13,
  body: 15,
  lead: 17,
  title: 20,
  heading: 28,
  display: 40,
} as const;

export type TextSize = keyof typeof fontSizes;

export const lineHeights: Record<TextSize, number> = {
  caption: 18,
  body: 22,
  lead: 23,
  title: 26,
  heading: 34,
  display: 48,
};

export const radii = { field: 12, card: 16, sheet: 24 } as const;

export const sizes = {
  /** The least that a thumb can be asked to hit. */
  touch: 44,
  /** Height of buttons and fields. */
  control: 52,
  /** Width of the student's pages on a wide screen. */
  column: 640,
} as const;

export const shadows = { bar: '0 -2px 12px rgba(27, 29, 42, 0.1)' } as const;

/** Milliseconds. */
export const motion = { short: 180 } as const;
