import { z } from 'zod';

export const calendarDateSchema = z.iso
  .date({ error: 'Enter a date as YYYY-MM-DD.', abort: true })
  .refine((date) => date >= '2000' && date < '2200', {
    error: 'Check the year of this date.',
    abort: true,
  });

/** Both ends are included. */
export const dateRangeSchema = z.object({ from: calendarDateSchema, to: calendarDateSchema });
export type DateRange = z.infer<typeof dateRangeSchema>;

/** ISO 8601 in UTC. */
export const instantSchema = z.iso.datetime();
