import type { Place, Position } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { selectNearestCity } from '../../queries/cities';
import { toCityPlace } from './to-city-place';

export async function getNearestCity(context: Context, position: Position): Promise<Place> {
  return toCityPlace(await selectNearestCity(context.database, position));
}
