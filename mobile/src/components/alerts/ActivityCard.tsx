import type { ActivityItem } from '@semestay/contract/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Decoration, IconTile } from '@/components/ui';
import { useServerNow } from '@/lib/api/server-info';
import { formatRecentTime } from '@/lib/format-message-time';
import { categoryStyles } from './alert-categories';

export function ActivityCard({ item }: { item: ActivityItem }): ReactElement {
  const { icon, tone } = categoryStyles[item.category];
  const time = formatRecentTime(item.createdAt, useServerNow());

  return (
    <Card onPress={() => router.navigate(item.path)} className="flex-row">
      <Decoration>
        <IconTile icon={icon} tone={tone} />
      </Decoration>
      <View className="flex-1 gap-1">
        <AppText className="font-bold">{item.title}</AppText>
        <AppText variant="label" color="muted" numberOfLines={10} className="font-regular">
          {item.body}
        </AppText>
        <AppText variant="caption" color={item.isRead ? 'muted' : 'accent'} className="mt-1">
          {item.isRead ? time : `New · ${time}`}
        </AppText>
      </View>
      {!item.isRead && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-accent" />}
    </Card>
  );
}
