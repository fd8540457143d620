import type { UserSummary } from '@semestay/contract/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Avatar, Button, Card, ErrorNotice, ListRow, showToast } from '@/components/ui';
import { setBlocked } from '@/lib/api/safety';

export function BlockedUserCard({ user }: { user: UserSummary }): ReactElement {
  const unblock = useMutation({
    mutationFn: () => setBlocked(user.id, false),
    onSuccess: () => showToast(`${user.name} is unblocked.`),
  });
  return (
    <Card className="gap-0 py-1">
      <ListRow
        leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
        label={user.name}
        trailing={
          <Button
            label="Unblock"
            aria-label={`Unblock ${user.name}`}
            variant="outline"
            size="small"
            isLoading={unblock.isPending}
            onPress={() => unblock.mutate()}
          />
        }
      />
      <ErrorNotice error={unblock.error} />
    </Card>
  );
}
