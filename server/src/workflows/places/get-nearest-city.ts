import type { Place, Position } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { selectNearestCity } from '../../queries/places';

export function getNearestCity(context: Context, position: Position): Promise<Place> {
  return selectNearestCity(context.database, position);
}
