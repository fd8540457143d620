import { create } from 'zustand';
import type { PushAlert } from '@/lib/services';
import { addSignOutListener } from './session';

export const useAlertBannerStore = create<{ alert: PushAlert | null }>(() => ({ alert: null }));

const shownAlertIds = new Set<string>();

/** Shows each id once, because an alert can arrive both over the socket and as a push. */
export function showAlertBanner(alert: PushAlert): void {
  if (shownAlertIds.has(alert.id)) return;
  shownAlertIds.add(alert.id);
  useAlertBannerStore.setState({ alert });
}

export function dismissAlertBanner(): void {
  useAlertBannerStore.setState({ alert: null });
}

addSignOutListener(dismissAlertBanner);
