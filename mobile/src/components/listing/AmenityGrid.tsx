import { amenityLabels, type Amenity } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, ChipRow, Icon } from '@/components/ui';
import { amenityIcons } from './listing-options';

export function AmenityGrid({ amenities }: { amenities: Amenity[] }): ReactElement {
  return (
    <ChipRow>
      {amenities.map((amenity) => (
        <View
          key={amenity}
          className="max-w-full flex-row items-center gap-2 rounded-tile border border-hairline px-3 py-2.5"
        >
          <Icon name={amenityIcons[amenity]} color="accent" />
          <AppText variant="label" className="shrink font-medium">
            {amenityLabels[amenity]}
          </AppText>
        </View>
      ))}
    </ChipRow>
  );
}
