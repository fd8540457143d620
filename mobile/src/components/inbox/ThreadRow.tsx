import { getDisplayName, type InboxThread } from '@semestay/contract/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, CountBadge, Decoration, Icon, SpringPressable } from '@/components/ui';
import { useServerNow } from '@/lib/api/server-info';
import { formatRecentTime } from '@/lib/format-message-time';
import { chatDrafts } from '@/store/chat-drafts';
import { useQueuedMessages } from '@/store/outbox';
import { useUserId } from '@/store/session';
import { useIsLargeText } from '@/theme/useFontScale';
import { buildThreadPreview } from './thread-preview';

function describeSubject({ listingId, listingTitle }: InboxThread): string {
  if (!listingId) return 'Roommate match';
  return listingTitle || 'Listing removed';
}

export function ThreadRow({ thread }: { thread: InboxThread }): ReactElement {
  const { counterpart, unreadCount } = thread;
  const userId = useUserId();
  const now = useServerNow();
  const queuedMessages = useQueuedMessages(thread.id);
  const preview = buildThreadPreview(thread, {
    userId,
    queuedMessage: queuedMessages.at(-1),
    draft: chatDrafts.useDraft(thread.id),
    clockOffsetMs: now.getTime() - Date.now(),
  });
  const isLargeText = useIsLargeText();
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? 'foreground' : 'muted';

  return (
    <SpringPressable
      onPress={() => router.navigate(`/chat/${thread.id}`)}
      className="flex-row gap-3"
    >
      <Decoration>
        <Avatar name={counterpart.name} photoUrl={counterpart.photoUrl} size="large" />
      </Decoration>
      <View className="flex-1 gap-1 border-b border-hairline pb-3">
        <View className={isLargeText ? undefined : 'flex-row items-center justify-between gap-2'}>
          <AppText numberOfLines={isLargeText ? 2 : 1} className="shrink font-bold">
            {getDisplayName(counterpart.name)}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'accent' : 'muted'} className="shrink-0">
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
            color={preview.isRefused ? 'bad' : previewColor}
            numberOfLines={isLargeText ? 2 : 1}
            className={isUnread ? 'flex-1' : 'flex-1 font-regular'}
          >
            {preview.text}
          </AppText>
          {queuedMessages.some((item) => item.refusalMessage) && (
            <View role="img" aria-label="Has an unsent message">
              <Icon name="alert-circle" size={18} color="bad" />
            </View>
          )}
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
