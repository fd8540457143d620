import type { DeckCount, ListingFilters, PeopleFilters } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { listPassedListingIds } from '../../queries/deck';
import { listPassedPersonIds } from '../../queries/people';
import { retractPasses } from '../../queries/swipes';
import { COUNT_LIMIT, toDeckCount } from './deck';
import { resolvePeopleSearch } from './list-people';
import { resolveListingSearch } from './resolve-listing-search';

export async function countPassedListings(
  context: Context,
  userId: string,
  filters: ListingFilters,
): Promise<DeckCount> {
  const search = await resolveListingSearch(context, userId, filters);
  return toDeckCount((await listPassedListingIds(context.database, search, COUNT_LIMIT)).length);
}

export async function restorePassedListings(
  context: Context,
  userId: string,
  filters: ListingFilters,
): Promise<void> {
  const search = await resolveListingSearch(context, userId, filters);
  const listingIds = await listPassedListingIds(context.database, search);
  await retractPasses(context.database, userId, listingIds);
}

export async function countPassedPeople(
  context: Context,
  userId: string,
  filters: PeopleFilters,
): Promise<DeckCount> {
  const search = await resolvePeopleSearch(context, userId, filters);
  return toDeckCount((await listPassedPersonIds(context.database, search, COUNT_LIMIT)).length);
}

export async function restorePassedPeople(
  context: Context,
  userId: string,
  filters: PeopleFilters,
): Promise<void> {
  const search = await resolvePeopleSearch(context, userId, filters);
  const personIds = await listPassedPersonIds(context.database, search);
  await retractPasses(context.database, userId, personIds);
}
