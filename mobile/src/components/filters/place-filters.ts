import type { PickedPlace } from '@/components/places/PlacePickerSheet';
import type { SearchPlace } from '@/store/deck-filters';

export const ANYWHERE: SearchPlace = {
  city: undefined,
  lat: undefined,
  lng: undefined,
  originLabel: undefined,
  radiusMiles: undefined,
};

export function toSearchPlace({ kind, city, label, lat, lng }: PickedPlace): SearchPlace {
  return { city, lat, lng, originLabel: kind === 'city' ? undefined : label };
}

export function getPlaceName({ originLabel, city }: SearchPlace): string | undefined {
  return originLabel ?? city;
}
