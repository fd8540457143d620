import type { Context } from '../../context';
import { selectHousemateFit } from '../../queries/listing-cards';

/** The viewer's compatibility with the people who will live at the listing, as one score. */
export async function getHousemateFit(
  context: Context,
  viewerId: string,
  listingId: string,
): Promise<number | null> {
  return (await selectHousemateFit(context.database, viewerId, listingId)).housemateFit;
}
