import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { isBrowser } from '@/lib/browser';
import { maxFontScale, pixelsPerRem } from './tokens';

/** Above this, three field labels or three amounts no longer fit a 360-point row. */
const MAX_SHARED_ROW_FONT_SCALE = 1.1;

function getFontScale(): number {
  // react-native-web always reports 1. A browser's text size is the root font size.
  const fontScale = isBrowser
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / pixelsPerRem
    : Dimensions.get('window').fontScale;
  return Math.min(fontScale, maxFontScale);
}

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The text-size setting, as a multiplier of at most `maxFontScale`. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToDimensions, getFontScale);
}

/** Whether texts that share a row should be stacked instead. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_SHARED_ROW_FONT_SCALE;
}
