import type { UserSummary } from '@semestay/contract/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, Button, Card, Decoration, ErrorNotice, showToast } from '@/components/ui';
import { setBlocked } from '@/lib/api/safety';

export function BlockedUserCard({ user }: { user: UserSummary }): ReactElement {
  const unblock = useMutation({
    mutationFn: () => setBlocked(user.id, false),
    onSuccess: () => showToast(`${user.name} is unblocked.`),
  });
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <View className="max-w-full grow flex-row items-center gap-3">
          <Decoration>
            <Avatar name={user.name} photoUrl={user.photoUrl} />
          </Decoration>
          <AppText className="min-w-0 shrink font-medium">{user.name}</AppText>
        </View>
        <Button
          label="Unblock"
          aria-label={`Unblock ${user.name}`}
          variant="outline"
          size="small"
          isLoading={unblock.isPending}
          onPress={unblock.mutate}
        />
      </View>
      <ErrorNotice error={unblock.error} />
    </Card>
  );
}
