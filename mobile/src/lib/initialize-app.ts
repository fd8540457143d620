import { useAppearanceStore } from '@/store/appearance';
import { useDeckFiltersStore } from '@/store/deck-filters';
import { loadDrafts } from '@/store/drafts';
import { switchOutboxAccount } from '@/store/outbox';
import { useSentCodeStore } from '@/store/sent-code';
import { restoreSession, useSessionStore } from '@/store/session';
import { useSwipesStore } from '@/store/swipes';
import { httpClient } from './api/client';
import { monitorConnectivity } from './connectivity';
import { trackIncomingLinks } from './pending-link';

/** Points the app at `apiUrl` and loads what the device stored. */
export async function initializeApp(apiUrl: string): Promise<void> {
  httpClient.defaults.baseURL = apiUrl;
  monitorConnectivity(apiUrl);
  useSessionStore.subscribe(switchOutboxAccount);
  await useAppearanceStore.persist.rehydrate();
  await useDeckFiltersStore.persist.rehydrate();
  await useSwipesStore.persist.rehydrate();
  await useSessionStore.persist.rehydrate();
  await loadDrafts();
  await useSentCodeStore.persist.rehydrate();
  await restoreSession();
  await trackIncomingLinks();
}
