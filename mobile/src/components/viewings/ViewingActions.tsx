import type { Viewing } from '@semestay/contract/viewings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ConfirmSheet } from '@/components/ui';
import { cancelViewing } from '@/lib/api/viewings';
import type { Counterpart } from './viewing-times';

export interface ViewingProps {
  viewing: Viewing;
  counterpart: Counterpart;
}

export function ViewingActions({ viewing, counterpart }: ViewingProps): ReactElement {
  const { id, threadId, startsAt } = viewing;
  const [isCancelling, setIsCancelling] = useState(false);

  async function confirmCancellation(): Promise<void> {
    await cancelViewing(id);
    router.dismissTo(`/chat/${threadId}`);
  }

  return (
    <View className="gap-1">
      {!startsAt && (
        <Button
          label="Propose other times"
          variant="outline"
          size="small"
          onPress={() => router.navigate(`/viewing/${threadId}/propose`)}
        />
      )}
      <Button
        label="Cancel viewing"
        variant="ghost"
        tone="bad"
        size="small"
        onPress={() => setIsCancelling(true)}
      />
      <ConfirmSheet
        isOpen={isCancelling}
        onClose={() => setIsCancelling(false)}
        title="Cancel this viewing?"
        message={`We’ll tell ${counterpart.name}. Either of you can propose new times.`}
        confirmLabel="Cancel viewing"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={confirmCancellation}
      />
    </View>
  );
}
