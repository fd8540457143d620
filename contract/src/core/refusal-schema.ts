import { z } from 'zod';

export const refusalSchema = z.object({
  reason: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
