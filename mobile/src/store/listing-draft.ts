import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ListingFormValues } from '@/components/listing-editor/listing-form';
import { createPersistOptions } from './persist-options';
import { addSignOutListener } from './session';

/** A new listing that has not reached the server yet. */
export interface ListingDraft {
  /** Stored with the draft, so that a retry after a restart creates no second listing. */
  clientId: string;
  stepIndex: number;
  values: ListingFormValues;
  photoUrls: string[];
}

export const useListingDraftStore = create<{ draft: ListingDraft | null }>()(
  persist(
    (): { draft: ListingDraft | null } => ({ draft: null }),
    createPersistOptions({ name: 'semestay.listing-draft', version: 1 }),
  ),
);

export function saveListingDraft(draft: ListingDraft): void {
  useListingDraftStore.setState({ draft });
}

export function clearListingDraft(): void {
  useListingDraftStore.setState({ draft: null });
}

addSignOutListener(clearListingDraft);
