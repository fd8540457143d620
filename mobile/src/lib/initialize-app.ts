import { useAppearanceStore } from '@/store/appearance';
import { useDeckFiltersStore } from '@/store/deck-filters';
import { useListingDraftStore } from '@/store/listing-draft';
import { switchOutboxAccount } from '@/store/outbox';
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
  await useListingDraftStore.persist.rehydrate();
  await restoreSession();
  await trackIncomingLinks();
}
