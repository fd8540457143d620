import { createContext, type ReactElement, type ReactNode } from 'react';
import { maxCompactFontScale, maxFontScale } from '@/theme/tokens';

export const MaxFontScaleContext = createContext(maxFontScale);

/** Limits the growth of text in a part that cannot scroll, such as a deck card or a pinned bar. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={maxCompactFontScale}>{children}</MaxFontScaleContext>;
}
