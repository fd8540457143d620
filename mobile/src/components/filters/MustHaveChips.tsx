import { amenityLabels, amenitySchema, type Amenity } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { amenityIcons } from '@/components/listing/listing-options';
import { Chip, ChipRow, FieldLayout } from '@/components/ui';
import type { DeckFilters } from '@/store/deck-filters';
import { featureFilters } from './filter-wording';
import type { FilterFieldProps } from './SharedFilterFields';

export function MustHaveChips({ value, onChange }: FilterFieldProps<DeckFilters>): ReactElement {
  const { amenities = [] } = value;

  function toggleAmenity(amenity: Amenity): void {
    const others = amenities.filter((selected) => selected !== amenity);
    const toggled = amenities.includes(amenity) ? others : [...others, amenity];
    onChange({ amenities: toggled.length > 0 ? toggled : undefined });
  }

  return (
    <FieldLayout label="Must have">
      <ChipRow>
        {featureFilters.map(({ name, ...chip }) => (
          <Chip
            key={name}
            isSelected={value[name] ?? false}
            onPress={() => onChange({ [name]: value[name] ? undefined : true })}
            {...chip}
          />
        ))}
        {amenitySchema.options.map((amenity) => (
          <Chip
            key={amenity}
            label={amenityLabels[amenity]}
            icon={amenityIcons[amenity]}
            isSelected={amenities.includes(amenity)}
            onPress={() => toggleAmenity(amenity)}
          />
        ))}
      </ChipRow>
    </FieldLayout>
  );
}
