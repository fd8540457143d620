import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, ConfirmSheet } from '@/components/ui';
import { useAnnouncement } from '@/lib/announce';
import { enqueueAction, removeOutboxItem, type QueuedMessage } from '@/store/outbox';

interface RefusedMessageActionsProps {
  item: QueuedMessage;
  canResend: boolean;
}

export function RefusedMessageActions({
  item,
  canResend,
}: RefusedMessageActionsProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(`Not sent. ${item.refusalMessage}`);

  function resendMessage(): void {
    enqueueAction({ kind: 'message', message: item.message });
    removeOutboxItem(item.id);
  }

  return (
    <View className="max-w-[85%] items-end">
      <AppText role="alert" variant="caption" color="bad" className="text-right">
        {item.refusalMessage}
      </AppText>
      <View className="flex-row flex-wrap justify-end">
        <Button
          label="Delete"
          variant="ghost"
          tone="neutral"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
        {canResend && (
          <Button label="Try again" variant="ghost" size="small" onPress={resendMessage} />
        )}
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this message?"
        message="It was never sent, so nobody else has seen it."
        confirmLabel="Delete message"
        isDestructive
        onConfirm={() => removeOutboxItem(item.id)}
      />
    </View>
  );
}
