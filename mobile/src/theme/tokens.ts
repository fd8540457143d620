import palette from './palette.json';

export const palettes = {
  light: { ...palette.light, ...palette.overPhoto },
  dark: { ...palette.dark, ...palette.overPhoto },
};

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)[ColorScheme];
export type ColorName = keyof Palette;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
} as const;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38 },
  heading: { fontSize: 28, lineHeight: 34 },
  price: { fontSize: 22, lineHeight: 28 },
  title: { fontSize: 20, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typeScale;

export const maxFontScale = 2;

/** Titles start large and grow less, as on iOS and Android, so that their words stay whole. */
export const maxTitleFontScale = 1.5;

/** At this scale a deck card holds all of its text, and three tabs share a row. */
export const maxCompactFontScale = 1.35;

export const pixelsPerRem = 16;

export const radii = { tile: 14, control: 18, card: 24, deck: 28 } as const;

export const gutter = 16;

export const contentMaxWidth = 600;

export const floatingShadow = { boxShadow: '0 8px 28px rgba(14, 13, 12, 0.14)' } as const;

export const motion = {
  pressedScale: 0.97,
  spring: { damping: 18, stiffness: 380, mass: 0.7 },
  selectionDurationMs: 190,
} as const;
