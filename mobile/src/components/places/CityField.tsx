import { useState, type ReactElement } from 'react';
import { PickerField } from '@/components/ui';
import { PlacePickerSheet } from './PlacePickerSheet';

interface CityFieldProps {
  /** A city's label, such as "Ann Arbor, MI". */
  value: string | null | undefined;
  /** `neighborhood` is set when the city was chosen through one of its neighborhoods. */
  onChange: (city: string, neighborhood?: string) => void;
  label?: string;
  placeholder?: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

export function CityField({
  onChange,
  label = 'City',
  placeholder = 'Search cities',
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
        onSelect={({ kind, city, label }) =>
          onChange(city, kind === 'neighborhood' ? label.split(',')[0] : undefined)
        }
      />
    </>
  );
}
