import type { Context } from '../../context';
import { retractListingPasses } from '../../queries/swipes';

export function restorePassedListings(context: Context, userId: string): Promise<void> {
  return retractListingPasses(context.database, userId);
}
