import { coreRefusals } from '@semestay/contract/core';
import type { ListingValues } from '../../queries/listings';
import { createFieldRefusal } from '../../refusal-error';

/** Fair-housing rules allow a gender restriction only where living space is shared. */
export function assertValidRestriction({ roomType, restrictedToGender }: ListingValues): void {
  if (roomType !== 'entire' || restrictedToGender === null) return;
  const message = 'An entire place must be open to any gender.';
  throw createFieldRefusal(coreRefusals.invalidInput, 'restrictedToGender', message);
}
