import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { maxCompactFontScale, maxFontScale } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';

export const MaxFontScaleContext = createContext(maxFontScale);

/** Limits the growth of text in a part that cannot scroll, such as a deck card or a pinned bar. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={maxCompactFontScale}>{children}</MaxFontScaleContext>;
}

/** Whether text here is so large that it needs the space of decorative icons and pictures. */
export function useIsExtraLargeText(): boolean {
  return Math.min(useFontScale(), use(MaxFontScaleContext)) > maxCompactFontScale;
}
