import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, type IconName } from '@/components/ui';
import { formatClockTime } from '@/lib/format-message-time';
import type { ColorName } from '@/theme/tokens';
import type { ChatRow, DeliveryStatus } from './chat-rows';

const statusMarks: Record<DeliveryStatus, { label: string; icon: IconName }> = {
  queued: { label: 'Queued', icon: 'time-outline' },
  refused: { label: 'Not sent', icon: 'alert-circle' },
  sent: { label: 'Sent', icon: 'checkmark' },
  read: { label: 'Read', icon: 'checkmark-done' },
};

/** A message's time, and its delivery mark if it is the user's own. */
export function MessageMeta({ row, color }: { row: ChatRow; color: ColorName }): ReactElement {
  const mark = row.status && statusMarks[row.status];
  const parts = [row.sentAt && formatClockTime(row.sentAt), mark?.label];

  return (
    <View className="flex-row items-center gap-1 self-end">
      <AppText variant="caption" color={color} className="shrink">
        {parts.filter(Boolean).join(' · ')}
      </AppText>
      {mark && <Icon name={mark.icon} size={14} color={color} />}
    </View>
  );
}
