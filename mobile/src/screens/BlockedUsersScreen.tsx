import type { ReactElement } from 'react';
import { BlockedUserCard } from '@/components/safety/BlockedUserCard';
import { AppText, EmptyState, Screen, SkeletonRows } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useBlockedUsers } from '@/lib/api/safety';

export function BlockedUsersScreen(): ReactElement {
  const query = useBlockedUsers();
  return (
    <Screen title="Blocked people" backHref="/profile">
      <PagedList
        query={query}
        header={
          query.data?.length ? (
            <AppText color="muted">
              People you block can’t find you, message you or request your places.
            </AppText>
          ) : undefined
        }
        getKey={(user) => user.id}
        renderItem={(user) => <BlockedUserCard user={user} />}
        skeleton={<SkeletonRows count={3} />}
        empty={
          <EmptyState
            illustration="shield"
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on their profile, their listing or your chat."
          />
        }
      />
    </Screen>
  );
}
