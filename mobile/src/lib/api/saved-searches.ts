import type {
  SavedSearch,
  SavedSearchFilters,
  SearchDigestSettings,
} from '@semestay/contract/discovery';
import { type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from './client';
import { rethrowUnlessDeleted } from './errors';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { useScreenQuery } from './screen-query';

const savedSearchesKey = ['saved-searches'] as const;
const digestSettingsKey = ['search-digest'] as const;

export function useSavedSearches(): PagedQuery<SavedSearch> {
  return usePagedQuery({
    queryKey: savedSearchesKey,
    fetchPage: (cursor) => callEndpoint('GET /saved-searches', { query: { cursor } }),
  });
}

export async function createSavedSearch(filters: SavedSearchFilters): Promise<void> {
  await callEndpoint('POST /saved-searches', { body: filters });
  await queryClient.invalidateQueries({ queryKey: savedSearchesKey });
}

export async function deleteSavedSearch(id: string): Promise<void> {
  await callEndpoint('DELETE /saved-searches/:id', { params: { id } }).catch(rethrowUnlessDeleted);
  await queryClient.invalidateQueries({ queryKey: savedSearchesKey });
}

export function useDigestSettings(): UseQueryResult<SearchDigestSettings> {
  return useScreenQuery({
    queryKey: digestSettingsKey,
    queryFn: () => callEndpoint('GET /me/search-digest'),
  });
}

export async function updateDigestSettings(body: SearchDigestSettings): Promise<void> {
  const settings = await callEndpoint('PUT /me/search-digest', { body });
  queryClient.setQueryData(digestSettingsKey, settings);
}
