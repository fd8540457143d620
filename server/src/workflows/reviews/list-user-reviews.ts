import type { PageQuery } from '@semestay/contract/core';
import type { ReviewPage } from '@semestay/contract/reviews';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { selectPublishedReviews } from '../../queries/reviews';
import { toReview } from './to-review';

export async function listUserReviews(
  context: Context,
  viewerId: string,
  subjectId: string,
  { cursor, limit }: PageQuery,
): Promise<ReviewPage> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const filter = { subjectId, viewerId, now: context.clock.now() };
  const rows = await selectPublishedReviews(context.database, filter, beforeKey, limit + 1);
  return {
    ...buildPage(
      rows,
      limit,
      (row) => [row.publishedAt, row.id],
      (row) => toReview(context, row),
    ),
    reviewCount: rows[0]?.reviewCount ?? 0,
    averageRating: rows[0]?.averageRating ?? null,
  };
}
