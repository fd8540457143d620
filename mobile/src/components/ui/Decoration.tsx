import type { ReactNode } from 'react';
import { useIsExtraLargeText } from './FontScaleLimit';

/** An icon or a picture that gives its space to the text when that is very large. */
export function Decoration({ children }: { children: ReactNode }): ReactNode {
  return useIsExtraLargeText() ? null : children;
}
