import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { LocationFailureNotice } from '@/components/places/LocationFailureNotice';
import { ListGroup, SwitchRow } from '@/components/ui';
import { getDevicePosition } from '@/lib/location';
import type { ListingForm } from './listing-form';

export function DevicePositionSwitch({ form }: { form: ListingForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'devicePosition' });
  const { mutate, data, isPending } = useMutation({
    mutationFn: getDevicePosition,
    onSuccess: (result) => field.onChange(typeof result === 'string' ? null : result),
  });

  return (
    <>
      <ListGroup>
        <SwitchRow
          label="I’m at the place now"
          description="Your location makes distances more accurate, if it’s within about 30 miles of the city. Seekers never see it."
          value={field.value !== null || isPending}
          isDisabled={isPending}
          onChange={(isOn) => (isOn ? mutate() : field.onChange(null))}
        />
      </ListGroup>
      {typeof data === 'string' && <LocationFailureNotice failure={data} />}
    </>
  );
}
