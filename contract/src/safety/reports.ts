import { z } from 'zod';
import { createTextSchema, idSchema } from '../core';

export const reportTargetTypeSchema = z.enum(['user', 'listing', 'message']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

const reportReasonSchema = z.enum(
  ['scam', 'not_genuine', 'harassment', 'discrimination', 'other'],
  'Choose what is wrong.',
);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  details: createTextSchema({ maxLength: 2000 }).default(''),
});

export const reportInputSchema = reportFormSchema.extend({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
});
export type ReportInput = z.infer<typeof reportInputSchema>;
