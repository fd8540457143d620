import { getDateInZone, type DateRange } from '@semestay/contract/core';
import { listBookableDates } from '@semestay/contract/listings';
import type { Context } from '../../context';

/** Without an open spot, `freeDates` holds the dates that are only reserved. */
export function listOpenDates(
  context: Context,
  {
    freeDates,
    spotsOpen,
    timeZone,
  }: { freeDates: DateRange[]; spotsOpen: number; timeZone: string },
): DateRange[] {
  if (spotsOpen === 0) return [];
  return listBookableDates(freeDates, getDateInZone(context.clock.now(), timeZone));
}
