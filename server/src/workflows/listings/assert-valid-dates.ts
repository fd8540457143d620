import { coreRefusals, getDateInZone } from '@semestay/contract/core';
import {
  findAvailabilityProblem,
  hasBookableDates,
  isPublishedStatus,
  type ListingStatus,
} from '@semestay/contract/listings';
import type { ListingValues } from '../../queries/listings';
import { createFieldRefusal } from '../../refusal-error';

/** A listing whose dates run out while it is published can still be edited. */
export function assertValidDates(
  values: ListingValues,
  now: Date,
  timeZone: string,
  previousStatus: ListingStatus = 'draft',
): void {
  const today = getDateInZone(now, timeZone);
  const problem = findAvailabilityProblem(values, today);
  if (problem) throw createFieldRefusal(coreRefusals.invalidInput, 'availableTo', problem);

  const isPublishing = isPublishedStatus(values.status) && !isPublishedStatus(previousStatus);
  if (isPublishing && !hasBookableDates(values, today)) {
    const message =
      'Less than a month of these dates is left, so nobody could book. Choose a later last day.';
    throw createFieldRefusal(coreRefusals.invalidInput, 'availableTo', message);
  }
}
