import type { EditorStep } from '@/components/listing-editor/editor-steps';
import type { ListingFormValues } from '@/components/listing-editor/listing-form';
import { createUploadedPhoto } from '@/lib/photo-uploads';
import { buildDraftKey, createDraftStore } from './draft-store';
import { photoDrafts, updateDraftPhotos } from './photo-drafts';

/** An account has one listing draft. Its photos are in `photoDrafts`, under the same id. */
export const LISTING_DRAFT_ID = 'new-listing';

/** A new listing that has not reached the server yet. */
export interface ListingDraft {
  /** Stored with the draft, so that a retry after a restart creates no second listing. */
  clientId: string;
  stepName: EditorStep['name'];
  values: ListingFormValues;
}

interface Version1State {
  draft: (Omit<ListingDraft, 'stepName'> & { stepIndex: number; photoUrls: string[] }) | null;
}

const VERSION_1_STEP_NAMES = ['place', 'price', 'details', 'photos', 'preview'] as const;

/** Version 1 erased its draft at sign-out, so that draft is the signed-in account's. */
function migrateVersion1(storedState: unknown): Record<string, ListingDraft> {
  const { draft } = storedState as Version1State;
  if (!draft) return {};
  const { clientId, values, stepIndex, photoUrls } = draft;
  updateDraftPhotos(LISTING_DRAFT_ID, () => photoUrls.map(createUploadedPhoto));
  const stepName = VERSION_1_STEP_NAMES[stepIndex] ?? 'place';
  return { [buildDraftKey(LISTING_DRAFT_ID)]: { clientId, stepName, values } };
}

export const listingDrafts = createDraftStore<ListingDraft>({
  name: 'semestay.listing-draft',
  version: 2,
  migrate: migrateVersion1,
});

export function useHasListingDraft(): boolean {
  return listingDrafts.useDraft(LISTING_DRAFT_ID) !== undefined;
}

export function saveListingDraft(draft: ListingDraft): void {
  listingDrafts.setDraft(LISTING_DRAFT_ID, draft);
}

export function clearListingDraft(): void {
  listingDrafts.setDraft(LISTING_DRAFT_ID, undefined);
  photoDrafts.setDraft(LISTING_DRAFT_ID, undefined);
}
