import { createContext, use } from 'react';
import { palettes, type ColorScheme, type Palette } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Colour values for props that take no class name: SVG, gradients and animated styles. */
export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}
