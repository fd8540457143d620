import type { Page, PageQuery } from '@semestay/contract/core';
import {
  discoveryRefusals,
  MAX_SAVED_SEARCHES,
  type SavedSearch,
  type SavedSearchFilters,
} from '@semestay/contract/discovery';
import type { Context } from '../../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../../database/paging';
import {
  countSavedSearches,
  deleteSavedSearchRow,
  selectSavedSearches,
  upsertSavedSearch,
} from '../../../queries/saved-searches';
import { lockSearchDigest } from '../../../queries/search-digests';
import { RefusalError, requireFound } from '../../../refusal-error';
import { preventAccountDeletion } from '../../accounts/lock-account';
import { resolveCity } from '../../places/resolve-city';
import { buildSearchArea } from '../search-area';

export async function listSavedSearches(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SavedSearch>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  return buildPage(
    await selectSavedSearches(context.database, userId, beforeKey, limit + 1),
    limit,
    (row) => [row.createdAt, row.id],
    (row) => row,
  );
}

export async function saveSearch(
  context: Context,
  userId: string,
  typedFilters: SavedSearchFilters,
): Promise<SavedSearch> {
  const city = await resolveCity(context.database, typedFilters.city);
  const isAroundNeighborhood = city.neighborhood !== undefined && typedFilters.lat === undefined;
  const filters = {
    ...typedFilters,
    city: city.label,
    ...(isAroundNeighborhood && { ...city.origin, originLabel: city.neighborhood }),
  };
  return context.database.runTransaction(async (transaction) => {
    await preventAccountDeletion(transaction, [userId]);
    // The lock keeps simultaneous saves from passing the limit together.
    await lockSearchDigest(transaction, userId);
    const savedSearch = await upsertSavedSearch(
      transaction,
      {
        userId,
        cityId: city.id,
        filters,
        now: context.clock.now(),
      },
      buildSearchArea(filters, city),
    );
    if ((await countSavedSearches(transaction, userId)) > MAX_SAVED_SEARCHES) {
      throw new RefusalError(discoveryRefusals.tooManySavedSearches);
    }
    return savedSearch;
  });
}

export async function deleteSavedSearch(
  context: Context,
  userId: string,
  savedSearchId: string,
): Promise<void> {
  requireFound(await deleteSavedSearchRow(context.database, userId, savedSearchId));
}
