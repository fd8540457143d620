import { computeHousemateFit } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { selectHousemates, type HousematesRow } from '../../queries/listing-cards';

export function toHousemateFit(
  viewerId: string,
  { housemates, viewerQuiz }: HousematesRow,
): number | null {
  if (!housemates || !viewerQuiz) return null;
  const quizzes = housemates.filter(({ id }) => id !== viewerId).map(({ quiz }) => quiz);
  return computeHousemateFit(viewerQuiz, quizzes);
}

/** The viewer's compatibility with the people who will live at the listing, as one score. */
export async function getHousemateFit(
  context: Context,
  viewerId: string,
  listingId: string,
): Promise<number | null> {
  const row = await selectHousemates(context.database, viewerId, listingId);
  return row ? toHousemateFit(viewerId, row) : null;
}
