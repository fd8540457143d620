import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { RadioGroup } from '@/components/ui';
import type { ProfileFormControl } from './profile-form';

const genderOptions = [
  { value: 'woman', label: 'Woman' },
  { value: 'man', label: 'Man' },
  { value: 'nonbinary', label: 'Nonbinary' },
  { value: null, label: 'Rather not say' },
] as const;

export function GenderField({ control }: { control: ProfileFormControl }): ReactElement {
  const { field } = useController({ control, name: 'gender' });
  return (
    <RadioGroup
      label="Gender (optional)"
      hint="Never shown on your profile. It finds women-only or men-only homes, and people who filter to their own gender can tell that you share it."
      variant="chips"
      options={genderOptions}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
