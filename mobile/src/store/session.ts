import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { clearQueryCache, restoreQueryCache } from '@/lib/api/query-client';
import { deleteToken, readToken, writeToken } from '@/lib/token-storage';
import { createPersistOptions } from './persist-options';

type SessionStatus = 'loading' | 'onboarding' | 'signedOut' | 'needsProfile' | 'signedIn';

interface SessionState {
  isRestored: boolean;
  token: string | null;
  userId: string | null;
  hasProfile: boolean;
  onboardedAt: string | null;
  /** From the latest sign-in. It grants no access, and it outlives sign-out to be sent at the next. */
  deviceToken: string | null;
  /** A link that was opened before sign-in. */
  pendingHref: string | null;
}

interface Credentials {
  token: string;
  user: { id: string; name: string };
}

const signedOutState = { token: null, userId: null, hasProfile: false };
const signOutListeners = new Set<() => void>();

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      ...signedOutState,
      isRestored: false,
      onboardedAt: null,
      deviceToken: null,
      pendingHref: null,
    }),
    createPersistOptions({
      name: 'semestay.session',
      version: 1,
      partialize: ({ token, isRestored, ...persistedState }) => persistedState,
    }),
  ),
);

export function selectSessionStatus(state: SessionState): SessionStatus {
  if (!state.isRestored) return 'loading';
  if (state.token) return state.hasProfile ? 'signedIn' : 'needsProfile';
  return state.onboardedAt ? 'signedOut' : 'onboarding';
}

/** The signed-in account's id; null while a screen unmounts after sign-out. */
export function useUserId(): string | null {
  return useSessionStore((state) => state.userId);
}

/** Loads the token and cached data of the stored session, with no network request. */
export async function restoreSession(): Promise<void> {
  try {
    const { userId } = useSessionStore.getState();
    // The iOS keychain outlives an uninstall: a token with no userId is from an earlier install.
    if (!userId) await deleteToken();
    const token = await readToken();
    if (userId && token) {
      await restoreQueryCache(userId);
      useSessionStore.setState({ token });
    } else if (userId) {
      await endSession();
    }
  } finally {
    useSessionStore.setState({ isRestored: true });
  }
}

export function finishOnboarding(): void {
  useSessionStore.setState({ onboardedAt: new Date().toISOString() });
}

export async function startSession({ token, user }: Credentials): Promise<void> {
  await writeToken(token);
  await restoreQueryCache(user.id);
  useSessionStore.setState({ token, userId: user.id, hasProfile: user.name !== '' });
}

export function finishProfileSetup(): void {
  useSessionStore.setState({ hasProfile: true });
}

/** Removes the session and the account's cached data from this device. */
export async function endSession(): Promise<void> {
  useSessionStore.setState(signedOutState);
  signOutListeners.forEach((listener) => listener());
  await Promise.all([deleteToken(), clearQueryCache()]);
}

/** Registers `listener` for the life of the app; a store that holds account data resets in it. */
export function addSignOutListener(listener: () => void): void {
  signOutListeners.add(listener);
}
