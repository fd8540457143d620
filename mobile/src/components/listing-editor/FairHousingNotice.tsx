import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui';
import { findDiscriminatoryPhrase } from '@/lib/fair-housing';
import type { ListingForm } from './listing-form';

interface FairHousingNoticeProps {
  form: ListingForm;
  fields: ('title' | 'description' | 'houseRules')[];
}

/** Points out wording in `fields` that may be unlawful. It never blocks saving. */
export function FairHousingNotice({ form, fields }: FairHousingNoticeProps): ReactElement | null {
  const texts = useWatch({ control: form.control, name: fields });
  const phrase = findDiscriminatoryPhrase(texts.join('\n'));
  if (!phrase) return null;
  return (
    <Notice
      tone="caution"
      title={`“${phrase}” may break fair-housing law`}
      message="An ad may not prefer or exclude people by race, color, religion, national origin, sex, disability or family status. Describe the place instead."
    />
  );
}
