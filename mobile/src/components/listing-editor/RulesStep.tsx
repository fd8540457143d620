import { isUsCity, landlordConsentSchema } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { landlordConsentLabels } from '@/components/listing/listing-options';
import { ListGroup, RadioGroup } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { FairHousingNotice } from './FairHousingNotice';
import { FeatureSwitch } from './FeatureSwitch';
import type { ListingForm } from './listing-form';

const consentOptions = landlordConsentSchema.options.map((value) => ({
  value,
  label: landlordConsentLabels[value].own,
}));

const constructionOptions = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'I don’t know' },
];

export function RulesStep({ form }: { form: ListingForm }): ReactElement {
  const { control } = form;
  const city = useWatch({ control, name: 'city' });
  const consent = useController({ control, name: 'landlordConsent' }).field;
  const builtBefore1978 = useController({ control, name: 'builtBefore1978' }).field;

  return (
    <>
      <ListGroup>
        <FeatureSwitch form={form} name="petsAllowed" />
      </ListGroup>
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
        hint="Renters see your answer, and the agreement records it."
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
