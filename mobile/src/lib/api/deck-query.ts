import type { Page } from '@semestay/contract/core';
import type { QueryKey } from '@tanstack/react-query';
import { listSettledSwipeIds, removeSwipedIds, useSwipesStore } from '@/store/swipes';
import { usePagedQuery, type PagedData, type PagedQuery } from './paged-query';
import { queryClient } from './query-client';

export interface DeckItem {
  id: string;
}

export interface DeckQuery<Card> {
  query: PagedQuery<Card>;
  loadMoreCards: () => void;
}

/** For counts, which every swipe changes. */
export const uncachedOptions = { gcTime: 0, meta: { persist: false } };

/** Shrinks the cached deck to one page of unswiped cards, so that it stays cheap to persist. */
function compactCachedDeck(queryKey: QueryKey): void {
  const { swipedIds } = useSwipesStore.getState();
  queryClient.setQueryData<PagedData<DeckItem>>(queryKey, (data) => {
    if (!data) return undefined;
    const items = data.pages
      .flatMap((page) => page.items)
      .filter(({ id }) => !swipedIds.includes(id));
    const nextCursor = data.pages.at(-1)?.nextCursor ?? null;
    return { pages: [{ items, nextCursor }], pageParams: [undefined] };
  });
}

export function useDeckQuery<Card extends DeckItem>(
  rootKey: QueryKey,
  filters: object,
  fetchPage: (cursor: string | undefined) => Promise<Page<Card>>,
): DeckQuery<Card> {
  const queryKey = [...rootKey, filters];
  const query = usePagedQuery({
    queryKey,
    // It compares cards by index, so it would copy every card that a compaction has moved.
    structuralSharing: false,
    async fetchPage(cursor) {
      const settledIds = await listSettledSwipeIds();
      const page = await fetchPage(cursor);
      // The server returns a card whose swipe it has answered only if that swipe was taken back.
      removeSwipedIds(page.items.map(({ id }) => id).filter((id) => settledIds.includes(id)));
      queryClient.removeQueries({ queryKey: rootKey, type: 'inactive' });
      return page;
    },
  });

  function loadMoreCards(): void {
    compactCachedDeck(queryKey);
    void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadMoreCards };
}
