import { z } from 'zod';
import { calendarDateSchema, instantSchema } from '../core';
import { userSchema } from './user';

/** An active booking, which prevents the deletion of either party's account. */
export const deletionBlockerSchema = z.object({
  id: z.uuid(),
  listingTitle: z.string(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
});
export type DeletionBlocker = z.infer<typeof deletionBlockerSchema>;

export const dataExportSchema = z.object({
  exportedAt: instantSchema,
  profile: userSchema,
  /** The account's records, by section: `listings`, `messages`, `bookings` and so on. */
  records: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});
export type DataExport = z.infer<typeof dataExportSchema>;
