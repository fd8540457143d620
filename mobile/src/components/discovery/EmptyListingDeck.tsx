import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EmptyDeckBody } from '@/components/deck/EmptyDeckBody';
import { SaveSearchButton } from '@/components/filters/SaveSearchButton';
import { Button, EmptyState, showErrorToast } from '@/components/ui';
import { refreshListingDeck, restorePassedListings, useDeckSuggestions } from '@/lib/api/deck';
import { setListingFilters, useListingFilters } from '@/store/deck-filters';
import { formatDeckCount } from './listing-wording';

const MAX_SHOWN_WIDENINGS = 3;

export function EmptyListingDeck({ onEditFilters }: { onEditFilters: () => void }): ReactElement {
  const filters = useListingFilters();
  const { widenings = [], passed } = useDeckSuggestions(filters).data ?? {};
  const restoring = useMutation({ mutationFn: restorePassedListings, onError: showErrorToast });

  return (
    <EmptyDeckBody onRefresh={refreshListingDeck}>
      <EmptyState illustration="search" title="No more places – widen filters">
        {widenings.slice(0, MAX_SHOWN_WIDENINGS).map((widening, index) => (
          <Button
            key={widening.description}
            label={`${formatDeckCount(widening)} more ${widening.description}`}
            variant={index === 0 ? 'solid' : 'soft'}
            size="small"
            onPress={() =>
              setListingFilters({ ...widening.filters, originLabel: filters.originLabel })
            }
          />
        ))}
        {widenings.length === 0 && (
          <Button label="Change search" variant="soft" size="small" onPress={onEditFilters} />
        )}
        {passed && passed.count > 0 && (
          <Button
            label={`Show passed places again (${formatDeckCount(passed)})`}
            icon="refresh"
            variant="outline"
            size="small"
            isLoading={restoring.isPending}
            onPress={restoring.mutate}
          />
        )}
        <SaveSearchButton filters={filters} />
      </EmptyState>
    </EmptyDeckBody>
  );
}
