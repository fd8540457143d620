import { useState, type ReactElement } from 'react';
import { PlacePickerSheet } from '@/components/places/PlacePickerSheet';
import { PickerField } from '@/components/ui';
import type { DeckFilters } from '@/store/deck-filters';
import { toCityFilters, toPlaceFilters } from './place-filters';
import { ClearableField } from './SharedFilterFields';

interface OriginFieldProps {
  filters: DeckFilters;
  onChange: (changes: DeckFilters) => void;
}

export function OriginField({
  filters: { city, originLabel },
  onChange,
}: OriginFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <ClearableField
      clearLabel={`Stop measuring from ${originLabel}`}
      hasValue={Boolean(originLabel)}
      onClear={() => onChange(toCityFilters(city))}
    >
      <PickerField
        label="Distance from"
        icon="navigate-outline"
        value={originLabel}
        placeholder={city ? 'City center' : 'A campus, ZIP or my location'}
        onPress={() => setIsPicking(true)}
      />
      <PlacePickerSheet
        mode="anywhere"
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onSelect={(place) =>
          onChange(
            city
              ? { lat: place.lat, lng: place.lng, originLabel: place.label }
              : toPlaceFilters(place),
          )
        }
      />
    </ClearableField>
  );
}
