import type { SavedListing } from '@semestay/contract/discovery';
import type { OriginQuery } from '@semestay/contract/listings';
import { type UseQueryResult } from '@tanstack/react-query';
import { useListingFilters } from '@/store/deck-filters';
import { callEndpoint } from './client';
import { isUnavailableError } from './errors';
import { usePagedQuery, type PagedData, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const savedKeys = {
  all: ['saved'],
  lists: ['saved', 'list'],
  comparisons: ['saved', 'comparison'],
} as const;

export function useSavedListings(): PagedQuery<SavedListing> {
  const { city, lat, lng } = useListingFilters();
  return usePagedQuery({
    queryKey: [...savedKeys.lists, { city, lat, lng }],
    fetchPage: (cursor) =>
      callEndpoint('GET /me/saved-listings', { query: { city, lat, lng, cursor } }),
  });
}

async function fetchSavedListing(id: string, query: OriginQuery): Promise<SavedListing | null> {
  try {
    return await callEndpoint('GET /me/saved-listings/:id', { params: { id }, query });
  } catch (error) {
    if (isUnavailableError(error)) return null;
    throw error;
  }
}

/** Those of `listingIds` that are still saved. */
export function useComparedListings(listingIds: string[]): UseQueryResult<SavedListing[]> {
  const { city, lat, lng } = useListingFilters();
  return useScreenQuery({
    queryKey: [...savedKeys.comparisons, listingIds, { city, lat, lng }],
    async queryFn() {
      const listings = await Promise.all(
        listingIds.map((id) => fetchSavedListing(id, { city, lat, lng })),
      );
      return listings.filter((listing) => listing !== null);
    },
  });
}

export function removeCachedSavedListing(listingId: string): void {
  queryClient.setQueriesData<PagedData<SavedListing>>({ queryKey: savedKeys.lists }, (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== listingId),
    }));
    return { ...data, pages };
  });
}
