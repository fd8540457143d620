import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import { addLinkVisits, insertListingViewers, type ListingView } from '../../queries/listing-stats';

/** Collects visits in memory, so that a read waits for no write. A crash loses the last seconds. */
export class VisitBuffer {
  #views = new Map<string, ListingView>();
  #linkVisitCounts = new Map<string, number>();

  recordView(view: ListingView): void {
    this.#views.set(view.listingId + view.userId, view);
  }

  recordLinkVisit(listingId: string): void {
    this.#linkVisitCounts.set(listingId, (this.#linkVisitCounts.get(listingId) ?? 0) + 1);
  }

  async flushVisits(database: Queryable): Promise<void> {
    const [views, linkVisitCounts] = [this.#views, this.#linkVisitCounts];
    this.#views = new Map();
    this.#linkVisitCounts = new Map();
    if (views.size > 0) await insertListingViewers(database, [...views.values()]);
    if (linkVisitCounts.size > 0) await addLinkVisits(database, linkVisitCounts);
  }
}

export function storeListingVisits({ visitBuffer, database }: Context): Promise<void> {
  return visitBuffer.flushVisits(database);
}
