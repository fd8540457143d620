import { genderRestrictionLabels, restrictedGenderSchema } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { RadioGroup } from '@/components/ui';
import type { ListingForm } from './listing-form';

const restrictionOptions = [
  { value: null, label: 'Anyone' },
  ...restrictedGenderSchema.options.map((value) => ({
    value,
    label: genderRestrictionLabels[value],
  })),
];

/** It renders nothing until a room type with shared living space is chosen. */
export function GenderRestrictionField({
  form: { control },
}: {
  form: ListingForm;
}): ReactElement | null {
  const roomType = useWatch({ control, name: 'roomType' });
  const { field } = useController({ control, name: 'restrictedToGender' });
  if (!roomType || roomType === 'entire') return null;
  return (
    <RadioGroup
      label="Who it’s for"
      hint="Only a home with shared living space may be limited to one gender."
      variant="chips"
      options={restrictionOptions}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
