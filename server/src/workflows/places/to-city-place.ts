import type { Place } from '@semestay/contract/listings';
import type { City } from '../../queries/cities';

export function toCityPlace({ label, lat, lng }: City): Place {
  return { kind: 'city', label, city: label, lat, lng };
}
