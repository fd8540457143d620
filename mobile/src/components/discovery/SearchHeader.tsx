import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { listFilterLabels, summarizeFilters } from '@/components/filters/filter-wording';
import { getPlaceName, toSearchPlace } from '@/components/filters/place-filters';
import { deferSheet } from '@/components/navigation/defer-screen';
import { IconButton, SearchPill } from '@/components/ui';
import { setListingFilters, useListingFilters } from '@/store/deck-filters';

const PlacePickerSheet = deferSheet('PlacePickerSheet');

export function SearchHeader({ onEditFilters }: { onEditFilters: () => void }): ReactElement {
  const filters = useListingFilters();
  const [isPickingPlace, setIsPickingPlace] = useState(false);

  return (
    <View className="flex-row items-center gap-2 px-4 pb-1 pt-3">
      <SearchPill
        title={getPlaceName(filters) ?? 'Anywhere'}
        subtitle={summarizeFilters(filters)}
        onPress={() => setIsPickingPlace(true)}
      />
      <IconButton
        icon="options-outline"
        label="Filters"
        badgeCount={listFilterLabels(filters).length}
        onPress={onEditFilters}
      />
      <IconButton icon="heart-outline" label="Saved places" onPress={() => router.push('/saved')} />
      <PlacePickerSheet
        mode="anywhere"
        isOpen={isPickingPlace}
        onClose={() => setIsPickingPlace(false)}
        onSelect={(place) => setListingFilters({ ...filters, ...toSearchPlace(place) })}
      />
    </View>
  );
}
