import { useAppearanceStore } from '@/store/appearance';
import { restoreSession } from '@/store/session';
import { httpClient } from './api/client';
import { monitorConnectivity } from './connectivity';
import { trackIncomingLinks } from './pending-link';

/** Points the app at `apiUrl` and loads what the device stored. */
export async function initializeApp(apiUrl: string): Promise<void> {
  httpClient.defaults.baseURL = apiUrl;
  monitorConnectivity(apiUrl);
  await useAppearanceStore.persist.rehydrate();
  await restoreSession();
  await trackIncomingLinks();
}
