import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow } from '@/components/ui';
import type { ListingForm } from './listing-form';

const contentByFeature = {
  furnished: { label: 'Furnished', icon: 'bed-outline' },
  petsAllowed: { label: 'Pets allowed', icon: 'paw-outline' },
  providerLivesHere: { label: 'I’ll live there too', icon: 'person-outline' },
} as const;

interface FeatureSwitchProps {
  form: ListingForm;
  name: keyof typeof contentByFeature;
}

export function FeatureSwitch({ form, name }: FeatureSwitchProps): ReactElement {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...contentByFeature[name]} />;
}
