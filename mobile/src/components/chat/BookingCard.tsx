import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingNextAction } from '@/components/booking/BookingNextAction';
import { AppText, Button, Card, IconTile } from '@/components/ui';
import { formatClockTime } from '@/lib/format-message-time';
import type { ChatRow } from './chat-rows';

export function BookingCard({ row }: { row: ChatRow }): ReactElement {
  const { content, sentAt, isLatestCard } = row;
  const { bookingId } = content;
  const [title, ...detailLines] = content.body.split('\n');

  return (
    <Card className="my-1 w-full max-w-[400px] self-center">
      <View className="flex-row gap-3">
        <IconTile icon="calendar" tone={isLatestCard ? 'accent' : 'neutral'} />
        <View className="flex-1 gap-0.5">
          <AppText className="font-bold">{title}</AppText>
          {detailLines.length > 0 && (
            <AppText variant="label" color="muted" className="font-regular">
              {detailLines.join('\n')}
            </AppText>
          )}
          <AppText variant="caption" color="muted">
            {sentAt && formatClockTime(sentAt)}
          </AppText>
        </View>
      </View>
      {isLatestCard && bookingId ? (
        <View className="gap-2">
          <BookingNextAction bookingId={bookingId} />
          <Button
            label="View booking"
            variant="soft"
            tone="neutral"
            size="small"
            onPress={() => router.navigate(`/booking/${bookingId}`)}
          />
        </View>
      ) : null}
    </Card>
  );
}
