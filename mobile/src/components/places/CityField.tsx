import { useState, type ReactElement } from 'react';
import { PickerField } from '@/components/ui';
import { PlacePickerSheet } from './PlacePickerSheet';

interface CityFieldProps {
  /** A city's label, such as "Ann Arbor, MI". */
  value: string | null | undefined;
  onChange: (city: string) => void;
  label?: string;
  placeholder?: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

export function CityField({
  onChange,
  label = 'City',
  placeholder = 'Choose a city',
  ...fieldProps
}: CityFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="business-outline"
        label={label}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <PlacePickerSheet
        mode="city"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(place) => onChange(place.city)}
      />
    </>
  );
}
