import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChatHeading } from '@/components/chat/ChatHeading';
import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { Conversation } from '@/components/chat/Conversation';
import { SafetyMenuButton } from '@/components/safety/SafetyMenuButton';
import { QueryState, Screen } from '@/components/ui';
import { useMessages } from '@/lib/api/messages';
import { useThread } from '@/lib/api/threads';

export function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const threadQuery = useThread(id);
  const history = useMessages(id);
  const { data: thread } = threadQuery;

  return (
    <Screen
      title={thread?.counterpart.name || 'Chat'}
      backHref="/inbox"
      headerCenter={thread && <ChatHeading thread={thread} />}
      headerRight={thread && <SafetyMenuButton person={thread.counterpart} />}
    >
      <QueryState query={threadQuery} skeleton={<ChatSkeleton />}>
        {(loadedThread) => <Conversation key={id} thread={loadedThread} history={history} />}
      </QueryState>
    </Screen>
  );
}
