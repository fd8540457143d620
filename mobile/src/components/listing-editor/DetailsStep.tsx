import { countCharacters } from '@semestay/contract/core';
import { listingLimits } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow, ListGroup } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { AmenityChips } from './AmenityChips';
import { FairHousingNotice } from './FairHousingNotice';
import { FeatureSwitch } from './FeatureSwitch';
import type { ListingForm } from './listing-form';

const homeSizeFields = [
  { name: 'bedrooms', label: 'Bedrooms', inputMode: 'numeric' },
  { name: 'bathrooms', label: 'Bathrooms', inputMode: 'decimal' },
  { name: 'housemateCount', label: 'Housemates', inputMode: 'numeric' },
] as const;

export function DetailsStep({ form }: { form: ListingForm }): ReactElement {
  const { control } = form;
  const title = useWatch({ control, name: 'title' });

  return (
    <>
      <FormField
        control={control}
        name="title"
        label="Title"
        placeholder="Sunny room, five minutes from campus"
        hint={`${countCharacters(title)} of ${listingLimits.titleLength} characters`}
      />
      <FormField
        control={control}
        name="description"
        kind="multiline"
        label="Description"
        placeholder="The room, the home and the neighborhood"
        hint="Fair-housing rules apply: describe the place, not the kind of person you want."
      />
      <FairHousingNotice form={form} fields={['title', 'description']} />
      <FieldRow>
        {homeSizeFields.map((field) => (
          <FormField key={field.name} control={control} placeholder="Optional" {...field} />
        ))}
      </FieldRow>
      <ListGroup>
        <FeatureSwitch form={form} name="furnished" />
        <FeatureSwitch form={form} name="providerLivesHere" />
      </ListGroup>
      <AmenityChips form={form} />
    </>
  );
}
