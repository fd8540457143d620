import type {
  Listing,
  ListingChanges,
  ListingCounts,
  ListingGroup,
  ListingPreview,
  ListingQuery,
  NewListing,
  OwnListing,
  PriceGuide,
  PriceGuideQuery,
} from '@semestay/contract/listings';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useListingFilters } from '@/store/deck-filters';
import { callEndpoint } from './client';
import { rethrowUnlessDeleted } from './errors';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const listingKeys = {
  all: ['listings'],
  detail: (listingId: string) => ['listings', 'detail', listingId],
  own: ['listings', 'own'],
} as const;

export function fetchListing(listingId: string, query?: ListingQuery): Promise<Listing> {
  return callEndpoint('GET /listings/:id', { params: { id: listingId }, query });
}

/** Its distance is measured from the place of the current search. */
export function useListing(
  listingId: string,
  purpose?: ListingQuery['purpose'],
): UseQueryResult<Listing> {
  const { city, lat, lng } = useListingFilters();
  return useScreenQuery({
    queryKey: [...listingKeys.detail(listingId), { city, lat, lng }],
    queryFn: () => fetchListing(listingId, { city, lat, lng, purpose }),
  });
}

export function useOtherRooms(listingId: string): UseQueryResult<ListingPreview[]> {
  return useScreenQuery({
    queryKey: [...listingKeys.all, 'other-rooms', listingId],
    queryFn: () => callEndpoint('GET /listings/:id/other-rooms', { params: { id: listingId } }),
    select: (page) => page.items,
  });
}

export function useListingPreview(listingId: string | undefined): UseQueryResult<ListingPreview> {
  return useQuery({
    queryKey: ['listing-preview', listingId],
    queryFn: listingId
      ? () => callEndpoint('GET /listings/:id/preview', { params: { id: listingId } })
      : skipToken,
    meta: { persist: false },
  });
}

export function usePriceGuide(query: PriceGuideQuery | undefined): UseQueryResult<PriceGuide> {
  return useQuery({
    queryKey: ['price-guide', query],
    queryFn: query ? () => callEndpoint('GET /price-guide', { query }) : skipToken,
    meta: { persist: false },
  });
}

/** Never a cached copy, which would lack the edits made on another device. */
export function useEditableListing(listingId: string): UseQueryResult<Listing> {
  return useScreenQuery({
    queryKey: [...listingKeys.detail(listingId), 'editable'],
    queryFn: () => fetchListing(listingId),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useOwnListings(group: ListingGroup): PagedQuery<OwnListing> {
  return usePagedQuery({
    queryKey: [...listingKeys.own, group],
    fetchPage: (cursor) => callEndpoint('GET /me/listings', { query: { group, cursor } }),
  });
}

export function useOwnListingCounts(): UseQueryResult<ListingCounts> {
  return useScreenQuery({
    queryKey: [...listingKeys.own, 'counts'],
    queryFn: () => callEndpoint('GET /me/listings/counts'),
  });
}

async function cacheSavedListing(listing: Listing): Promise<Listing> {
  queryClient.setQueriesData({ queryKey: listingKeys.detail(listing.id) }, listing);
  await queryClient.invalidateQueries({ queryKey: listingKeys.own });
  return listing;
}

export async function createListing(body: NewListing): Promise<Listing> {
  return cacheSavedListing(await callEndpoint('POST /listings', { body }));
}

export async function updateListing(listingId: string, body: ListingChanges): Promise<Listing> {
  return cacheSavedListing(
    await callEndpoint('PATCH /listings/:id', { params: { id: listingId }, body }),
  );
}

export async function deleteListing(listingId: string): Promise<void> {
  await callEndpoint('DELETE /listings/:id', { params: { id: listingId } }).catch(
    rethrowUnlessDeleted,
  );
  queryClient.removeQueries({ queryKey: listingKeys.detail(listingId) });
  await queryClient.invalidateQueries({ queryKey: listingKeys.own });
}

export async function fetchFlyerHtml(listingId: string): Promise<string> {
  return String(await callEndpoint('GET /l/:id/flyer', { params: { id: listingId } }));
}
