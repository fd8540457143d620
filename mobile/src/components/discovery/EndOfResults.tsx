import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SaveSearchButton } from '@/components/filters/SaveSearchButton';
import { Button, EmptyState, showErrorToast } from '@/components/ui';
import { restorePassedListings, useDeckSuggestions } from '@/lib/api/deck';
import { setListingFilters, useListingFilters } from '@/store/deck-filters';
import { formatDeckCount } from './deck-count-wording';
import { NearFits } from './NearFits';

const MAX_SHOWN_WIDENINGS = 3;

/** Follows the last card: what nearly fits, and ways to widen the search. */
export function EndOfResults({ onEditFilters }: { onEditFilters: () => void }): ReactElement {
  const filters = useListingFilters();
  const { widenings = [], passed } = useDeckSuggestions(filters).data ?? {};
  const restoring = useMutation({ mutationFn: restorePassedListings, onError: showErrorToast });

  return (
    <>
      <NearFits />
      <EmptyState illustration="search" title="No more places – widen filters">
        {widenings.slice(0, MAX_SHOWN_WIDENINGS).map((widening, index) => (
          <Button
            key={widening.description}
            label={`${formatDeckCount(widening)} more ${widening.description}`}
            variant={index === 0 ? 'solid' : 'soft'}
            size="small"
            onPress={() =>
              setListingFilters({
                ...widening.filters,
                originLabel: widening.filters.city && filters.originLabel,
              })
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
            onPress={() => restoring.mutate(filters)}
          />
        )}
        <SaveSearchButton filters={filters} />
        <Button
          label="Have a room? List your place"
          variant="ghost"
          size="small"
          onPress={() => router.navigate('/listing/new')}
        />
      </EmptyState>
    </>
  );
}
