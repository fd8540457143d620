import type { Neighborhood, Place, Position } from '@semestay/contract/listings';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useListingFilters } from '@/store/deck-filters';
import { callEndpoint } from './client';

const SUGGESTION_COUNT = 10;
const NEIGHBORHOOD_SUGGESTION_COUNT = 4;
const SUGGESTION_CACHE_MS = 60_000;

/** Places near the city of the current search rank higher. */
export function usePlaceSearch(q: string, hasCampuses: boolean): UseQueryResult<Place[]> {
  const { city } = useListingFilters();
  return useQuery({
    queryKey: ['places', city, q],
    async queryFn() {
      const query = { q, city, limit: SUGGESTION_COUNT };
      return (await callEndpoint('GET /places', { query })).items;
    },
    select: (places) => places.filter((place) => hasCampuses || place.kind !== 'campus'),
    placeholderData: keepPreviousData,
    staleTime: SUGGESTION_CACHE_MS,
    gcTime: SUGGESTION_CACHE_MS,
    meta: { persist: false },
  });
}

export function useNeighborhoods(city: string, q: string): UseQueryResult<Neighborhood[]> {
  return useQuery({
    queryKey: ['neighborhoods', city, q],
    async queryFn() {
      const query = { city, q, limit: NEIGHBORHOOD_SUGGESTION_COUNT };
      return (await callEndpoint('GET /places/neighborhoods', { query })).items;
    },
    enabled: city !== '' && q !== '',
    placeholderData: keepPreviousData,
    staleTime: SUGGESTION_CACHE_MS,
    gcTime: SUGGESTION_CACHE_MS,
    meta: { persist: false },
  });
}

export function useCityCenter(city: string): UseQueryResult<Position | undefined> {
  return useQuery({
    queryKey: ['city-center', city],
    queryFn: () => callEndpoint('GET /places', { query: { q: city, kind: 'city' } }),
    select: (page) => page.items.find((place) => place.label === city),
    enabled: city !== '',
    staleTime: 'static',
    meta: { persist: false },
  });
}

export function fetchNearestCity(position: Position): Promise<Place> {
  return callEndpoint('GET /places/nearest', { query: position });
}
