import { idSchema, type Page } from '@semestay/contract/core';
import {
  skipPastDays,
  type PeopleFilters,
  type PeopleQuery,
  type PersonCard,
} from '@semestay/contract/discovery';
import { z } from 'zod';
import type { Context } from '../../context';
import { buildPage, decodeCursor } from '../../database/paging';
import { listScoredPeople, listUnscoredPeople, type PeopleSearch } from '../../queries/people';
import { toPersonCard } from '../people/public-profiles';
import { getSearchToday } from './resolve-listing-search';
import { buildSearchArea, resolveSearchedCity } from './search-area';

const sortKeySchema = z.tuple([z.number().nullable(), idSchema]);
const MIN_ID = '00000000-0000-0000-0000-000000000000';

export async function resolvePeopleSearch(
  context: Context,
  viewerId: string,
  filters: PeopleFilters,
): Promise<PeopleSearch> {
  const city = await resolveSearchedCity(context, filters);
  return {
    viewerId,
    ...skipPastDays(filters, getSearchToday(context.clock.now(), city)),
    ...buildSearchArea(filters, city),
    // A person names a whole city, which every radius around a place in that city reaches.
    cityId: city?.id,
  };
}

/** Best score first, and then the people without a score. */
export async function listPeople(
  context: Context,
  userId: string,
  { cursor, limit, ...filters }: PeopleQuery,
): Promise<Page<PersonCard>> {
  const { database } = context;
  const search = await resolvePeopleSearch(context, userId, filters);
  const [quizDistance, id] = decodeCursor(cursor, sortKeySchema) ?? [-1, MIN_ID];
  const rowLimit = limit + 1;

  const isAfterScored = quizDistance === null;
  const rows = isAfterScored
    ? []
    : await listScoredPeople(database, search, quizDistance, rowLimit);
  if (rows.length < rowLimit) {
    const afterId = isAfterScored ? id : MIN_ID;
    rows.push(...(await listUnscoredPeople(database, search, afterId, rowLimit - rows.length)));
  }
  return buildPage(
    rows,
    limit,
    (row) => [row.quizDistance, row.id],
    (row) => toPersonCard(context, row),
  );
}
