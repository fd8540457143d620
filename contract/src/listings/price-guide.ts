import { z } from 'zod';
import { listingFieldsSchema } from './listing-input';
import { positionQuerySchema } from './places';

export const priceGuideQuerySchema = listingFieldsSchema
  .pick({ zip: true, neighborhood: true })
  .extend(positionQuerySchema.shape)
  .partial()
  .extend(listingFieldsSchema.pick({ city: true, roomType: true }).shape);
export type PriceGuideQuery = z.infer<typeof priceGuideQuerySchema>;

export const priceGuideSchema = z.object({
  /** Null with fewer than five similar listings. Half of them ask from `lowCents` to `highCents`. */
  prices: z
    .object({ count: z.int(), lowCents: z.int(), medianCents: z.int(), highCents: z.int() })
    .nullable(),
});
export type PriceGuide = z.infer<typeof priceGuideSchema>;
