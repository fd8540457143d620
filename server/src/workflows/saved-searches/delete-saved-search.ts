import type { Context } from '../../context';
import { deleteSavedSearchRow } from '../../queries/saved-searches';
import { requireFound } from '../../refusal-error';

export async function deleteSavedSearch(
  context: Context,
  userId: string,
  savedSearchId: string,
): Promise<void> {
  requireFound(await deleteSavedSearchRow(context.database, userId, savedSearchId));
}
