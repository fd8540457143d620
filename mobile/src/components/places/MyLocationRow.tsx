import type { Place } from '@semestay/contract/listings';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorNotice, ListRow, Spinner } from '@/components/ui';
import { fetchNearestCity } from '@/lib/api/places';
import { getDevicePosition, type LocationFailure } from '@/lib/location';
import { LocationFailureNotice } from './LocationFailureNotice';

export type PickedPlace = Omit<Place, 'kind'> & { kind: Place['kind'] | 'location' };

async function locateDevice(): Promise<PickedPlace | LocationFailure> {
  const position = await getDevicePosition();
  if (typeof position === 'string') return position;
  const { city } = await fetchNearestCity(position);
  return { kind: 'location', label: 'My location', city, ...position };
}

interface MyLocationRowProps {
  onSelect: (place: PickedPlace) => void;
}

export function MyLocationRow({ onSelect }: MyLocationRowProps): ReactElement {
  const { mutate, data, error, isPending } = useMutation({ mutationFn: locateDevice });

  function selectMyLocation(): void {
    mutate(undefined, { onSuccess: (result) => typeof result !== 'string' && onSelect(result) });
  }

  return (
    <>
      <ListRow
        icon="navigate"
        label="Use my location"
        trailing={isPending && <Spinner />}
        onPress={selectMyLocation}
      />
      {typeof data === 'string' && <LocationFailureNotice failure={data} />}
      <ErrorNotice error={error} onRetry={selectMyLocation} />
    </>
  );
}
