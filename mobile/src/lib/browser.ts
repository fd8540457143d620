import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, type KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';
import { pixelsPerRem, typeScale, type TextVariant } from '@/theme/tokens';

export const isBrowser = Platform.OS === 'web';

/** Lets a keyboard scroll a region that holds no control. */
export const scrollRegionProps = isBrowser ? ({ tabIndex: 0 } as const) : {};

const SPACE_KEY_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web activates only buttons with Space; ARIA expects it of these roles too. */
export function getSpaceKeyProps(role: Role, onPress?: () => void): object {
  if (!isBrowser || !SPACE_KEY_ROLES.includes(role)) return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.();
    },
  };
}

/** The style that stands for `maxFontSizeMultiplier`, which react-native-web ignores. */
export function getFontLimitStyle(variant: TextVariant, maxScale: number): object | undefined {
  if (!isBrowser) return undefined;
  const { fontSize, lineHeight } = typeScale[variant];
  const limitLength = (pixels: number): string =>
    `min(${pixels / pixelsPerRem}rem, ${pixels * maxScale}px)`;
  return { fontSize: limitLength(fontSize), lineHeight: limitLength(lineHeight) };
}

export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (isBrowser) document.title = `${title} · Semestay`;
    }, [title]),
  );
}

/**
 * Render inside a modal. react-native-web leaves the modal beneath it exposed to assistive
 * technology, with `aria-modal` and no role; this makes that one inert while mounted.
 */
export function InertCoveredModals(): null {
  useLayoutEffect(() => {
    if (!isBrowser) return;
    const modals = document.querySelectorAll('[aria-modal]:not([inert])');
    const coveredModals = Array.from(modals).slice(0, -1);
    coveredModals.forEach((modal) => modal.toggleAttribute('inert', true));
    return () => coveredModals.forEach((modal) => modal.toggleAttribute('inert', false));
  }, []);
  return null;
}
