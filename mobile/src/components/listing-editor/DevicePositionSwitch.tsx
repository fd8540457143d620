import { isWithinCity, type Position } from '@semestay/contract/listings';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { LocationFailureNotice } from '@/components/places/LocationFailureNotice';
import { ListGroup, Notice, SwitchRow } from '@/components/ui';
import { fetchNearestCity, useCityCenter } from '@/lib/api/places';
import { getDevicePosition } from '@/lib/location';
import type { ListingForm } from './listing-form';

export function DevicePositionSwitch({ form }: { form: ListingForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'devicePosition' });
  const city = useWatch({ control: form.control, name: 'city' });
  const addressLine = useWatch({ control: form.control, name: 'addressLine' });
  const { defaultValues: opened } = form.formState;
  const isFromEarlierAddress =
    field.value !== null &&
    field.value.lat === opened?.devicePosition?.lat &&
    opened.addressLine !== '' &&
    opened.addressLine !== addressLine;
  const cityCenter = useCityCenter(field.value ? city : '').data;
  const isFarFromCity = field.value && cityCenter && !isWithinCity(field.value, cityCenter);

  const cityLookup = useMutation({
    mutationFn: (position: Position) => fetchNearestCity(position),
    onSuccess: (place) => form.setValue('city', form.getValues('city') || place.city),
  });
  const { mutate, data, isPending } = useMutation({
    mutationFn: () => getDevicePosition({ mustBePrecise: true }),
    onSuccess(result) {
      if (typeof result === 'string') return;
      field.onChange(result);
      if (city === '') cityLookup.mutate(result);
    },
  });

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="navigate-outline"
          label="I’m at the place now"
          description="Gives renters true distances. They never see your location."
          value={field.value !== null || isPending}
          isDisabled={isPending}
          onChange={(isOn) => (isOn ? mutate() : field.onChange(null))}
        />
      </ListGroup>
      {typeof data === 'string' && <LocationFailureNotice failure={data} />}
      {isFromEarlierAddress && (
        <Notice
          message={`The saved location belongs to ${opened.addressLine}. Switch it off if this is another home.`}
        />
      )}
      {isFarFromCity && (
        <Notice
          tone="caution"
          message={`That location is over 30 miles from ${city}, so it won’t be used.`}
        />
      )}
    </>
  );
}
