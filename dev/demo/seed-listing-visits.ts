import { storeListingVisits } from '../../server/src/workflows/listings/visit-buffer';
import type { DemoState } from './demo-state';
import { readListingRows } from './read-demo-csv';

export async function seedListingVisits({ context, users, listings }: DemoState): Promise<void> {
  const rows = readListingRows();
  rows.forEach(({ title, provider }, index) => {
    const listingId = listings.getId(title);
    const viewers = rows.slice(0, 30 - (index % 7) * 3).filter((row) => row.provider !== provider);
    for (const viewer of viewers) {
      context.visitBuffer.recordView({ listingId, userId: users.getId(viewer.provider) });
      context.visitBuffer.recordLinkVisit(listingId);
    }
  });
  await storeListingVisits(context);
}
