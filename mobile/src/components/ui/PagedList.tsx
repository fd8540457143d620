import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { loadNextPage, type PagedQuery } from '@/lib/api/paged-query';
import { scrollRegionProps } from '@/lib/browser';
import { gutter } from '@/theme/tokens';
import { useBottomInset } from './bottom-inset';
import { Button } from './Button';
import { QueryState } from './QueryState';
import { ScrollBody } from './ScreenBody';
import { Spinner } from './Spinner';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  /** An EmptyState. */
  empty: ReactElement;
  skeleton?: ReactElement;
  /** Scrolls with the list, and also shows above `empty`. */
  header?: ReactElement;
  /** Follows the last item of the last page. */
  footer?: ReactElement;
  /** The space between items, in points. */
  gap?: number;
  /** What a pull refreshes. The default is `query` alone. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen body: an endless list with gutters, pull to refresh and every query state. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  empty,
  skeleton,
  header,
  footer,
  gap = 12,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  const listFooter = (
    <View>
      {!query.hasNextPage && footer}
      {query.isFetchingNextPage && <Spinner />}
      {query.isFetchNextPageError && !query.isFetching && (
        <Button
          label="Retry loading more"
          variant="soft"
          size="small"
          onPress={() => loadNextPage(query)}
        />
      )}
    </View>
  );

  return (
    <QueryState query={query} skeleton={skeleton}>
      {(items) =>
        items.length === 0 ? (
          <ScrollBody onRefresh={onRefresh}>
            {header}
            {empty}
          </ScrollBody>
        ) : (
          <View className="flex-1">
            <FlashList
              {...scrollRegionProps}
              data={items}
              keyExtractor={getKey}
              renderItem={({ item, index }) => (
                <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
              )}
              ListHeaderComponent={header && <View className="gap-4 pb-4">{header}</View>}
              ListFooterComponent={listFooter}
              onEndReached={() => loadNextPage(query)}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              // New items arrive at the top and must come into view.
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={{ padding: gutter, paddingBottom: bottomInset + gutter }}
            />
          </View>
        )
      }
    </QueryState>
  );
}
