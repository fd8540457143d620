import {
  isUsCity,
  roomTypeLabels,
  roomTypeSchema,
  type RoomType,
} from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { roomTypeIcons } from '@/components/listing/listing-options';
import { CityField } from '@/components/places/CityField';
import { FieldRow, RadioGroup } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { AreaFields } from './AreaFields';
import { DevicePositionSwitch } from './DevicePositionSwitch';
import { GenderRestrictionField } from './GenderRestrictionField';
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

  function changeCity(cityLabel: string, neighborhood = ''): void {
    const isAnotherCity = city.field.value !== '' && cityLabel !== city.field.value;
    if (neighborhood || isAnotherCity)
      form.setValue('neighborhood', neighborhood, { shouldDirty: true });
    city.field.onChange(cityLabel);
    if (!isUsCity(cityLabel)) form.setValue('zip', '');
  }

  function changeRoomType(value: RoomType): void {
    roomType.field.onChange(value);
    if (value !== 'entire') return;
    form.setValue('roomName', '');
    form.setValue('restrictedToGender', null);
  }

  return (
    <>
      <DevicePositionSwitch form={form} />
      <CityField
        value={city.field.value}
        onChange={changeCity}
        error={city.fieldState.error?.message}
      />
      <AreaFields form={form} />
      <FieldRow weights={[3, 2]}>
        <FormField
          control={control}
          name="addressLine"
          label="Street address"
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <FormField control={control} name="unit" label="Unit" placeholder="Optional" />
      </FieldRow>
      <RadioGroup
        label="Room type"
        variant="chips"
        options={roomTypeOptions}
        value={roomType.field.value}
        onChange={changeRoomType}
        error={roomType.fieldState.error?.message}
      />
      {roomType.field.value && roomType.field.value !== 'entire' && (
        <FormField
          control={control}
          name="roomName"
          label="Room name"
          placeholder="Optional"
          hint="Such as “Upstairs front room”. The agreement names it."
        />
      )}
      <GenderRestrictionField form={form} />
    </>
  );
}
