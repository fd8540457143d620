import * as Haptics from 'expo-haptics';
import { isBrowser } from './browser';

/** A light tap: a dragged card crossed the swipe threshold. */
export function playThresholdHaptic(): void {
  if (!isBrowser) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

/** A match, a signature or a payment. */
export function playSuccessHaptic(): void {
  if (!isBrowser) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
