import {
  discoveryEndpoints,
  type SavedSearch,
  type SavedSearchFilters,
  type SearchDigestSettings,
} from '@semestay/contract/discovery';
import { type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './client';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

const savedSearchesKey = ['saved-searches'] as const;
const digestSettingsKey = ['search-digest'] as const;

export function useSavedSearches(): PagedQuery<SavedSearch> {
  return usePagedQuery({
    queryKey: savedSearchesKey,
    fetchPage: (cursor) =>
      callEndpoint(discoveryEndpoints.listSavedSearches, { query: { cursor } }),
  });
}

export async function createSavedSearch(filters: SavedSearchFilters): Promise<void> {
  await callEndpoint(discoveryEndpoints.createSavedSearch, { body: filters });
  await queryClient.invalidateQueries({ queryKey: savedSearchesKey });
}

export async function deleteSavedSearch(id: string): Promise<void> {
  await callEndpoint(discoveryEndpoints.deleteSavedSearch, { params: { id } });
  await queryClient.invalidateQueries({ queryKey: savedSearchesKey });
}

export function useDigestSettings(): UseQueryResult<SearchDigestSettings> {
  return useScreenQuery({
    queryKey: digestSettingsKey,
    queryFn: () => callEndpoint(discoveryEndpoints.getSearchDigestSettings),
  });
}

export async function updateDigestSettings(body: SearchDigestSettings): Promise<void> {
  const settings = await callEndpoint(discoveryEndpoints.setSearchDigestSettings, { body });
  queryClient.setQueryData(digestSettingsKey, settings);
}
