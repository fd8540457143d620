import { amenityLabels, amenitySchema, type Amenity } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { amenityIcons } from '@/components/listing/listing-options';
import { Chip, ChipRow, FieldLayout } from '@/components/ui';
import type { ListingForm } from './listing-form';

export function AmenityChips({ form }: { form: ListingForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'amenities' });

  function toggleAmenity(amenity: Amenity): void {
    const others = field.value.filter((selected) => selected !== amenity);
    field.onChange(field.value.includes(amenity) ? others : [...others, amenity]);
  }

  return (
    <FieldLayout label="Amenities">
      <ChipRow>
        {amenitySchema.options.map((amenity) => (
          <Chip
            key={amenity}
            label={amenityLabels[amenity]}
            icon={amenityIcons[amenity]}
            isSelected={field.value.includes(amenity)}
            onPress={() => toggleAmenity(amenity)}
          />
        ))}
      </ChipRow>
    </FieldLayout>
  );
}
