import type { PickedPlace } from '@/components/places/PlacePickerSheet';
import type { DeckFilters } from '@/store/deck-filters';

/** The filters for a search around `place`. A city is measured from its centre. */
export function toPlaceFilters({ kind, city, label, lat, lng }: PickedPlace): DeckFilters {
  if (kind === 'city') return toCityFilters(city);
  return { city, lat, lng, originLabel: label };
}

export function toCityFilters(city: string | undefined): DeckFilters {
  return { city, lat: undefined, lng: undefined, originLabel: undefined };
}
