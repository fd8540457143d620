import { skipPastDays, type SavedSearch } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeRadius, listFilterLabels } from '@/components/filters/filter-wording';
import { AppText, Badge, Button, Card, ChipRow, IconButton } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';
import { setListingFilters } from '@/store/deck-filters';

interface SavedSearchCardProps {
  search: SavedSearch;
  onDelete: () => void;
}

export function SavedSearchCard({
  search: { filters },
  onDelete,
}: SavedSearchCardProps): ReactElement {
  const today = useToday();
  const placeName = filters.originLabel ?? filters.city;
  const labels = [describeRadius(filters), ...listFilterLabels(skipPastDays(filters, today))];

  function openInDeck(): void {
    setListingFilters(filters);
    router.dismissTo('/');
  }

  return (
    <Card role="group" aria-label={placeName}>
      <AppText className="font-bold">{placeName}</AppText>
      <ChipRow>
        {labels.map((label) => (
          <Badge key={label} label={label} />
        ))}
      </ChipRow>
      {filters.to && filters.to < today && (
        <Badge tone="caution" label="These dates are over, so alerts have stopped" />
      )}
      <View className="flex-row items-center gap-2">
        <Button
          label="Show places"
          variant="soft"
          size="small"
          className="flex-1"
          onPress={openInDeck}
        />
        <IconButton icon="trash-outline" label="Delete search" onPress={onDelete} />
      </View>
    </Card>
  );
}
