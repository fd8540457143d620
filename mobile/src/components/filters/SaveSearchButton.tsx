import { hashKey, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, ErrorNotice, Notice } from '@/components/ui';
import { createSavedSearch } from '@/lib/api/saved-searches';
import type { DeckFilters } from '@/store/deck-filters';

/** Saves `filters` for alerts. It renders nothing without a city, which a saved search needs. */
export function SaveSearchButton({ filters }: { filters: DeckFilters }): ReactElement | null {
  const saving = useMutation({ mutationFn: createSavedSearch });
  const { city } = filters;
  if (!city) return null;

  const areFiltersSaved = saving.isSuccess && hashKey([saving.variables]) === hashKey([filters]);
  if (areFiltersSaved) {
    return <Notice tone="good" message="Search saved. We’ll tell you when a new place matches." />;
  }
  return (
    <>
      <Button
        label="Alert me about new places"
        icon="notifications-outline"
        variant="outline"
        size="small"
        isLoading={saving.isPending}
        onPress={() => saving.mutate({ ...filters, city })}
      />
      <ErrorNotice error={saving.error} />
    </>
  );
}
