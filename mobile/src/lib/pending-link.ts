import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { selectSessionStatus, useSessionStore } from '@/store/session';

/** The prefix of route paths in the web build (/app) and in Expo Go (/--). */
const BASE_PATH = /^\/(app|--)(?=\/|$)/;
const LISTING_PATH = /^\/listing\/([\da-f-]{36})(?:\?|$)/;
const ENTRY_SEGMENTS = ['', 'onboarding', 'sign-in', 'sign-up', 'verify', 'reset', 'profile-setup'];

function getRoutePath({ protocol, host, pathname }: URL): string {
  // In semestay://listing/1 the first path segment parses as the host.
  const hostSegment = protocol === 'semestay:' && host ? `/${host}` : '';
  return hostSegment + pathname.replace(BASE_PATH, '');
}

function rememberLink(url: string | null): void {
  if (!url || selectSessionStatus(useSessionStore.getState()) === 'signedIn') return;
  const parsedUrl = new URL(url);
  const routePath = getRoutePath(parsedUrl);
  const [, firstSegment = ''] = routePath.split('/');
  if (ENTRY_SEGMENTS.includes(firstSegment)) return;
  useSessionStore.setState({ pendingHref: routePath + parsedUrl.search });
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
