import type { Place, PlaceKind } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, ListRow, QueryState, SkeletonRows, type IconName } from '@/components/ui';
import { usePlaceSearch } from '@/lib/api/places';

const placeIcons: Record<PlaceKind, IconName> = {
  city: 'business-outline',
  zip: 'location-outline',
  campus: 'school-outline',
  neighborhood: 'map-outline',
};

interface PlaceResultsProps {
  searchText: string;
  hasCampuses: boolean;
  onSelect: (place: Place) => void;
}

export function PlaceResults({
  searchText,
  hasCampuses,
  onSelect,
}: PlaceResultsProps): ReactElement {
  const query = usePlaceSearch(searchText, hasCampuses);
  return (
    <QueryState query={query} skeleton={<SkeletonRows count={4} className="p-0" />}>
      {(places) => (
        <View>
          {places.length === 0 && (
            <AppText role="status" color="muted">
              Nothing matches that. Check the spelling, or try the nearest larger town.
            </AppText>
          )}
          {places.map((place) => (
            <ListRow
              key={place.label + place.city}
              icon={placeIcons[place.kind]}
              label={place.label}
              description={place.kind === 'campus' ? place.city : undefined}
              onPress={() => onSelect(place)}
            />
          ))}
          <AppText variant="caption" color="muted" className="pt-3">
            Cities, neighborhoods and ZIP codes from GeoNames (CC BY)
          </AppText>
        </View>
      )}
    </QueryState>
  );
}
