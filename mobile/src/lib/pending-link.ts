import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { selectSessionStatus, useSessionStore } from '@/store/session';
import { getLinkHref } from './link-href';

const LISTING_PATH = /^\/listing\/([\da-f-]{36})(?:\?|$)/;
const ENTRY_SEGMENTS = ['', 'onboarding', 'sign-in', 'sign-up', 'verify', 'reset', 'profile-setup'];

function rememberLink(url: string | null): void {
  if (!url || selectSessionStatus(useSessionStore.getState()) === 'signedIn') return;
  const pendingHref = getLinkHref(url);
  const [, firstSegment = ''] = pendingHref.split(/[/?]/);
  if (ENTRY_SEGMENTS.includes(firstSegment)) return;
  useSessionStore.setState({ pendingHref });
}

/** Stores each link that arrives before sign-in, which the route guards would otherwise drop. */
export async function trackIncomingLinks(): Promise<void> {
  Linking.addEventListener('url', ({ url }) => rememberLink(url));
  rememberLink(await Linking.getInitialURL());
}

/** The listing that a visitor's link leads to after sign-in, if it leads to one. */
export function usePendingListingId(): string | undefined {
  return useSessionStore((state) => LISTING_PATH.exec(state.pendingHref ?? '')?.[1]);
}

/** Opens the stored link once the signed-in navigator has mounted. */
export function useOpenPendingLink(): void {
  useEffect(() => {
    const { pendingHref } = useSessionStore.getState();
    if (!pendingHref) return;
    useSessionStore.setState({ pendingHref: null });
    router.navigate(pendingHref);
  }, []);
}
