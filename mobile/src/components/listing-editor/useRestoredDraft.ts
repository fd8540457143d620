import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { renewPhotoUrl } from '@/lib/api/media';
import { useListingDraftStore, type ListingDraft } from '@/store/listing-draft';
import { emptyListingForm } from './listing-form';

async function restoreDraft(): Promise<ListingDraft> {
  const { draft } = useListingDraftStore.getState();
  if (!draft) {
    return { clientId: randomUUID(), stepIndex: 0, values: emptyListingForm, photoUrls: [] };
  }
  // An expired URL shows no preview, but it still identifies its photo.
  const photoUrls = await Promise.all(
    draft.photoUrls.map((url) => renewPhotoUrl(url).catch(() => url)),
  );
  return { ...draft, values: { ...emptyListingForm, ...draft.values }, photoUrls };
}

/** The draft on this device, or an empty one. It is read once for each visit to the editor. */
export function useRestoredDraft(): UseQueryResult<ListingDraft> {
  return useQuery({
    queryKey: ['listing-draft'],
    queryFn: restoreDraft,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
}
