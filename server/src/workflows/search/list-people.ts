import { idSchema, type Page } from '@semestay/contract/core';
import type { PeopleQuery, PersonCard } from '@semestay/contract/discovery';
import { z } from 'zod';
import type { Context } from '../../context';
import { buildPage, decodeCursor } from '../../database/paging';
import { serializePage, type JsonText } from '../../json-text';
import { selectPeoplePage, type PeopleSortKey } from '../../queries/people';
import { serializePersonCard } from '../people/public-profiles';
import { resolveCity } from '../places/resolve-city';

const sortKeySchema = z.tuple([z.int32(), idSchema]);
const MIN_SORT_KEY: PeopleSortKey = [0, '00000000-0000-0000-0000-000000000000'];

export async function listPeople(
  context: Context,
  userId: string,
  { cursor, limit, ...filters }: PeopleQuery,
): Promise<JsonText<Page<PersonCard>>> {
  const city = filters.city ? await resolveCity(context.database, filters.city) : undefined;
  const rows = await selectPeoplePage(
    context.database,
    userId,
    { ...filters, cityId: city?.id },
    decodeCursor(cursor, sortKeySchema) ?? MIN_SORT_KEY,
    limit + 1,
  );
  return serializePage(
    buildPage(
      rows,
      limit,
      (row) => [row.distance, row.personId],
      (row) => serializePersonCard(context, row),
    ),
  );
}
