import type { Gender } from '@semestay/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow, SwitchRow } from '@/components/ui';
import { useMe } from '@/lib/api/me';
import type { FilterFieldProps } from './SharedFilterFields';

const descriptionsByDeck: Record<'places' | 'people', Partial<Record<Gender, string>>> = {
  places: { woman: 'Women-only homes', man: 'Men-only homes' },
  people: { woman: 'Women', man: 'Men', nonbinary: 'Nonbinary people' },
};

interface SameGenderSwitchProps extends FilterFieldProps<boolean | undefined> {
  deck: keyof typeof descriptionsByDeck;
}

/** It renders nothing where it could find nothing, unless it has to be switched off. */
export function SameGenderSwitch({
  deck,
  value = false,
  onChange,
}: SameGenderSwitchProps): ReactElement | null {
  const gender = useMe().data?.gender;
  const description = gender
    ? descriptionsByDeck[deck][gender]
    : 'Add your gender to your profile first';
  if (!description && !value) return null;

  const content = { icon: 'male-female', label: 'Only my gender', description } as const;
  if (!gender && !value)
    return <ListRow {...content} onPress={() => router.push('/settings/profile')} />;
  return <SwitchRow {...content} value={value} onChange={(isOn) => onChange(isOn || undefined)} />;
}
