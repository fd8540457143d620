import {
  listingEndpoints,
  type Listing,
  type ListingChanges,
  type ListingCounts,
  type ListingGroup,
  type NewListing,
  type OwnListing,
} from '@semestay/contract/listings';
import { type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './client';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

export const listingKeys = {
  all: ['listings'],
  detail: (listingId: string) => ['listings', 'detail', listingId],
  own: ['listings', 'own'],
} as const;

export function fetchListing(listingId: string): Promise<Listing> {
  return callEndpoint(listingEndpoints.getListing, { params: { id: listingId } });
}

export function useListing(listingId: string): UseQueryResult<Listing> {
  return useScreenQuery({
    queryKey: listingKeys.detail(listingId),
    queryFn: () => fetchListing(listingId),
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
    fetchPage: (cursor) =>
      callEndpoint(listingEndpoints.listOwnListings, { query: { group, cursor } }),
  });
}

export function useOwnListingCounts(): UseQueryResult<ListingCounts> {
  return useScreenQuery({
    queryKey: [...listingKeys.own, 'counts'],
    queryFn: () => callEndpoint(listingEndpoints.countOwnListings),
  });
}

async function cacheSavedListing(listing: Listing): Promise<Listing> {
  queryClient.setQueryData(listingKeys.detail(listing.id), listing);
  await queryClient.invalidateQueries({ queryKey: listingKeys.own });
  return listing;
}

export async function createListing(body: NewListing): Promise<Listing> {
  return cacheSavedListing(await callEndpoint(listingEndpoints.createListing, { body }));
}

export async function updateListing(listingId: string, body: ListingChanges): Promise<Listing> {
  return cacheSavedListing(
    await callEndpoint(listingEndpoints.updateListing, { params: { id: listingId }, body }),
  );
}
