import type { Message, Thread } from '@semestay/contract/chat';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionBar, EmptyState, FixedBody, Notice, QueryState } from '@/components/ui';
import type { PagedQuery } from '@/lib/api/paged-query';
import { useQueuedMessages } from '@/store/outbox';
import { useUserId } from '@/store/session';
import { buildChatRows } from './chat-rows';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PinnedBookingAction } from './PinnedBookingAction';
import { PinnedStrips } from './PinnedStrips';
import { ThreadStrip } from './ThreadStrip';

/** A booking card among this many newest rows counts as in view. */
const RECENT_ROW_COUNT = 4;

interface ConversationProps {
  thread: Thread;
  history: PagedQuery<Message>;
}

function EmptyConversation({ thread }: { thread: Thread }): ReactElement {
  const topic = thread.listingId ? 'the room, the dates or a viewing' : 'budget, dates or habits';
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        illustration="chat"
        title="No messages yet"
        message={thread.canSend ? `Say hello, or ask about ${topic}.` : undefined}
      />
    </ScrollView>
  );
}

export function Conversation({ thread, history }: ConversationProps): ReactElement {
  const messages = history.data ?? [];
  const rows = buildChatRows(messages, useQueuedMessages(thread.id), useUserId());
  const isCardInView = rows.slice(0, RECENT_ROW_COUNT).some((row) => row.isLatestCard);

  // Queued messages show offline even when the history was never loaded.
  const hasRowsToShow = history.data || (history.isPaused && rows.length > 0);

  return (
    <FixedBody>
      <PinnedStrips>
        <ThreadStrip thread={thread} />
        {thread.bookingId && history.data && !isCardInView ? (
          <PinnedBookingAction bookingId={thread.bookingId} />
        ) : null}
      </PinnedStrips>
      <QueryState
        query={{ ...history, data: hasRowsToShow ? rows : undefined }}
        skeleton={<ChatSkeleton />}
      >
        {() =>
          rows.length > 0 ? (
            <MessageList rows={rows} history={history} thread={thread} />
          ) : (
            <EmptyConversation thread={thread} />
          )
        }
      </QueryState>
      {thread.canSend ? (
        <Composer threadId={thread.id} />
      ) : (
        <ActionBar>
          <Notice
            tone="neutral"
            icon="lock-closed"
            message="This chat is closed to new messages."
          />
        </ActionBar>
      )}
    </FixedBody>
  );
}
