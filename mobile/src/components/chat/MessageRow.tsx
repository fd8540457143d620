import { isCardKind } from '@semestay/contract/chat';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { useServerNow } from '@/lib/api/server-info';
import { formatDay } from '@/lib/format-message-time';
import { BookingCard } from './BookingCard';
import type { ChatRow } from './chat-rows';
import { MessageBubble } from './MessageBubble';
import { RefusedMessageActions } from './RefusedMessageActions';
import { ScamWarning } from './ScamWarning';

function DaySeparator({ instant }: { instant: string }): ReactElement {
  return (
    <AppText variant="caption" color="muted" className="py-3 text-center font-bold">
      {formatDay(instant, useServerNow())}
    </AppText>
  );
}

interface MessageRowProps extends ChatRow {
  isProvider: boolean;
  canSend: boolean;
  onShowOptions: (row: ChatRow) => void;
}

/** Takes the row's fields as props, so that a new message does not render the others again. */
export const MessageRow = memo(function MessageRow({
  isProvider,
  canSend,
  onShowOptions,
  ...row
}: MessageRowProps): ReactElement {
  const { content, sentAt, status, queuedMessage, isFirstOfDay } = row;
  return (
    <View className="px-4 py-[3px]">
      {isFirstOfDay && sentAt ? <DaySeparator instant={sentAt} /> : null}
      <View role="article" className={`gap-1.5 ${status ? 'items-end' : 'items-start'}`}>
        {isCardKind(content.kind) ? (
          <BookingCard row={row} />
        ) : (
          <MessageBubble row={row} onShowOptions={() => onShowOptions(row)} />
        )}
        {content.safetyNotice && (
          <ScamWarning
            notice={content.safetyNotice}
            messageId={content.id}
            isProvider={isProvider}
          />
        )}
        {queuedMessage && status === 'refused' && (
          <RefusedMessageActions item={queuedMessage} canResend={canSend} />
        )}
      </View>
    </View>
  );
});
