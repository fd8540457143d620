import { getEarliestEndDate } from '@semestay/contract/bookings';
import { getDateInZone } from '@semestay/contract/core';
import type { PriceGuide, PriceGuideQuery } from '@semestay/contract/listings';
import type { Context } from '../../context';
import { listNearbyPrices } from '../../queries/nearby-prices';
import { resolveCity } from '../places/resolve-city';
import { resolvePosition } from './resolve-position';

const MIN_LISTING_COUNT = 5;

export async function getPriceGuide(
  { database, clock }: Context,
  userId: string,
  { lat, lng, ...query }: PriceGuideQuery,
): Promise<PriceGuide> {
  const city = await resolveCity(database, query.city);
  const devicePosition = lat === undefined || lng === undefined ? null : { lat, lng };
  const prices = await listNearbyPrices(database, {
    ...(await resolvePosition(database, city, { ...query, devicePosition })),
    cityId: city.id,
    roomType: query.roomType,
    excludedProviderId: userId,
    earliestEndDate: getEarliestEndDate(getDateInZone(clock.now(), city.timeZone)),
  });
  if (prices.length < MIN_LISTING_COUNT) return { prices: null };

  const getQuantile = (fraction: number): number =>
    prices[Math.round(fraction * (prices.length - 1))] ?? 0;
  return {
    prices: {
      count: prices.length,
      lowCents: getQuantile(0.25),
      medianCents: getQuantile(0.5),
      highCents: getQuantile(0.75),
    },
  };
}
