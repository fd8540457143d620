import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';
import type { PushAlert } from '@/lib/services';
import { addSignOutListener } from './session';

export const useAlertBannerStore = create<{ alert: PushAlert | null }>(() => ({ alert: null }));

/** An alert's frame can arrive after the response to the request that caused it. */
const UNMUTE_DELAY_MS = 1000;

const shownAlertIds = new Set<string>();
const mutes = new Set<{ pathPrefix: string }>();

/** Shows each id once, because an alert can arrive both over the socket and as a push. */
export function showAlertBanner(alert: PushAlert): void {
  if (shownAlertIds.has(alert.id)) return;
  shownAlertIds.add(alert.id);
  const isMuted = [...mutes].some(({ pathPrefix }) => alert.path.startsWith(pathPrefix));
  if (!isMuted) useAlertBannerStore.setState({ alert });
}

export function dismissAlertBanner(): void {
  useAlertBannerStore.setState({ alert: null });
}

/** Hides the banners of alerts whose path starts with `pathPrefix`, until the result is called. */
export function muteAlerts(pathPrefix: string): () => void {
  const mute = { pathPrefix };
  mutes.add(mute);
  if (useAlertBannerStore.getState().alert?.path.startsWith(pathPrefix)) dismissAlertBanner();
  return () => void setTimeout(() => mutes.delete(mute), UNMUTE_DELAY_MS);
}

/** For a screen that waits for the result of the user's own action, and shows it. */
export function useMutedAlerts(pathPrefix: string): void {
  useFocusEffect(useCallback(() => muteAlerts(pathPrefix), [pathPrefix]));
}

addSignOutListener(dismissAlertBanner);
