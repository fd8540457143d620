import { searchRadii } from '@semestay/contract/discovery';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PlacePickerSheet } from '@/components/places/PlacePickerSheet';
import { IconButton, PickerField, RadioGroup } from '@/components/ui';
import type { SearchPlace } from '@/store/deck-filters';
import { ANYWHERE, getPlaceName, toSearchPlace } from './place-filters';
import type { FilterFieldProps } from './SharedFilterFields';

export function PlaceFilterField({ value, onChange }: FilterFieldProps<SearchPlace>): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const placeName = getPlaceName(value);
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <PickerField
          label="Where"
          icon="location-outline"
          value={placeName}
          placeholder="City, campus or ZIP code"
          onPress={() => setIsPicking(true)}
        />
        <PlacePickerSheet
          mode="anywhere"
          isOpen={isPicking}
          onClose={() => setIsPicking(false)}
          onSelect={(place) => onChange(toSearchPlace(place))}
        />
      </View>
      {placeName !== undefined && (
        <IconButton
          icon="close"
          label={`Clear ${placeName}`}
          size="small"
          className="mb-1.5"
          onPress={() => onChange(ANYWHERE)}
        />
      )}
    </View>
  );
}

const radiusOptions = [
  { value: undefined, label: 'City and nearby' },
  ...searchRadii.choices.map((value) => ({ value, label: `${value} mi` })),
];

/** It renders nothing until a place is chosen. */
export function RadiusFilterField({
  value,
  onChange,
}: FilterFieldProps<SearchPlace>): ReactElement | null {
  if (!value.city) return null;
  return (
    <RadioGroup
      label="Within"
      variant="chips"
      options={radiusOptions}
      value={value.radiusMiles}
      onChange={(radiusMiles) => onChange({ radiusMiles })}
    />
  );
}
