import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../core';
import { typedCitySchema } from '../listings';
import { listingFiltersSchema } from './filters';

export const savedSearchFiltersSchema = listingFiltersSchema.safeExtend({
  city: typedCitySchema,
  /** The name of the campus or ZIP at `lat` and `lng`. */
  originLabel: createTextSchema({ maxLength: 300 }).optional(),
});
export type SavedSearchFilters = z.infer<typeof savedSearchFiltersSchema>;

export const savedSearchSchema = z.object({
  id: z.uuid(),
  filters: savedSearchFiltersSchema,
  createdAt: instantSchema,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const searchDigestSettingsSchema = z.object({
  isEnabled: z.boolean('isEnabled must be true or false.'),
});
export type SearchDigestSettings = z.infer<typeof searchDigestSettingsSchema>;

export const unsubscribeQuerySchema = z.object({ token: idSchema });
