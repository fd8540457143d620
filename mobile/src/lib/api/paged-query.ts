import type { Page } from '@semestay/contract/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryClient } from './query-client';
import { useRefetchOnFocus } from './screen-query';

type Cursor = string | undefined;

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** What the cache holds for a paged query, for `setQueryData`. */
export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

export interface PagedQueryOptions<Item> extends Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> {
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>;
}

/** When one observer of a shared query fetches. */
export type FetchPolicy = { enabled?: boolean; staleTime?: number };

function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

interface PagingOptions<Item> {
  queryFn: (context: { pageParam: Cursor }) => Promise<Page<Item>>;
  initialPageParam: Cursor;
  getNextPageParam: (lastPage: Page<Item>) => Cursor | null;
}

function buildPagingOptions<Item>(
  fetchPage: PagedQueryOptions<Item>['fetchPage'],
): PagingOptions<Item> {
  return {
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
}

export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    ...options,
    ...buildPagingOptions(fetchPage),
    select: flattenPages<Item>,
  });
  useRefetchOnFocus(query);
  return query;
}

/** Never rejects. */
export function prefetchPagedQuery<Item>({
  queryKey,
  fetchPage,
}: PagedQueryOptions<Item>): Promise<void> {
  return queryClient.prefetchInfiniteQuery({ queryKey, ...buildPagingOptions(fetchPage) });
}

export function mapPagedItems<Item>(
  data: PagedData<Item>,
  mapItem: (item: Item) => Item,
): PagedData<Item> {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) })),
  };
}

export async function loadNextPage(query: PagedQuery<unknown>): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  // fetchNextPage would cancel a running refetch and leave the earlier pages stale.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage();
}
