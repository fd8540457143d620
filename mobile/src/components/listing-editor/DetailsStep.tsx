import { countCharacters } from '@semestay/contract/core';
import { isUsCity, landlordConsentSchema, listingLimits } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { landlordConsentLabels } from '@/components/listing/listing-options';
import { FormField, ListGroup, RadioGroup, SwitchRow } from '@/components/ui';
import { AmenityChips } from './AmenityChips';
import { FairHousingNotice } from './FairHousingNotice';
import type { ListingForm } from './listing-form';

const featureSwitches = [
  { name: 'furnished', label: 'Furnished', icon: 'bed-outline' },
  { name: 'utilitiesIncluded', label: 'Utilities included', icon: 'flash-outline' },
  { name: 'petsAllowed', label: 'Pets allowed', icon: 'paw-outline' },
  { name: 'providerLivesHere', label: 'I’ll live there too', icon: 'person-outline' },
] as const;

const consentOptions = landlordConsentSchema.options.map((value) => ({
  value,
  label: landlordConsentLabels[value].own,
}));

const constructionOptions = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'I don’t know' },
];

export function DetailsStep({ form }: { form: ListingForm }): ReactElement {
  const { control } = form;
  const [title, city] = useWatch({ control, name: ['title', 'city'] });
  const consent = useController({ control, name: 'landlordConsent' }).field;
  const builtBefore1978 = useController({ control, name: 'builtBefore1978' }).field;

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
      <ListGroup>
        {featureSwitches.map(({ name, ...content }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow value={field.value} onChange={field.onChange} {...content} />
            )}
          />
        ))}
      </ListGroup>
      <AmenityChips form={form} />
      <FormField
        control={control}
        name="houseRules"
        kind="multiline"
        label="House rules"
        placeholder="Quiet hours, guests, smoking"
        hint="These become part of the agreement."
      />
      <FairHousingNotice form={form} fields={['houseRules']} />
      <RadioGroup
        label="Landlord consent"
        hint="Seekers see your answer, and the agreement records it."
        options={consentOptions}
        value={consent.value}
        onChange={consent.onChange}
      />
      {isUsCity(city) && (
        <RadioGroup
          label="Was it built before 1978?"
          hint="Unless the answer is no, the agreement includes a lead-paint notice."
          variant="chips"
          options={constructionOptions}
          value={builtBefore1978.value}
          onChange={builtBefore1978.onChange}
        />
      )}
    </>
  );
}
