import type { Message, Thread } from '@semestay/contract/chat';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { Button, Spinner } from '@/components/ui';
import { loadNextPage, type PagedQuery } from '@/lib/api/paged-query';
import type { ChatRow } from './chat-rows';
import { formatNewMessageCount } from './format-new-message-count';
import { MessageOptionsSheet } from './MessageOptionsSheet';
import { MessageRow } from './MessageRow';
import { useReadMarks } from './useReadMarks';

/** A new message scrolls into view only when the list is within this many points of its end. */
const END_THRESHOLD = 80;
const scrollAnchoring = { minIndexForVisible: 0, autoscrollToTopThreshold: END_THRESHOLD };

interface MessageListProps {
  /** Newest first. */
  rows: ChatRow[];
  history: PagedQuery<Message>;
  thread: Thread;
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

export function MessageList({ rows, history, thread }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [options, setOptions] = useState<{ row: ChatRow; isOpen: boolean }>();
  const showOptions = useCallback((row: ChatRow) => setOptions({ row, isOpen: true }), []);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const unreadCount = useReadMarks(history.data ?? [], isAtEnd);

  const newestQueuedId = rows[0]?.queuedMessage?.id;
  useEffect(() => {
    if (newestQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestQueuedId]);

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={(row) => row.rowKey}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            isProvider={thread.isProvider}
            canSend={thread.canSend}
            onShowOptions={showOptions}
          />
        )}
        initialNumToRender={15}
        onEndReached={() => loadNextPage(history)}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.y <= END_THRESHOLD)}
        ListFooterComponent={<EarlierMessagesState history={history} />}
        maintainVisibleContentPosition={scrollAnchoring}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'interactive'}
        contentContainerClassName="py-2"
      />
      {!isAtEnd && unreadCount > 0 && (
        <Button
          label={formatNewMessageCount(unreadCount)}
          icon="arrow-down"
          size="small"
          className="absolute bottom-3 self-center rounded-full"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
      {options && (
        <MessageOptionsSheet
          key={options.row.rowKey}
          {...options}
          onClose={() => setOptions({ ...options, isOpen: false })}
        />
      )}
    </View>
  );
}
