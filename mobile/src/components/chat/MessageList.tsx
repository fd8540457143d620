import type { Message } from '@semestay/contract/chat';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button, Spinner } from '@/components/ui';
import { loadNextPage, type PagedQuery } from '@/lib/api/paged-query';
import type { ChatRow } from './chat-rows';
import { MessageOptionsSheet } from './MessageOptionsSheet';
import { MessageRow } from './MessageRow';

/** A new message scrolls into view only when the list is within this many points of its end. */
const scrollAnchoring = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps {
  /** Newest first. */
  rows: ChatRow[];
  history: PagedQuery<Message>;
}

function EarlierMessagesState({ history }: Pick<MessageListProps, 'history'>): ReactElement | null {
  if (!history.hasNextPage || history.isPaused) return null;
  const hasFailed = history.isError && !history.isFetching;
  return (
    <View className="items-center p-4">
      {hasFailed ? (
        <Button
          label="Retry loading earlier messages"
          variant="soft"
          size="small"
          onPress={history.fetchNextPage}
        />
      ) : (
        history.isFetchingNextPage && <Spinner />
      )}
    </View>
  );
}

export function MessageList({ rows, history }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [options, setOptions] = useState<{ row: ChatRow; isOpen: boolean }>();
  const showOptions = useCallback((row: ChatRow) => setOptions({ row, isOpen: true }), []);

  const newestQueuedId = rows[0]?.queuedMessage?.id;
  useEffect(() => {
    if (newestQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestQueuedId]);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={(row) => row.rowKey}
        renderItem={({ item }) => <MessageRow {...item} onShowOptions={showOptions} />}
        initialNumToRender={15}
        onEndReached={() => loadNextPage(history)}
        ListFooterComponent={<EarlierMessagesState history={history} />}
        maintainVisibleContentPosition={scrollAnchoring}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerClassName="py-2"
      />
      {options && (
        <MessageOptionsSheet
          key={options.row.rowKey}
          {...options}
          onClose={() => setOptions({ ...options, isOpen: false })}
        />
      )}
    </>
  );
}
