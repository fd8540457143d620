import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { isBrowser } from './browser';

/**
 * Makes a browser announce a view's changes. A phone needs `announceMessage`: iOS has no live
 * regions, and React Native on Android flattens the view, so that its changes go unreported.
 */
export const liveRegionProps = isBrowser ? ({ 'aria-live': 'polite' } as const) : {};

/** Speaks `message` through VoiceOver or TalkBack. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
