import { useWindowDimensions } from 'react-native';
import { maxCompactFontScale } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';

/** In a shorter window, a card's full text at 100% would cover more than half of its photo. */
const MIN_REGULAR_WINDOW_HEIGHT = 760;

export function useIsCompactCard(): boolean {
  const fontScale = Math.min(Math.max(useFontScale(), 1), maxCompactFontScale);
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT * fontScale;
}
