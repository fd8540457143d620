import { contactLabels } from '@semestay/contract/accounts';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { AppText, FontScaleLimit, Icon, SpringPressable } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import type { ContactFormValues } from './contact-form';
import { getCountry } from './countries';
import { CountryPickerSheet } from './CountryPickerSheet';

export function PhoneField({ onSubmitEditing }: { onSubmitEditing: () => void }): ReactElement {
  const { control } = useFormContext<ContactFormValues>();
  const { field: countryField } = useController({
    control,
    name: 'country',
    rules: { deps: 'phone' },
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { code, name, callingCode } = getCountry(countryField.value);

  const countryButton = (
    <SpringPressable
      aria-label={`Country: ${name}, ${code} ${callingCode}`}
      onPress={() => setIsPickerOpen(true)}
      className="min-h-11 max-w-[45%] flex-row items-center gap-1 border-r border-hairline pr-2.5"
    >
      <AppText variant="label" className="shrink">{`${code} ${callingCode}`}</AppText>
      <Icon name="chevron-down" size={16} color="muted" />
    </SpringPressable>
  );

  return (
    <>
      <FormField
        control={control}
        name="phone"
        label={contactLabels.phone}
        inputMode="tel"
        autoComplete="tel"
        leading={<FontScaleLimit>{countryButton}</FontScaleLimit>}
        onSubmitEditing={onSubmitEditing}
      />
      <CountryPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={countryField.onChange}
      />
    </>
  );
}
