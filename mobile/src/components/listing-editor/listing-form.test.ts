import { expect, test } from 'vitest';
import { listingFormSchema } from './listing-form';

test.each(['1,5', '١٫٥', '１．５'])('%s bathrooms are one and a half', (typed) => {
  expect(listingFormSchema.in.shape.bathrooms.parse(typed)).toBe(1.5);
});
