import {
  getDisplayName,
  getMessageKind,
  getMessagePreview,
  type InboxThread,
} from '@semestay/contract/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, CountBadge, Icon, SpringPressable } from '@/components/ui';
import { useServerNow } from '@/lib/api/server-info';
import { formatRecentTime } from '@/lib/format-message-time';
import { useQueuedMessages, type QueuedMessage } from '@/store/outbox';
import { useUserId } from '@/store/session';

function describeLastMessage({ lastMessage }: InboxThread, userId: string | null): string {
  if (!lastMessage) return 'No messages yet. Say hello!';
  const isOwn = lastMessage.senderId === userId && lastMessage.kind !== 'booking';
  const [firstLine] = getMessagePreview(lastMessage).split('\n');
  return `${isOwn ? 'You: ' : ''}${firstLine}`;
}

function describeQueuedMessage({ message, refusalMessage }: QueuedMessage): string {
  const kind = getMessageKind(message.photoUrl, message.listingId);
  const preview = getMessagePreview({ kind, body: message.body ?? '' });
  return `${refusalMessage ? 'Not sent' : 'Queued'}: ${preview}`;
}

function describeSubject({ listingId, listingTitle }: InboxThread): string {
  if (!listingId) return 'Roommate match';
  return listingTitle || 'Listing removed';
}

export function ThreadRow({ thread }: { thread: InboxThread }): ReactElement {
  const { counterpart, unreadCount } = thread;
  const userId = useUserId();
  const now = useServerNow();
  const queuedMessage = useQueuedMessages(thread.id).at(-1);
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? 'foreground' : 'muted';

  return (
    <SpringPressable
      onPress={() => router.navigate(`/chat/${thread.id}`)}
      className="flex-row gap-3"
    >
      <Avatar name={counterpart.name} photoUrl={counterpart.photoUrl} size="large" />
      <View className="flex-1 gap-1 border-b border-hairline pb-3">
        <View className="flex-row items-center gap-2">
          <AppText numberOfLines={1} className="flex-1 font-bold">
            {getDisplayName(counterpart.name)}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'accent' : 'muted'}>
            {formatRecentTime(thread.lastMessageAt, now)}
          </AppText>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon
            name={thread.listingId ? 'home-outline' : 'people-outline'}
            size={14}
            color="muted"
          />
          <AppText variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {describeSubject(thread)}
          </AppText>
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <AppText
            variant="label"
            color={queuedMessage?.refusalMessage ? 'bad' : previewColor}
            numberOfLines={1}
            className={isUnread ? 'flex-1' : 'flex-1 font-regular'}
          >
            {queuedMessage
              ? describeQueuedMessage(queuedMessage)
              : describeLastMessage(thread, userId)}
          </AppText>
          {isUnread && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </SpringPressable>
  );
}
