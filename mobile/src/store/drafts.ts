import { chatDrafts } from './chat-drafts';
import { listingDrafts } from './listing-draft';
import { photoDrafts } from './photo-drafts';

// Photos come first, because migrating a listing draft adds to them.
const draftStores = [photoDrafts, listingDrafts, chatDrafts];

export async function loadDrafts(): Promise<void> {
  for (const store of draftStores) await store.loadDrafts();
}

export function clearDrafts(): void {
  for (const store of draftStores) store.clearDrafts();
}
