import {
  discoveryRefusals,
  MAX_SAVED_SEARCHES,
  type SavedSearch,
  type SavedSearchFilters,
} from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { countSavedSearches, upsertSavedSearch } from '../../queries/saved-searches';
import { lockSearchDigest } from '../../queries/search-digests';
import { RefusalError } from '../../refusal-error';
import { preventAccountDeletion } from '../account/lock-account';
import { resolveCity } from '../places/resolve-city';

export async function saveSearch(
  context: Context,
  userId: string,
  filters: SavedSearchFilters,
): Promise<SavedSearch> {
  const city = await resolveCity(context.database, filters.city);
  return context.database.runTransaction(async (transaction) => {
    await preventAccountDeletion(transaction, [userId]);
    // The lock keeps simultaneous saves from passing the limit together.
    await lockSearchDigest(transaction, userId);
    const savedSearch = await upsertSavedSearch(transaction, {
      userId,
      cityId: city.id,
      filters: { ...filters, city: city.label },
      now: context.clock.now(),
    });
    if ((await countSavedSearches(transaction, userId)) > MAX_SAVED_SEARCHES) {
      throw new RefusalError(discoveryRefusals.tooManySavedSearches);
    }
    return savedSearch;
  });
}
