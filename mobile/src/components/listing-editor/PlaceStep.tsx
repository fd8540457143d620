import { isUsCity, roomTypeLabels, roomTypeSchema } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { roomTypeIcons } from '@/components/listing/listing-options';
import { CityField } from '@/components/places/CityField';
import { FormField, RadioGroup } from '@/components/ui';
import { DevicePositionSwitch } from './DevicePositionSwitch';
import type { ListingForm } from './listing-form';

const roomTypeOptions = roomTypeSchema.options.map((value) => ({
  value,
  label: roomTypeLabels[value],
  icon: roomTypeIcons[value],
}));

export function PlaceStep({ form }: { form: ListingForm }): ReactElement {
  const { control } = form;
  const city = useController({ control, name: 'city' });
  const roomType = useController({ control, name: 'roomType' });

  function changeCity(cityLabel: string): void {
    city.field.onChange(cityLabel);
    if (!isUsCity(cityLabel)) form.setValue('zip', '');
  }

  return (
    <>
      <CityField
        value={city.field.value}
        onChange={changeCity}
        error={city.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="addressLine"
        label="Street address"
        icon="location-outline"
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormField control={control} name="unit" label="Unit" placeholder="Optional" />
        </View>
        {isUsCity(city.field.value) && (
          <View className="flex-1">
            <FormField
              control={control}
              name="zip"
              label="ZIP code"
              placeholder="Optional"
              inputMode="numeric"
              autoComplete="postal-code"
            />
          </View>
        )}
      </View>
      <RadioGroup
        label="Room type"
        variant="chips"
        options={roomTypeOptions}
        value={roomType.field.value}
        onChange={roomType.field.onChange}
        error={roomType.fieldState.error?.message}
      />
      <DevicePositionSwitch form={form} />
    </>
  );
}
