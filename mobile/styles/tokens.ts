export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { tile: 10, control: 13, card: 16, sheet: 20, panel: 28, pill: 999 } as const;

export const sizes = {
  target: 44,
  /** For the note editor, where receivers wear gloves. */
  largeTarget: 56,
  button: 50,
  field: 52,
  icon: 22,
  contentWidth: 560,
} as const;

export const fontSizes = {
  timer: 46,
  brand: 32,
  title: 28,
  figure: 26,
  heading: 22,
  subheading: 20,
  large: 17,
  body: 15,
  detail: 13,
  caption: 12,
} as const;

/** Android cannot select a weight within a bundled family, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const motion = { pressedScale: 0.96, fadeMs: 300, pulseMs: 800 } as const;
export const DISABLED_OPACITY = 0.45;
export const cardShadow = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.06)' } as const;
export const centeredColumn = {
  width: '100%',
  maxWidth: sizes.contentWidth,
  alignSelf: 'center',
} as const;
