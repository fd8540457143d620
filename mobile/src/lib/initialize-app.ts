import { Platform } from 'react-native';
import { useAppearanceStore } from '@/store/appearance';
import { useDeckFiltersStore } from '@/store/deck-filters';
import { loadDrafts } from '@/store/drafts';
import { switchOutboxAccount } from '@/store/outbox';
import { useSentCodeStore } from '@/store/sent-code';
import { addSignOutListener, restoreSession, useSessionStore } from '@/store/session';
import { useSignInHintsStore } from '@/store/sign-in-hints';
import { useSwipesStore } from '@/store/swipes';
import { httpClient } from './api/client';
import { monitorConnectivity } from './connectivity';
import { trackIncomingLinks } from './pending-link';
import { reloadOnTokenChange } from './token-storage';

/** The platform check keeps expo-file-system out of a browser's first script. */
async function erasePhoneFiles(): Promise<void> {
  if (Platform.OS !== 'web') {
    const { eraseCachedFiles } = await import('./erase-cached-files');
    await eraseCachedFiles();
  }
}

/** Points the app at `apiUrl` and loads what the device stored. */
export async function initializeApp(apiUrl: string): Promise<void> {
  httpClient.defaults.baseURL = apiUrl;
  monitorConnectivity(apiUrl);
  reloadOnTokenChange();
  useSessionStore.subscribe(switchOutboxAccount);
  addSignOutListener(erasePhoneFiles);
  await useSignInHintsStore.persist.rehydrate();
  await useAppearanceStore.persist.rehydrate();
  await useDeckFiltersStore.persist.rehydrate();
  await useSwipesStore.persist.rehydrate();
  await useSessionStore.persist.rehydrate();
  await loadDrafts();
  await useSentCodeStore.persist.rehydrate();
  await restoreSession();
  await trackIncomingLinks();
  // The app may have been closed before a sign-out finished erasing.
  if (!useSessionStore.getState().token) void erasePhoneFiles();
}
