import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EmptyDeckBody } from '@/components/deck/EmptyDeckBody';
import { formatDeckCount } from '@/components/discovery/deck-count-wording';
import { countPeopleFilters } from '@/components/filters/filter-wording';
import { Button, EmptyState, showErrorToast } from '@/components/ui';
import { refreshPeople, restorePassedPeople, usePassedPeopleCount } from '@/lib/api/people';
import { setPeopleFilters, usePeopleFilters } from '@/store/deck-filters';

export function EndOfPeople(): ReactElement {
  const filters = usePeopleFilters();
  const passed = usePassedPeopleCount(filters).data;
  const restoring = useMutation({ mutationFn: restorePassedPeople, onError: showErrorToast });

  return (
    <EmptyDeckBody onRefresh={refreshPeople}>
      <EmptyState
        illustration="people"
        title="No more people for now"
        message="When someone likes you back, a chat opens in your Inbox."
        action={
          countPeopleFilters(filters) > 0
            ? { label: 'Show everyone', onPress: () => setPeopleFilters({}) }
            : { label: 'Look again', onPress: refreshPeople }
        }
      >
        {passed && passed.count > 0 && (
          <Button
            label={`Show passed people again (${formatDeckCount(passed)})`}
            icon="refresh"
            variant="outline"
            size="small"
            isLoading={restoring.isPending}
            onPress={() => restoring.mutate(filters)}
          />
        )}
      </EmptyState>
    </EmptyDeckBody>
  );
}
