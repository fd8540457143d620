import { coreRefusals, getDateInZone } from '@semestay/contract/core';
import { findAvailabilityProblem } from '@semestay/contract/listings';
import type { ListingValues } from '../../queries/listings';
import { createFieldRefusal } from '../../refusal-error';

export function assertValidDates(values: ListingValues, now: Date, timeZone: string): void {
  const problem = findAvailabilityProblem(values, getDateInZone(now, timeZone));
  if (problem) throw createFieldRefusal(coreRefusals.invalidInput, 'availableTo', problem);
}
